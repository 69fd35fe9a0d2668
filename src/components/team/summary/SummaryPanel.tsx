import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { useIsOnline } from '../../../hooks/storeHooks';
import { radius, shadows, spacing } from '../../../theme';
import { formatList } from '../../../utils/formatList';
import {
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  Text,
  useAnnouncement,
  useBottomPadding,
} from '../../ui';
import {
  describeProgress,
  type AssignmentProgress,
} from './assignmentProgress';
import { BlockedCaseRow } from './BlockedCaseRow';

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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { title, ...appearance } = describeProgress(progress, isOnline, t);
  useAnnouncement(title);

  const { assignedCount: assigned, totalCount: total } = progress;
  const hasProgressBar = isOnline && progress.waitingCount > 0 && total > 1;
  const progressText = t('team.summary.progress', { assigned, total });
  const ownersText = t('team.summary.owners', {
    names: formatList(progress.ownerNames, t),
  });

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.border },
        !hasTabBar && { paddingBottom },
      ]}
    >
      <ListRow
        leading={<IconTile {...appearance} isRound />}
        title={title}
        titleWeight="semibold"
        action={
          // A cross would suggest that it cancels the assignments.
          <IconButton
            icon="chevron-down"
            tone="neutral"
            label={t('team.summary.dismiss')}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        }
      >
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {ownersText}
        </Text>
      </ListRow>
      {hasProgressBar && (
        <View style={styles.progress}>
          <ProgressBar
            progress={assigned / total}
            label={progressText}
            style={styles.progressBar}
          />
          <Text
            aria-hidden
            variant="caption"
            weight="medium"
            color="textSecondary"
            style={styles.progressText}
          >
            {progressText}
          </Text>
        </View>
      )}
      <FlatList
        data={progress.blockingItems}
        renderItem={({ item }) => (
          <BlockedCaseRow item={item} onPress={() => onOpenItem(item.id)} />
        )}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.rows}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    maxHeight: '36%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    boxShadow: shadows.floating,
  },
  // Aligns the visible circle, not its larger touch target, with the gutter.
  dismissButton: { marginEnd: -5 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  progressBar: { flex: 1 },
  progressText: { fontVariant: ['tabular-nums'] },
  rows: { flexGrow: 0 },
});
