import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, type ColorName, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'soft' | 'danger' | 'surface' | 'link';

/** What a container needs to render a button in its own style. */
export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** Colours the soft, surface and link variants. */
  tone?: Tone;
  size?: 'regular' | 'small';
  endIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
  isDisabled: boolean,
): ButtonColors {
  if (variant === 'link') {
    return { foreground: isDisabled ? 'textMuted' : tone };
  }
  if (isDisabled) {
    return { foreground: 'textMuted', background: 'surfaceMuted' };
  }
  switch (variant) {
    case 'primary':
      return { foreground: 'onPrimary', background: 'primary' };
    case 'soft':
      return { foreground: tone, background: `${tone}Soft` };
    case 'danger':
      return { foreground: 'danger', background: 'dangerSoft' };
    case 'surface':
      return { foreground: tone, background: 'surface' };
  }
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  tone = 'primary',
  size = 'regular',
  icon,
  endIcon,
  isBusy = false,
  isDisabled = false,
  style,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, tone, isDisabled);
  const iconSize = size === 'small' ? 16 : 20;

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.content,
          background && [styles[size], { backgroundColor: colors[background] }],
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && (
          <Icon name={icon} size={iconSize} color={foreground} />
        )}
        <Text
          variant={size === 'small' ? 'subhead' : 'control'}
          weight="semibold"
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={iconSize} color={foreground} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  regular: {
    minHeight: 50,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  small: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 10,
  },
  label: { flexShrink: 1 },
});
