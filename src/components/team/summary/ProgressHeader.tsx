import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/storeHooks';
import { spacing } from '../../../theme';
import { formatList } from '../../../utils/formatList';
import {
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  Text,
  useAnnouncement,
} from '../../ui';
import {
  describeProgress,
  type AssignmentProgress,
} from './assignmentProgress';

interface ProgressHeaderProps {
  progress: AssignmentProgress;
  onDismiss(): void;
}

export const ProgressHeader = ({
  progress,
  onDismiss,
}: ProgressHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { title, ...appearance } = describeProgress(progress, isOnline, t);
  useAnnouncement(title);

  const { assignedCount: assigned, totalCount: total } = progress;
  const hasProgressBar = isOnline && progress.waitingCount > 0 && total > 1;
  const progressText = t('team.summary.progress', { assigned, total });
  const ownersText = t('team.summary.owners', {
    names: formatList(progress.ownerNames, t),
  });

  return (
    <>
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
    </>
  );
};

const styles = StyleSheet.create({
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
});
