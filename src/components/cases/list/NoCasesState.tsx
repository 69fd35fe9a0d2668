import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../hooks/storeHooks';
import { canViewTeam } from '../../../utils/roles';
import { Button, EmptyState } from '../../ui';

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
    <View style={styles.container}>
      <EmptyState
        icon="file-tray-outline"
        title={t('caseList.empty.title')}
        message={t('caseList.empty.message')}
        action={canViewTeam(role) ? teamQueueAction : undefined}
      />
      <Button
        variant="link"
        size="small"
        label={t('caseList.empty.showClosed')}
        onPress={onShowClosed}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
