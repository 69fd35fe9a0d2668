import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { IconMessage, type IconMessageProps } from './IconMessage';

interface EmptyStateProps extends IconMessageProps {
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Centres itself in the free space of a `ScrollBody` or a list. */
export const EmptyState = ({
  action,
  secondaryAction,
  ...messageProps
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <IconMessage iconSize={88} {...messageProps} />
    {action && <Button variant="soft" style={styles.action} {...action} />}
    {secondaryAction && (
      <Button variant="link" size="small" {...secondaryAction} />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    // Keeps the action above a toast on a small phone.
    paddingBottom: 96,
  },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.lg },
});
