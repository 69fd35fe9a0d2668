import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { radius, shadows, spacing } from '../../../theme';
import { useBottomPadding } from '../../ui';
import type { AssignmentProgress } from './assignmentProgress';
import { BlockedCaseRow } from './BlockedCaseRow';
import { ProgressHeader } from './ProgressHeader';

interface SummaryPanelProps {
  progress: AssignmentProgress;
  onOpenItem(itemId: string): void;
  onDismiss(): void;
}

export const SummaryPanel = ({
  progress,
  onOpenItem,
  onDismiss,
}: SummaryPanelProps): ReactElement => {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.border },
        !hasTabBar && { paddingBottom },
      ]}
    >
      <FlatList
        data={progress.blockingItems}
        renderItem={({ item }) => (
          <BlockedCaseRow item={item} onPress={() => onOpenItem(item.id)} />
        )}
        // With large text, a fixed header would leave no room for the rows.
        ListHeaderComponent={
          <ProgressHeader progress={progress} onDismiss={onDismiss} />
        }
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    maxHeight: '36%',
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    boxShadow: shadows.floating,
  },
  list: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg },
});
