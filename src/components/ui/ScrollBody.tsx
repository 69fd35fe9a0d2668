import { useState, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, spacing } from '../../theme';
import { useBottomPadding } from './KeyboardAvoider';

type RefreshHandler = () => Promise<unknown>;

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** Returns a screen's gutters, bottom inset and pull to refresh, for a scroll view or a list. */
export function useScrollProps(onRefresh?: RefreshHandler): ScrollProps {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    contentContainerStyle: [styles.content, { paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.textMuted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: RefreshHandler;
}

export const ScrollBody = ({
  children,
  onRefresh,
}: ScrollBodyProps): ReactElement => {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);

  return (
    <ScrollView
      contentContainerStyle={[contentContainerStyle, styles.stack]}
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
