import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { CaseStatus } from '../../../types/api';
import { SearchField, useIsCompactLayout } from '../../ui';
import {
  STAGE_APPEARANCE,
  STAGES,
  STATUS_APPEARANCE,
  getStatusTile,
} from '../caseAppearance';
import { hasActiveFilters, type CaseFilters } from './caseFilters';
import { DueDateFilter } from './DueDateFilter';
import { MultiSelectFilter } from './MultiSelectFilter';
import { SortControl } from './SortControl';

const STATUSES = Object.keys(STATUS_APPEARANCE) as CaseStatus[];

interface CaseFilterBarProps {
  filters: CaseFilters;
  now: number;
  onChange(changes: Partial<CaseFilters>): void;
  isSearchHidden?: boolean;
  isSortHidden?: boolean;
  /** Further filter chips, shown first. */
  children?: ReactNode;
}

export const CaseFilterBar = ({
  filters,
  now,
  onChange,
  isSearchHidden,
  isSortHidden,
  children,
}: CaseFilterBarProps): ReactElement => {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const hasWideChips =
    Boolean(children) || hasActiveFilters({ ...filters, search: '' });

  return (
    <View style={styles.bar}>
      {!isSearchHidden && (
        <SearchField
          placeholder={t('caseList.search')}
          value={filters.search}
          onChangeText={search => onChange({ search })}
        />
      )}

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
          values={filters.stages}
          onChange={stages => onChange({ stages })}
        />
        <MultiSelectFilter
          label={t('caseList.filters.status')}
          title={t('caseList.filters.statusTitle')}
          options={STATUSES.map(value => ({
            value,
            label: t(`common.statuses.${value}`),
            ...getStatusTile(value),
          }))}
          values={filters.statuses}
          onChange={statuses => onChange({ statuses })}
        />
        <DueDateFilter
          due={filters.due}
          now={now}
          onChange={due => onChange({ due })}
        />
        {!isSortHidden && (
          <View style={styles.sort}>
            <SortControl
              sort={filters.sort}
              isCompact={hasWideChips || isCompactLayout}
              onChange={sort => onChange({ sort })}
            />
          </View>
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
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
