import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { SearchField } from '../../ui';
import { CaseFilterChips } from './CaseFilterChips';
import type { CaseFilters } from './caseFilters';

interface CaseFilterBarProps {
  filters: CaseFilters;
  now: number;
  onChange(changes: Partial<CaseFilters>): void;
  isSearchHidden?: boolean;
  isSortHidden?: boolean;
  /** Further filter chips, shown first. */
  children?: ReactNode;
}

export const CaseFilterBar = memo(
  ({
    filters,
    onChange,
    isSearchHidden,
    ...chipProps
  }: CaseFilterBarProps): ReactElement => {
    const { t } = useTranslation();
    const { search, ...chipFilters } = filters;

    return (
      <View style={styles.bar}>
        {!isSearchHidden && (
          <SearchField
            placeholder={t('caseList.search')}
            value={search}
            onChangeText={text => onChange({ search: text })}
          />
        )}
        <CaseFilterChips {...chipFilters} {...chipProps} onChange={onChange} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
