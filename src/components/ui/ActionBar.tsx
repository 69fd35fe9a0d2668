import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, spacing } from '../../theme';
import { useBottomPadding } from './KeyboardAvoider';
import { Text } from './Text';

interface ActionBarProps {
  children: ReactNode;
  /** A line above the buttons. */
  hint?: string;
  /** Omits the bar's own background and border. */
  isTransparent?: boolean;
}

export const ActionBar = ({
  children,
  hint,
  isTransparent,
}: ActionBarProps): ReactElement => {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom },
        !isTransparent && [
          styles.bordered,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
      ]}
    >
      {hint ? (
        <Text variant="caption" color="textMuted" isCentered>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: layout.cardGap,
    paddingHorizontal: spacing.lg,
    paddingTop: layout.cardGap,
  },
  bordered: { borderTopWidth: 1 },
});
