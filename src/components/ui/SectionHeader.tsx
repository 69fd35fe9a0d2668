import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

/** Includes the space between itself and the content below. */
export const SectionHeader = ({
  title,
  action,
}: SectionHeaderProps): ReactElement => (
  <View style={styles.header}>
    <Text
      role="heading"
      variant="overline"
      color="textMuted"
      style={styles.title}
    >
      {title}
    </Text>
    {action && (
      <Button variant="link" size="small" style={styles.action} {...action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  // The touch target overflows, so that an action does not change the header's height.
  action: { marginVertical: -14, maxWidth: '50%' },
});
