import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useNoteDraft } from '../../../hooks/useNoteDraft';
import {
  selectDrafts,
  selectOutboxItemsByCaseId,
} from '../../../store/selectors';
import { IconTile, ListCard, ListRow, UserText } from '../../ui';

interface UnsentWorkProps {
  caseId: string;
  onOpenItem(itemId: string): void;
}

/** Lists the work on a case that is sent only once the user acts: a conflict, failed writes and drafts. */
export const UnsentWork = ({
  caseId,
  onOpenItem,
}: UnsentWorkProps): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAppSelector(selectOutboxItemsByCaseId).get(caseId) ?? [];
  const noteDraft = useNoteDraft(caseId);
  const uploadDraftCount = useAppSelector(selectDrafts).filter(
    draft => draft.kind === 'upload' && draft.caseId === caseId,
  ).length;
  const conflictItem = items.find(item => item.state === 'conflict');
  const failedItems = items.filter(item => item.state === 'failed');
  const [failedItem] = failedItems;

  if (!conflictItem && !failedItem && !noteDraft && uploadDraftCount === 0) {
    return null;
  }
  return (
    <ListCard>
      {conflictItem && (
        <ListRow
          leading={<IconTile icon="git-compare-outline" tone="warning" />}
          title={t('caseDetail.unsent.conflict')}
          subtitle={t('caseDetail.unsent.conflictHint')}
          hasChevron
          onPress={() => onOpenItem(conflictItem.id)}
        />
      )}
      {failedItem && (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          title={t('caseDetail.unsent.failed', { count: failedItems.length })}
          subtitle={t('caseDetail.unsent.failedHint')}
          hasChevron
          onPress={() => onOpenItem(failedItem.id)}
        />
      )}
      {noteDraft && (
        <ListRow
          leading={<IconTile icon="create-outline" tone="warning" />}
          title={t('caseDetail.unsent.noteDraft')}
          titleWeight="semibold"
          hasChevron
          onPress={() => navigation.navigate('AddNote', { caseId })}
        >
          <UserText variant="caption" color="textMuted" numberOfLines={1}>
            {noteDraft.text.trim()}
          </UserText>
        </ListRow>
      )}
      {uploadDraftCount > 0 && (
        <ListRow
          leading={<IconTile icon="images-outline" tone="warning" />}
          title={t('caseDetail.unsent.uploadDrafts', {
            count: uploadDraftCount,
          })}
          subtitle={t('caseDetail.unsent.uploadDraftsHint')}
          hasChevron
          onPress={() => navigation.navigate('Upload', { caseId })}
        />
      )}
    </ListCard>
  );
};
