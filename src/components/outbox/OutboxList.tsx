import { useScrollToTop } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectOutboxItems } from '../../store/selectors';
import { needsAttention } from '../../sync/outbox/itemRules';
import type { OutboxItem } from '../../types/outbox';
import { CardSegment } from '../documents/CardSegment';
import { Button, Icon, ListRow, useScrollProps } from '../ui';
import { OutboxHeader } from './OutboxHeader';
import { OutboxRow } from './OutboxRow';

/** Keeps the content below the list within reach when hundreds of items are queued. */
const COLLAPSED_ROW_COUNT = 5;

const selectItemsByUrgency = createSelector([selectOutboxItems], items => [
  ...items.filter(needsAttention),
  ...items.filter(item => !needsAttention(item)),
]);

interface OutboxListProps {
  header: ReactNode;
  /** Rendered below the items. */
  children: ReactNode;
  onPressItem(itemId: string): void;
}

/** The scrolling body of a screen, since a virtualized list cannot be nested in a scroll view. */
export const OutboxList = ({
  header,
  children,
  onPressItem,
}: OutboxListProps): ReactElement => {
  const { t } = useTranslation();
  const items = useAppSelector(selectItemsByUrgency);
  const [isExpanded, setIsExpanded] = useState(false);
  const listRef = useRef<FlatList<OutboxItem>>(null);
  const scrollProps = useScrollProps();
  useScrollToTop(listRef);
  const isExpandable = items.length > COLLAPSED_ROW_COUNT;
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const rowCount = visibleItems.length + Number(isExpandable);

  return (
    <FlatList
      ref={listRef}
      data={visibleItems}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={rowCount}>
          <OutboxRow item={item} onPress={onPressItem} />
        </CardSegment>
      )}
      windowSize={7}
      ListHeaderComponent={
        <>
          {header}
          <OutboxHeader items={items} />
        </>
      }
      ListEmptyComponent={
        <CardSegment index={0} rowCount={1}>
          <ListRow
            leading={<Icon name="cloud-done-outline" color="success" />}
            title={t('settings.unsent.empty')}
            titleColor="textSecondary"
          />
        </CardSegment>
      }
      ListFooterComponent={
        <>
          {isExpandable && (
            <CardSegment index={rowCount - 1} rowCount={rowCount}>
              <Button
                variant="link"
                size="small"
                label={
                  isExpanded
                    ? t('settings.unsent.showFewer')
                    : t('settings.unsent.showAll', { total: items.length })
                }
                endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </CardSegment>
          )}
          {children}
        </>
      }
      {...scrollProps}
    />
  );
};
