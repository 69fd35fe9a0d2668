import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

/** At normal text size, a phone fits three stacked tiles or two inline tiles a row. */
const BASE_WIDTHS = { stacked: 88, inline: 136 };

const LABEL_VARIANTS = {
  stacked: { regular: 'caption', compact: 'footnote' },
  inline: { regular: 'subhead', compact: 'caption' },
} as const;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof BASE_WIDTHS;
  isDisabled?: boolean;
}

export const ActionTile = ({
  icon,
  label,
  onPress,
  variant = 'stacked',
  isDisabled,
}: ActionTileProps): ReactElement => {
  const { fontScale } = useWindowDimensions();
  const density = useIsCompactLayout() ? 'compact' : 'regular';
  const color = isDisabled ? 'textMuted' : 'primary';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.target,
        { flexBasis: BASE_WIDTHS[variant] * Math.max(fontScale, 1) },
      ]}
    >
      <Card style={[styles.card, styles[variant]]}>
        <Icon name={icon} size={22} color={color} />
        <Text
          variant={LABEL_VARIANTS[variant][density]}
          weight="semibold"
          color={color}
          isCentered={variant === 'stacked'}
          style={styles.label}
        >
          {label}
        </Text>
      </Card>
    </Touchable>
  );
};

export const ActionTileGroup = (viewProps: ViewProps): ReactElement => (
  <View style={styles.group} {...viewProps} />
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  target: { flexGrow: 1, maxWidth: '100%' },
  card: { flexGrow: 1, alignItems: 'center', paddingVertical: 9 },
  stacked: { gap: 2, paddingHorizontal: 2 },
  inline: { flexDirection: 'row', gap: spacing.sm, paddingEnd: spacing.xs },
  label: { flexShrink: 1 },
});
