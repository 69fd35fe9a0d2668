import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName, Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** Draws the icon on a tinted circle, in place of `color` and `size`. */
  tone?: Tone;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  tone,
  color = 'primary',
  size = 24,
  isDisabled,
  style,
}: IconButtonProps): ReactElement => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.target, isDisabled && styles.disabled, style]}
  >
    {tone ? (
      <IconTile icon={icon} tone={tone} size={34} isRound />
    ) : (
      <Icon name={icon} size={size} color={color} />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
