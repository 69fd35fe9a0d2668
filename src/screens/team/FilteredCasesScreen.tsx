import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignableCaseList } from '../../components/team/list/AssignableCaseList';
import { CaseCountHeader } from '../../components/team/list/CaseCountHeader';
import { ListFallback } from '../../components/team/list/ListFallback';
import { SelectionHeader } from '../../components/team/list/SelectionHeader';
import { useCaseSelection } from '../../components/team/list/useCaseSelection';
import { useTeamCases } from '../../components/team/list/useTeamCases';
import {
  EmptyState,
  HeaderButton,
  OfflineBanner,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/storeHooks';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../navigation/routes';

export const FilteredCasesScreen = ({
  navigation,
  route,
}: ScreenProps<'FilteredCases'>): ReactElement => {
  const { title, filter } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const list = useTeamCases(filter);
  const selection = useCaseSelection(list);

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <StackHeader
          title={title}
          onBack={navigation.goBack}
          end={
            list.hasAssignableCases && (
              <HeaderButton
                label={t('team.selection.start')}
                onPress={selection.resetSelection}
              />
            )
          }
        />
      )}
      {!isOnline && <OfflineBanner savedAt={list.updatedAt} now={now} />}
      <CaseCountHeader list={list} selection={selection} />
      <AssignableCaseList
        list={list}
        selection={selection}
        now={now}
        isOwnerShown={filter.ownerId === undefined}
        fallback={
          <ListFallback list={list}>
            <EmptyState
              icon="file-tray-outline"
              tone="neutral"
              title={t('team.list.emptyTitle')}
              message={t('team.list.emptyMessage')}
            />
          </ListFallback>
        }
      />
    </Screen>
  );
};
