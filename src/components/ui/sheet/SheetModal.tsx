import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../../context/ThemeContext';
import { layout, radius, spacing } from '../../../theme';
import { Freeze } from '../Freeze';
import { KeyboardAvoider } from '../KeyboardAvoider';
import { useTransitionProgress } from '../useTransitionProgress';
import { useSheetLock } from './SheetProvider';
import { useDragToClose } from './useDragToClose';

interface SheetModalProps {
  isVisible: boolean;
  /** Returns whether the sheet closes. */
  onRequestClose(): boolean;
  /** Part of the drag area. */
  header?: ReactNode;
  children: ReactNode;
}

/** A sheet's presentation: modal, backdrop, animation and gestures. */
export const SheetModal = ({
  isVisible,
  onRequestClose,
  header,
  children,
}: SheetModalProps): ReactElement | null => {
  const { colors } = useTheme();
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  const [isOnScreen, setIsOnScreen] = useState(false);
  const hasLock = useSheetLock(isVisible || isOnScreen);
  const { progress, isPresent } = useTransitionProgress(isVisible && hasLock);
  const dragHandlers = useDragToClose(progress, height, onRequestClose);

  // KeyboardAvoidingView misses a keyboard that opened before it mounted.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (isOnScreen !== isPresent) {
    setIsOnScreen(isPresent);
  }
  if (!isPresent) {
    return null;
  }

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop, opacity: progress },
        ]}
      />
      <KeyboardAvoider style={!isVisible && styles.inert}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={styles.dismissArea}
        />
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, transform: [{ translateY }] },
          ]}
        >
          <Freeze isFrozen={!isVisible}>
            <View {...dragHandlers}>
              <View
                style={[styles.handle, { backgroundColor: colors.border }]}
              />
              {header}
            </View>
            {children}
          </Freeze>
        </Animated.View>
      </KeyboardAvoider>
    </Modal>
  );
};

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  dismissArea: { flexGrow: 1, minHeight: spacing.md },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: layout.pillRadius,
  },
});
