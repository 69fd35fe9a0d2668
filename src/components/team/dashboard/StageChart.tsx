import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Dashboard, Stage } from '../../../types/api';
import { Card, Section } from '../../ui';
import { StageRow } from './StageRow';

interface StageChartProps {
  stageCounts: Dashboard['stageCounts'];
  onSelect(stage: Stage): void;
}

export const StageChart = ({
  stageCounts,
  onSelect,
}: StageChartProps): ReactElement => {
  const { t } = useTranslation();
  const total = stageCounts.reduce((sum, { count }) => sum + count, 0);
  const maxCount = Math.max(1, ...stageCounts.map(({ count }) => count));

  return (
    <Section
      title={t('team.labelWithCount', {
        label: t('team.dashboard.stages'),
        total,
      })}
    >
      <Card style={styles.card}>
        {stageCounts.map(({ stage, count }) => (
          <StageRow
            key={stage}
            stage={stage}
            count={count}
            maxCount={maxCount}
            onPress={() => onSelect(stage)}
          />
        ))}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
