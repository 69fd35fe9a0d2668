import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, type ColorName } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: { name: IconName; color: ColorName };
  action?: ButtonAction;
}

export const LargeHeader = ({
  title,
  subtitle,
  subtitleIcon,
  action,
}: LargeHeaderProps): ReactElement => (
  <View style={styles.header}>
    <View style={styles.titleRow}>
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
    {subtitle ? (
      <View style={styles.subtitleRow}>
        {subtitleIcon && <Icon size={16} {...subtitleIcon} />}
        <Text variant="caption" color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: layout.cardGap,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  subtitleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -2,
  },
  subtitle: { flexShrink: 1 },
});
