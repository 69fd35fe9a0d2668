import { type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, spacing } from '../../theme';
import { useBottomPadding } from './KeyboardAvoider';

interface Refreshable {
  isRefreshing: boolean;
  refresh(): void;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** Returns a screen's gutters, bottom inset and pull to refresh, for a scroll view or a list. */
export function useScrollProps(refreshable?: Refreshable): ScrollProps {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();

  return {
    contentContainerStyle: [styles.content, { paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: refreshable && (
      <RefreshControl
        refreshing={refreshable.isRefreshing}
        onRefresh={refreshable.refresh}
        tintColor={colors.textMuted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

interface ScrollBodyProps {
  children: ReactNode;
  refreshable?: Refreshable;
  contentStyle?: StyleProp<ViewStyle>;
}

export const ScrollBody = ({
  children,
  refreshable,
  contentStyle,
}: ScrollBodyProps): ReactElement => {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(refreshable);

  return (
    <ScrollView
      contentContainerStyle={[
        contentContainerStyle,
        styles.stack,
        contentStyle,
      ]}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  stack: { gap: layout.cardGap },
});
