import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignableCaseList } from '../../components/team/list/AssignableCaseList';
import { CaseCountHeader } from '../../components/team/list/CaseCountHeader';
import { SelectionHeader } from '../../components/team/list/SelectionHeader';
import { useCaseSelection } from '../../components/team/list/useCaseSelection';
import { useTeamCases } from '../../components/team/list/useTeamCases';
import { QueueFallback } from '../../components/team/queue/QueueFallback';
import { QueueFilterBar } from '../../components/team/queue/QueueFilterBar';
import { ScopeControl } from '../../components/team/queue/ScopeControl';
import { useQueueFilters } from '../../components/team/queue/useQueueFilters';
import { useScopeLists } from '../../components/team/queue/useScopeLists';
import { LargeHeader, OfflineBanner, Screen } from '../../components/ui';
import { useIsOnline, useProfile } from '../../hooks/storeHooks';
import { useServerTime } from '../../hooks/useServerTime';
import type { TabParamList } from '../../navigation/routes';

export const TeamQueueScreen = ({
  navigation,
}: BottomTabScreenProps<TabParamList, 'TeamQueue'>): ReactElement => {
  const { t } = useTranslation();
  const { teamName } = useProfile();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const queue = useQueueFilters(now);
  const scopeLists = useScopeLists();
  const list = useTeamCases(queue.params);
  const selection = useCaseSelection(list);
  const savedAt = list.updatedAt ?? scopeLists[queue.scope].updatedAt;

  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: { display: selection.isActive ? 'none' : 'flex' },
    });
  }, [navigation, selection.isActive]);

  return (
    <Screen>
      {!isOnline && <OfflineBanner savedAt={savedAt} now={now} />}
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <LargeHeader
          title={t('tabs.TeamQueue')}
          subtitle={teamName}
          action={
            list.hasAssignableCases
              ? {
                  label: t('team.selection.start'),
                  onPress: selection.resetSelection,
                }
              : undefined
          }
        />
      )}
      <ScopeControl
        scope={queue.scope}
        lists={scopeLists}
        onChange={queue.selectScope}
      />
      <QueueFilterBar
        scope={queue.scope}
        filters={queue.filters}
        owner={queue.owner}
        now={now}
        isSelecting={selection.isActive}
        onChangeFilters={queue.updateFilters}
        onChangeOwner={queue.selectOwner}
      />
      {(queue.isFiltered || selection.isActive) && (
        <CaseCountHeader list={list} selection={selection} />
      )}
      <AssignableCaseList
        list={list}
        selection={selection}
        now={now}
        isOwnerShown={queue.scope === 'team'}
        fallback={<QueueFallback list={list} queue={queue} />}
      />
    </Screen>
  );
};
