import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useIsOnline } from '../../hooks/storeHooks';
import type { NoticesResult } from '../../hooks/useNotices';
import type { Notice } from '../../types/api';
import { formatDay, getStartOfDay } from '../../utils/formatDate';
import { CardSegment } from '../documents/CardSegment';
import { Button, SectionHeader, useScrollProps } from '../ui';
import { NoticeRow } from './NoticeRow';
import { NoticesFallback } from './NoticesFallback';
import { PermissionHint } from './PermissionHint';

interface DaySection {
  key: string;
  startOfDay: number;
  data: Notice[];
}

function groupByDay(notices: Notice[]): DaySection[] {
  const sections = new Map<number, DaySection>();
  for (const notice of notices) {
    const startOfDay = getStartOfDay(notice.createdAt);
    const section = sections.get(startOfDay) ?? {
      key: String(startOfDay),
      startOfDay,
      data: [],
    };
    section.data.push(notice);
    sections.set(startOfDay, section);
  }
  return [...sections.values()];
}

interface NoticeListProps {
  notices: NoticesResult;
  now: number;
  onPressNotice(notice: Notice): void;
}

export const NoticeList = ({
  notices,
  now,
  onPressNotice,
}: NoticeListProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useRef<SectionList<Notice, DaySection>>(null);
  const scrollProps = useScrollProps(notices.refetch);
  const sections = useMemo(
    () => groupByDay(notices.data ?? []),
    [notices.data],
  );
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={formatDay(section.startOfDay, now, t)} />
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} rowCount={section.data.length}>
          <NoticeRow notice={item} onPress={onPressNotice} />
        </CardSegment>
      )}
      stickySectionHeadersEnabled={false}
      onEndReached={notices.loadNextPage}
      ListHeaderComponent={PermissionHint}
      ListEmptyComponent={<NoticesFallback notices={notices} />}
      ListFooterComponent={
        notices.hasNextPage && isOnline ? (
          <Button
            variant="link"
            label={t('notifications.showOlder')}
            isBusy={notices.isFetching}
            onPress={notices.loadNextPage}
          />
        ) : null
      }
      {...scrollProps}
    />
  );
};
