import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, radius, shadows } from '../../theme';
import { Icon } from './Icon';
import { KeyboardAvoider } from './KeyboardAvoider';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Clears the tab bar and an action bar with one button. */
const BOTTOM_OFFSET = 74;

const ICONS = { error: 'alert-circle', success: 'checkmark-circle' } as const;

interface ToastProps {
  /** Undefined hides the toast. */
  message: string | undefined;
  tone?: keyof typeof ICONS;
}

export const Toast = ({
  message,
  tone = 'success',
}: ToastProps): ReactElement => {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <KeyboardAvoider style={[StyleSheet.absoluteFill, styles.overlay]}>
      {/* An absolute position ignores the padding of its parent. */}
      <View style={styles.fill}>
        <SlideIn
          isVisible={message !== undefined}
          edge="bottom"
          offset={BOTTOM_OFFSET}
        >
          <View
            accessible
            role="alert"
            style={[styles.toast, { backgroundColor: colors.text }]}
          >
            <Icon name={ICONS[tone]} color="background" />
            <Text
              variant="subhead"
              weight="medium"
              color="background"
              style={styles.fill}
            >
              {message}
            </Text>
          </View>
        </SlideIn>
      </View>
    </KeyboardAvoider>
  );
};

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.cardGap,
    padding: layout.cardPadding,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  fill: { flex: 1 },
});
