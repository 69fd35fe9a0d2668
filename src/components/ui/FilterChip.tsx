import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  /** The applied value. It replaces `label` and tints the chip. */
  value?: string;
  onPress(): void;
}

export const FilterChip = ({
  label,
  value,
  onPress,
}: FilterChipProps): ReactElement => {
  const { colors } = useTheme();
  const color = value ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          value
            ? {
                backgroundColor: colors.primarySoft,
                borderColor: colors.primarySoft,
              }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Text
          variant="caption"
          weight={value ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {value ?? label}
        </Text>
        <Icon name="chevron-down" size={13} color={color} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 240 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.md,
    paddingEnd: 10,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: layout.pillRadius,
  },
  label: { flexShrink: 1 },
});
