import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../../theme';
import { Card, Skeleton, SkeletonGroup } from '../../ui';

const RowSkeleton = (): ReactElement => (
  <View style={styles.row}>
    <Skeleton width={34} height={34} borderRadius={radius.control} />
    <View style={styles.lines}>
      <Skeleton width="45%" />
      <Skeleton width="70%" height={10} />
    </View>
  </View>
);

export const CaseDetailSkeleton = (): ReactElement => (
  <SkeletonGroup>
    <Card style={styles.header}>
      <Skeleton width={64} />
      <Skeleton width="80%" height={22} />
      <Skeleton width="50%" />
      <View style={styles.row}>
        <Skeleton width={64} height={24} />
        <Skeleton width={64} height={24} />
      </View>
    </Card>
    <View style={styles.tiles}>
      <Card style={styles.tile} />
      <Card style={styles.tile} />
      <Card style={styles.tile} />
    </View>
    <Card>
      <RowSkeleton />
    </Card>
    <Card style={styles.section}>
      <Skeleton width="25%" />
      <Skeleton width="65%" />
      <Skeleton width="85%" />
    </Card>
    <Card style={styles.section}>
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </Card>
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, height: 62 },
  section: { gap: spacing.xl },
});
