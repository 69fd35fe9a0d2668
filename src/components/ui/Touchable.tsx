import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch size and press feedback. */
export const Touchable = ({
  style,
  ...pressableProps
}: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: layout.minTouchSize, minWidth: layout.minTouchSize },
  pressed: { opacity: 0.6 },
});
