import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { CaseStatus } from '../../../types/api';
import { useIsCompactLayout } from '../../ui';
import {
  STAGE_APPEARANCE,
  STAGES,
  STATUS_APPEARANCE,
  getStatusTile,
} from '../caseAppearance';
import type { CaseFilters } from './caseFilters';
import { DueDateFilter } from './DueDateFilter';
import { MultiSelectFilter } from './MultiSelectFilter';
import { SortControl } from './SortControl';

const STATUSES = Object.keys(STATUS_APPEARANCE) as CaseStatus[];

/** Omits `search`, so that a keystroke does not re-render the chips. */
interface CaseFilterChipsProps extends Omit<CaseFilters, 'search'> {
  now: number;
  onChange(changes: Partial<CaseFilters>): void;
  isSortHidden?: boolean;
  children?: ReactNode;
}

export const CaseFilterChips = memo(
  ({
    stages,
    statuses,
    due,
    sort,
    now,
    onChange,
    isSortHidden,
    children,
  }: CaseFilterChipsProps): ReactElement => {
    const { t } = useTranslation();
    const isCompactLayout = useIsCompactLayout();
    const hasWideChips = Boolean(
      children || stages.length > 0 || statuses.length > 0 || due,
    );

    return (
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.controls}
      >
        {children}
        <MultiSelectFilter
          label={t('caseList.filters.stage')}
          title={t('caseList.filters.stageTitle')}
          options={STAGES.map(value => ({
            value,
            label: t(`common.stages.${value}`),
            ...STAGE_APPEARANCE[value],
          }))}
          values={stages}
          onChange={values => onChange({ stages: values })}
        />
        <MultiSelectFilter
          label={t('caseList.filters.status')}
          title={t('caseList.filters.statusTitle')}
          options={STATUSES.map(value => ({
            value,
            label: t(`common.statuses.${value}`),
            ...getStatusTile(value),
          }))}
          values={statuses}
          onChange={values => onChange({ statuses: values })}
        />
        <DueDateFilter
          due={due}
          now={now}
          onChange={value => onChange({ due: value })}
        />
        {!isSortHidden && (
          <View style={styles.sort}>
            <SortControl
              sort={sort}
              isCompact={hasWideChips || isCompactLayout}
              onChange={value => onChange({ sort: value })}
            />
          </View>
        )}
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  // The controls scroll to the screen's edges.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  controls: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  sort: { flexGrow: 1, alignItems: 'flex-end' },
});
