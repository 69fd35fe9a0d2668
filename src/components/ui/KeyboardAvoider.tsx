import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
}

/**
 * Fills a window-high parent, inside the top and side insets and above the
 * keyboard. An edge-to-edge Android window does not resize, so both platforms pad.
 */
export const KeyboardAvoider = ({
  style,
  ...viewProps
}: ViewProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so it may cover that padding too.
      keyboardVerticalOffset={spacing.md - bottomPadding}
      style={[
        styles.container,
        {
          paddingTop: insets.top,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
