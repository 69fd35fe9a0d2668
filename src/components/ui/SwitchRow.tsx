import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, shadows } from '../../theme';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';
import { useTransitionProgress } from './useTransitionProgress';

interface SwitchRowProps {
  title: string;
  value: boolean;
  onValueChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one touch target and one screen reader stop. */
export const SwitchRow = ({
  title,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps): ReactElement => {
  const { colors } = useTheme();
  const { progress } = useTransitionProgress(value, Number(value));
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-9, 9],
  });

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <RowContent
        title={title}
        trailing={
          <View
            style={[
              styles.track,
              {
                backgroundColor: value
                  ? colors.primary
                  : colors.stageClosedSoft,
              },
              isDisabled && styles.disabled,
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                {
                  backgroundColor: colors.switchThumb,
                  transform: [{ translateX }],
                },
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: {
    width: 46,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.pillRadius,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: layout.pillRadius,
    boxShadow: shadows.raised,
  },
  disabled: { opacity: 0.5 },
});
