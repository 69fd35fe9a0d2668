import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export const ProgressBar = ({
  progress,
  label,
  tone = 'primary',
  style,
}: ProgressBarProps): ReactElement => {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(progress, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.border }, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: layout.pillRadius },
});
