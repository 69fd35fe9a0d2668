import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { ListCard, Skeleton, SkeletonGroup } from '../ui';

const TITLE_WIDTHS = ['48%', '40%', '56%', '36%'] as const;

export const NoticeSkeleton = (): ReactElement => (
  <SkeletonGroup style={styles.group}>
    <Skeleton width={56} />
    <ListCard>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={38} height={38} borderRadius={layout.pillRadius} />
          <View style={styles.lines}>
            <Skeleton width={width} height={14} />
            <Skeleton />
            <Skeleton width="64%" />
          </View>
        </View>
      ))}
    </ListCard>
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: 3 },
});
