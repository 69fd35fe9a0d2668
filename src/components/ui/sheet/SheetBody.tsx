import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { ActionBar } from '../ActionBar';

export interface SheetBodyProps {
  /** Pinned above the scrolling content, such as a search field. */
  toolbar?: ReactNode;
  /** Buttons pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const SheetBody = ({
  toolbar,
  footer,
  children,
}: SheetBodyProps): ReactElement => (
  <>
    {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
    <ActionBar isTransparent>{footer}</ActionBar>
  </>
);

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
