import { memo, type ReactElement } from 'react';
import { CaseFilterBar } from '../../cases/list/CaseFilterBar';
import { OwnerFilter } from './OwnerFilter';
import type { QueueFilters } from './useQueueFilters';

interface QueueFilterBarProps extends Pick<
  QueueFilters,
  'scope' | 'filters' | 'owner'
> {
  now: number;
  isSelecting: boolean;
  onChangeFilters: QueueFilters['updateFilters'];
  onChangeOwner: QueueFilters['selectOwner'];
}

/** Memoized, because its screen renders again for each assignment that is sent. */
export const QueueFilterBar = memo(
  ({
    scope,
    filters,
    owner,
    now,
    isSelecting,
    onChangeFilters,
    onChangeOwner,
  }: QueueFilterBarProps): ReactElement => (
    <CaseFilterBar
      filters={filters}
      now={now}
      onChange={onChangeFilters}
      isSortHidden={isSelecting}
      isSearchHidden={isSelecting && filters.search === ''}
    >
      {scope === 'team' && (
        <OwnerFilter owner={owner} onChange={onChangeOwner} />
      )}
    </CaseFilterBar>
  ),
);
