import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryView } from '../../hooks/useQueryView';
import { spacing } from '../../theme';
import { CaseFallback } from '../cases/detail/CaseFallback';
import { ErrorState, ListCard, Skeleton, SkeletonGroup } from '../ui';

const SKELETON_TITLE_WIDTHS = ['64%', '48%', '72%', '56%'] as const;

const DocumentsSkeleton = (): ReactElement => (
  <SkeletonGroup>
    <Skeleton width="60%" height={18} />
    <Skeleton width="40%" />
    <ListCard style={styles.card}>
      {SKELETON_TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={38} height={38} />
          <View style={styles.lines}>
            <Skeleton width={width} height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  </SkeletonGroup>
);

interface DocumentsFallbackProps {
  /** The case or the stage rules, whichever has no data. */
  query: QueryView<unknown>;
}

export const DocumentsFallback = ({
  query,
}: DocumentsFallbackProps): ReactElement => {
  const { t } = useTranslation();

  switch (query.status) {
    case 'loading':
      return <DocumentsSkeleton />;
    case 'error':
      return (
        <ErrorState
          title={t('documents.list.loadError')}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      );
    default:
      return <CaseFallback query={query} />;
  }
};

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
