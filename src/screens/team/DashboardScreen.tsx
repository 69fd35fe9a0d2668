import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DashboardCounts } from '../../components/team/dashboard/DashboardCounts';
import { DashboardSkeleton } from '../../components/team/dashboard/DashboardSkeleton';
import {
  ErrorState,
  LargeHeader,
  OfflineBanner,
  Screen,
  ScrollBody,
} from '../../components/ui';
import { useIsOnline, useProfile } from '../../hooks/storeHooks';
import { useDashboard } from '../../hooks/useDashboard';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useServerTime } from '../../hooks/useServerTime';
import { queryKeys } from '../../sync/cache/queryKeys';
import type { CaseListParams } from '../../types/api';
import { formatDateTime } from '../../utils/formatDate';

export const DashboardScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { teamName } = useProfile();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const { status, data, updatedAt, isFetching, refetch } = useDashboard();
  useRefetchOnFocus(queryKeys.dashboard);

  const openList = (title: string, params: CaseListParams): void => {
    const filter: CaseListParams = { ...params, scope: 'team' };
    // A count and a list that were cached at different times would disagree.
    queryClient.invalidateQueries({
      queryKey: queryKeys.caseList(filter),
      exact: true,
    });
    refetch();
    navigation.navigate('FilteredCases', { title, filter });
  };

  return (
    <Screen>
      {!isOnline && <OfflineBanner savedAt={updatedAt} now={now} />}
      <LargeHeader
        title={t('tabs.Dashboard')}
        subtitle={
          updatedAt === null
            ? teamName
            : t('team.dashboard.subtitle', {
                teamName,
                time: formatDateTime(updatedAt, now, t),
              })
        }
      />
      <ScrollBody onRefresh={refetch}>
        {data && <DashboardCounts dashboard={data} onSelect={openList} />}
        {status === 'loading' && <DashboardSkeleton />}
        {(status === 'error' || status === 'offline') && (
          <ErrorState
            title={t('team.dashboard.loadError')}
            isOffline={status === 'offline'}
            isRetrying={isFetching}
            onRetry={refetch}
          />
        )}
      </ScrollBody>
    </Screen>
  );
};
