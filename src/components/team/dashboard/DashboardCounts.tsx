import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../theme';
import type { CaseListParams, Dashboard } from '../../../types/api';
import { ListCard, Section } from '../../ui';
import { StageChart } from './StageChart';
import { StatTile } from './StatTile';
import { WorkloadRow } from './WorkloadRow';

interface DashboardCountsProps {
  dashboard: Dashboard;
  /** Within the team, `filter` matches exactly the cases of the pressed count. */
  onSelect(title: string, filter: CaseListParams): void;
}

export const DashboardCounts = ({
  dashboard,
  onSelect,
}: DashboardCountsProps): ReactElement => {
  const { t } = useTranslation();
  const { closedFrom, workload } = dashboard;
  const maxCount = Math.max(1, ...workload.map(member => member.openCount));

  return (
    <>
      <View style={styles.tiles}>
        <StatTile
          icon="flag"
          tone={dashboard.overdueCount > 0 ? 'danger' : 'neutral'}
          label={t('team.dashboard.overdue')}
          count={dashboard.overdueCount}
          onPress={label => onSelect(label, { overdue: true })}
        />
        <StatTile
          icon="checkmark-done"
          tone="success"
          label={t('team.dashboard.closed')}
          count={dashboard.closedCount}
          onPress={label =>
            onSelect(label, {
              stage: ['Closed'],
              closedFrom,
              sort: 'modifiedOn',
            })
          }
        />
      </View>
      <StageChart
        stageCounts={dashboard.stageCounts}
        onSelect={stage =>
          onSelect(t(`common.stages.${stage}`), { stage: [stage] })
        }
      />
      <Section title={t('team.dashboard.workload')}>
        <ListCard>
          {workload.map(member => (
            <WorkloadRow
              key={member.id}
              member={member}
              maxCount={maxCount}
              onPress={() =>
                onSelect(member.displayName, { ownerId: member.id })
              }
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: layout.cardGap },
});
