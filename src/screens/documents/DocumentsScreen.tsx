import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentsFallback } from '../../components/documents/DocumentsFallback';
import { DocumentList } from '../../components/documents/list/DocumentList';
import {
  ActionBar,
  Button,
  OfflineBanner,
  Screen,
  ScrollBody,
  StackHeader,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/storeHooks';
import { useCase } from '../../hooks/useCase';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useServerTime } from '../../hooks/useServerTime';
import { useStageRule, useStageRules } from '../../hooks/useStageRules';
import type { ScreenProps } from '../../navigation/routes';

export const DocumentsScreen = ({
  navigation,
  route,
}: ScreenProps<'Documents'>): ReactElement => {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const caseQuery = useCase(caseId);
  const caseView = caseQuery.data;
  const rulesQuery = useStageRules();
  const rule = useStageRule(caseView?.stage);

  function openUpload(category?: string | null): void {
    navigation.navigate('Upload', { caseId, category });
  }

  return (
    <Screen>
      <StackHeader title={t('documents.list.title')} onBack={closeScreen} />
      {caseView && !isOnline && (
        <OfflineBanner savedAt={caseQuery.updatedAt} now={now} />
      )}
      {caseView && rule ? (
        <DocumentList
          caseView={caseView}
          rule={rule}
          now={now}
          onUpload={openUpload}
          onRefresh={caseQuery.refetch}
        />
      ) : (
        <ScrollBody>
          <DocumentsFallback query={caseView ? rulesQuery : caseQuery} />
        </ScrollBody>
      )}
      {rule?.allowedActions.includes('upload') && (
        <ActionBar>
          <Button
            icon="cloud-upload-outline"
            label={t('documents.upload.title')}
            onPress={openUpload}
          />
        </ActionBar>
      )}
    </Screen>
  );
};
