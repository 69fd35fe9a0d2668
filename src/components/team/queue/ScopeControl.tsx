import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { SegmentedControl } from '../../ui';
import type { QueueScope } from './useQueueFilters';
import type { ScopeLists } from './useScopeLists';

const SCOPES: QueueScope[] = ['unassigned', 'team'];

interface ScopeControlProps {
  scope: QueueScope;
  lists: ScopeLists;
  onChange(scope: QueueScope): void;
}

export const ScopeControl = ({
  scope,
  lists,
  onChange,
}: ScopeControlProps): ReactElement => {
  const { t } = useTranslation();
  const options = SCOPES.map(value => {
    const label = t(`team.queue.scopes.${value}`);
    const total = lists[value].totalCount;
    return {
      value,
      label:
        total === undefined
          ? label
          : t('team.labelWithCount', { label, total }),
    };
  });

  return (
    <View style={styles.container}>
      <SegmentedControl options={options} value={scope} onChange={onChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
