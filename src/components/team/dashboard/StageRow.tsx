import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { spacing } from '../../../theme';
import type { Stage } from '../../../types/api';
import { formatCount } from '../../../utils/formatNumber';
import { STAGE_APPEARANCE } from '../../cases/caseAppearance';
import { Icon, Text, Touchable } from '../../ui';

/** Widths at normal text size. Equal columns give every bar the same origin and scale. */
const LABEL_WIDTH = 80;
const DIGIT_WIDTH = 11;

/** Larger text leaves no room for a bar between the label and the count. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface StageRowProps {
  stage: Stage;
  count: number;
  /** The count that fills the bar. */
  maxCount: number;
  onPress(): void;
}

export const StageRow = ({
  stage,
  count,
  maxCount,
  onPress,
}: StageRowProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isBarInline = fontScale <= MAX_INLINE_FONT_SCALE;
  const countWidth = formatCount(maxCount).length * DIGIT_WIDTH * fontScale;
  const label = t(`common.stages.${stage}`);
  const bar = (
    <View
      style={[
        styles.bar,
        {
          backgroundColor:
            colors[count > 0 ? STAGE_APPEARANCE[stage].tone : 'border'],
          width: `${(count / maxCount) * 100}%`,
        },
      ]}
    />
  );

  return (
    <Touchable
      aria-label={t('team.dashboard.countLabel', { label, count })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.row}>
        <Text
          weight="medium"
          style={isBarInline && { minWidth: LABEL_WIDTH * fontScale }}
        >
          {label}
        </Text>
        <View style={styles.track}>{isBarInline && bar}</View>
        <Text
          weight="semibold"
          style={[styles.count, isBarInline && { minWidth: countWidth }]}
        >
          {formatCount(count)}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </View>
      {!isBarInline && bar}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  bar: { minWidth: 4, height: 14, borderRadius: 4 },
  count: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
