import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconSize?: number;
  /** Draws a border in place of the tint; `tone` then colours only the icon. */
  isOutlined?: boolean;
}

export const Chip = ({
  label,
  tone = 'neutral',
  icon,
  iconSize = 13,
  isOutlined,
}: ChipProps): ReactElement => {
  const { colors } = useTheme();
  const tint = colors[`${tone}Soft`];

  return (
    <View
      style={[
        styles.chip,
        isOutlined
          ? { borderColor: colors.border }
          : { borderColor: tint, backgroundColor: tint },
      ]}
    >
      {icon && <Icon name={icon} size={iconSize} color={tone} />}
      <Text
        variant="footnote"
        weight={isOutlined ? 'medium' : 'semibold'}
        color={isOutlined ? 'textSecondary' : tone}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
