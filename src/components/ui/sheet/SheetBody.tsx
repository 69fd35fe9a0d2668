import {
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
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
}: SheetBodyProps): ReactElement => {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  // The keyboard shrinks the scroll view, and iOS does not keep the focused field in view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y) => scrollRef.current?.scrollTo({ y: y - spacing.xs }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      <ActionBar isTransparent>{footer}</ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
