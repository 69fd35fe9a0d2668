import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { Skeleton } from '../ui';

const ROW_COUNT = 4;

/** Belongs inside a `SkeletonGroup`. */
export const MemberSkeleton = (): ReactElement => (
  <View>
    {Array.from({ length: ROW_COUNT }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={42} height={42} borderRadius={layout.pillRadius} />
        <View style={styles.text}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="70%" />
        </View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: spacing.sm },
});
