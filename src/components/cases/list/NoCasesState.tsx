import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../hooks/storeHooks';
import { canViewTeam } from '../../../utils/roles';
import { EmptyState } from '../../ui';

interface NoCasesStateProps {
  onShowClosed(): void;
}

export const NoCasesState = ({
  onShowClosed,
}: NoCasesStateProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  const teamQueueAction = {
    label: t('caseList.empty.openTeamQueue'),
    onPress: () => navigation.navigate('Tabs', { screen: 'TeamQueue' }),
  };

  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('caseList.empty.title')}
      message={t('caseList.empty.message')}
      action={canViewTeam(role) ? teamQueueAction : undefined}
      secondaryAction={{
        label: t('caseList.empty.showClosed'),
        onPress: onShowClosed,
      }}
    />
  );
};
