import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../../theme';
import { Card, ListCard, Skeleton, SkeletonGroup } from '../../ui';
import { MemberSkeleton } from '../MemberSkeleton';

const BAR_WIDTHS = ['35%', '60%', '45%', '20%'] as const;

export const DashboardSkeleton = (): ReactElement => {
  const tile = (
    <Card style={styles.tile}>
      <Skeleton width={32} height={32} />
      <Skeleton width={48} height={28} />
      <Skeleton width="70%" />
    </Card>
  );
  const sectionTitle = (
    <View style={styles.sectionTitle}>
      <Skeleton width={120} />
    </View>
  );

  return (
    <SkeletonGroup>
      <View style={styles.tiles}>
        {tile}
        {tile}
      </View>
      {sectionTitle}
      <Card style={styles.chart}>
        {BAR_WIDTHS.map(width => (
          <View key={width} style={styles.chartRow}>
            <Skeleton width={64} height={14} />
            <Skeleton width={width} height={14} />
          </View>
        ))}
      </Card>
      {sectionTitle}
      <ListCard>
        <MemberSkeleton />
      </ListCard>
    </SkeletonGroup>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: layout.cardGap },
  tile: { flex: 1, gap: 9 },
  sectionTitle: { paddingTop: spacing.sm },
  chart: { paddingVertical: 2 },
  chartRow: { flexDirection: 'row', gap: spacing.xl, paddingVertical: 15 },
});
