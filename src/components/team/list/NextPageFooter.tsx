import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/storeHooks';
import { CaseListSkeleton } from '../../cases/list/CaseListSkeleton';
import { Button, Callout } from '../../ui';
import type { TeamCases } from './useTeamCases';

interface NextPageFooterProps {
  list: TeamCases;
}

/** `onEndReached` fires once for each list length, so a page that failed needs the button. */
export const NextPageFooter = ({
  list,
}: NextPageFooterProps): ReactElement | null => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!list.hasNextPage) {
    return null;
  }
  if (!isOnline) {
    return (
      <Callout
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('team.list.moreOffline')}
      />
    );
  }
  return list.isFetching ? (
    <CaseListSkeleton cardCount={1} />
  ) : (
    <Button
      variant="soft"
      label={t('team.list.loadMore')}
      onPress={list.loadNextPage}
    />
  );
};
