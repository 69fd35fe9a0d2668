import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { MAX_FONT_SCALE, spacing } from '../../../theme';
import type { Dashboard, Stage } from '../../../types/api';
import { formatCount } from '../../../utils/formatNumber';
import { STAGE_APPEARANCE } from '../../cases/caseAppearance';
import { Card, Icon, Section, Text, Touchable } from '../../ui';

/** Widths at normal text size. Equal columns give every bar the same origin and scale. */
const LABEL_WIDTH = 80;
const DIGIT_WIDTH = 11;

interface StageChartProps {
  stageCounts: Dashboard['stageCounts'];
  onSelect(stage: Stage): void;
}

export const StageChart = ({
  stageCounts,
  onSelect,
}: StageChartProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const total = stageCounts.reduce((sum, { count }) => sum + count, 0);
  const maxCount = Math.max(1, ...stageCounts.map(({ count }) => count));
  const countWidth = formatCount(maxCount).length * DIGIT_WIDTH * fontScale;

  return (
    <Section
      title={t('team.labelWithCount', {
        label: t('team.dashboard.stages'),
        total,
      })}
    >
      <Card style={styles.card}>
        {stageCounts.map(({ stage, count }) => {
          const label = t(`common.stages.${stage}`);
          const backgroundColor = colors[STAGE_APPEARANCE[stage].tone];
          return (
            <Touchable
              key={stage}
              aria-label={t('team.dashboard.countLabel', { label, count })}
              onPress={() => onSelect(stage)}
              style={styles.row}
            >
              <Text
                weight="medium"
                style={{ minWidth: LABEL_WIDTH * fontScale }}
              >
                {label}
              </Text>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { backgroundColor, width: `${(count / maxCount) * 100}%` },
                  ]}
                />
              </View>
              <Text
                weight="semibold"
                style={[styles.count, { minWidth: countWidth }]}
              >
                {formatCount(count)}
              </Text>
              <Icon name="chevron-forward" size={16} />
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  bar: { height: 14, borderRadius: 4 },
  count: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
