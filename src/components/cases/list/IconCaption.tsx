import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../../theme';
import { Icon, Text, type IconName } from '../../ui';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  /** Also makes the text semibold. */
  accentColor?: ColorName;
}

export const IconCaption = ({
  icon,
  text,
  accentColor,
}: IconCaptionProps): ReactElement => (
  <View style={styles.row}>
    <Icon name={icon} size={14} color={accentColor} />
    <Text
      variant="caption"
      color={accentColor ?? 'textMuted'}
      weight={accentColor && 'semibold'}
      numberOfLines={1}
      style={styles.text}
    >
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
