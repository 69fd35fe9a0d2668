import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '../../../theme';
import type { TimelineEntryView } from '../../../types/outbox';
import { groupTimelineEntries } from '../../../utils/timelineGroups';
import { Card, SectionHeader, Text, useScrollProps } from '../../ui';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  entries: TimelineEntryView[];
  now: number;
  onOpenItem(itemId: string): void;
  onRefresh(): Promise<unknown>;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export const Timeline = ({
  entries,
  now,
  onOpenItem,
  onRefresh,
  children,
}: TimelineProps): ReactElement => {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const groups = useMemo(() => groupTimelineEntries(entries), [entries]);

  return (
    <FlatList
      {...scrollProps}
      data={groups}
      keyExtractor={([entry]) => entry.id}
      renderItem={({ item, index }) => (
        <TimelineRow
          group={item}
          now={now}
          isLast={index === groups.length - 1}
          onOpenItem={onOpenItem}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title={t('caseDetail.timeline.title')} />
        </View>
      }
      ListEmptyComponent={
        <Card>
          <Text variant="subhead" color="textMuted">
            {t('caseDetail.timeline.empty')}
          </Text>
        </Card>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: layout.cardGap },
});
