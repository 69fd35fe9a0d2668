import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { DEFAULT_FILTERS } from '../../cases/list/caseFilters';
import { SegmentedControl } from '../../ui';
import { useTeamCases } from '../list/useTeamCases';
import type { QueueScope } from './useQueueFilters';

interface ScopeControlProps {
  scope: QueueScope;
  onChange(scope: QueueScope): void;
}

/** The count comes from the scope's unfiltered list, which is thereby also saved for offline use. */
function useScopeOption(scope: QueueScope): {
  value: QueueScope;
  label: string;
} {
  const { t } = useTranslation();
  const { totalCount: total } = useTeamCases({
    scope,
    sort: DEFAULT_FILTERS.sort,
  });
  const label = t(`team.queue.scopes.${scope}`);

  return {
    value: scope,
    label:
      total === undefined ? label : t('team.labelWithCount', { label, total }),
  };
}

export const ScopeControl = ({
  scope,
  onChange,
}: ScopeControlProps): ReactElement => {
  const options = [useScopeOption('unassigned'), useScopeOption('team')];

  return (
    <View style={styles.container}>
      <SegmentedControl options={options} value={scope} onChange={onChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
