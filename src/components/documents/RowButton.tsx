import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, useIsCompactLayout, type IconName } from '../ui';

interface RowButtonProps {
  label: string;
  /** Replaces `label` when the row's text needs the space. */
  compactIcon: IconName;
  'aria-label': string;
  onPress(): void;
}

/** The `action` of a `ListRow`. */
export const RowButton = ({
  compactIcon,
  ...buttonProps
}: RowButtonProps): ReactElement => {
  const isCompact = useIsCompactLayout();

  return isCompact ? (
    <IconButton
      icon={compactIcon}
      tone="primary"
      label={buttonProps['aria-label']}
      style={styles.iconButton}
      onPress={buttonProps.onPress}
    />
  ) : (
    <Button variant="soft" size="small" {...buttonProps} />
  );
};

const styles = StyleSheet.create({
  // The touch target overflows, so that the row gives up only the circle's width.
  iconButton: { marginHorizontal: -5 },
});
