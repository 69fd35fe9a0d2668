import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useIsOnline } from '../../../hooks/storeHooks';
import type { Caseload } from '../../../hooks/useCaseload';
import { selectOutboxItems } from '../../../store/selectors';
import { LargeHeader, OfflineBanner } from '../../ui';
import { describeSyncState } from './syncSummary';

interface CaseloadHeaderProps {
  caseload: Caseload;
  now: number;
}

export const CaseloadHeader = memo(
  ({ caseload, now }: CaseloadHeaderProps): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const unsentItems = useAppSelector(selectOutboxItems);
    const summary = describeSyncState(
      { caseload, unsentItems, isOnline },
      now,
      t,
    );
    const viewAction = {
      label: t('caseList.sync.view'),
      'aria-label': t('caseList.sync.viewLabel'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
    };

    return (
      <>
        {!isOnline && <OfflineBanner savedAt={caseload.updatedAt} now={now} />}
        <LargeHeader
          title={t('caseList.title')}
          subtitle={summary?.text}
          subtitleIcon={summary?.icon}
          action={summary?.needsAttention ? viewAction : undefined}
        />
      </>
    );
  },
);
