import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Card, Skeleton, SkeletonGroup } from '../../ui';

interface CaseListSkeletonProps {
  cardCount?: number;
}

export const CaseListSkeleton = ({
  cardCount = 5,
}: CaseListSkeletonProps): ReactElement => (
  <SkeletonGroup>
    {Array.from({ length: cardCount }, (_, index) => (
      <Card key={index} style={styles.card}>
        <View style={styles.header}>
          <Skeleton width={70} />
          <Skeleton width={96} />
        </View>
        <Skeleton width="73%" height={18} />
        <Skeleton width="52%" />
        <View style={styles.chips}>
          <Skeleton width={70} height={22} />
          <Skeleton width={60} height={22} />
        </View>
      </Card>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  card: { gap: 9 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
