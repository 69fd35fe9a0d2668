import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { queryKeys } from '../../../sync/cache/queryKeys';
import type { CaseView } from '../../../types/outbox';
import { useScrollProps } from '../../ui';
import { NextPageFooter } from './NextPageFooter';
import type { TeamCases } from './useTeamCases';

interface PagedCaseListProps {
  list: TeamCases;
  /** Shown while the list has no rows. */
  fallback: ReactElement;
  renderCase(caseView: CaseView): ReactElement;
}

export const PagedCaseList = ({
  list,
  fallback,
  renderCase,
}: PagedCaseListProps): ReactElement => {
  const queryClient = useQueryClient();
  const listRef = useRef<FlatList<CaseView>>(null);
  // The counts shown with a list come from other mounted lists.
  const scrollProps = useScrollProps(() =>
    queryClient.refetchQueries({
      queryKey: queryKeys.caseLists,
      type: 'active',
    }),
  );
  useRefetchOnFocus(queryKeys.caseLists);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.listKey]);

  return (
    <FlatList
      ref={listRef}
      data={list.cases}
      renderItem={({ item }) => renderCase(item)}
      onEndReached={list.loadNextPage}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={list.hasNextPage ? null : fallback}
      ListFooterComponent={<NextPageFooter list={list} />}
      // Few mounted cards keep Select all cheap.
      windowSize={7}
      style={[styles.list, list.isPlaceholderData && styles.outdated]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  outdated: { opacity: 0.6 },
});
