import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserSession } from '../../../context/UserSessionContext';
import { useConflict } from '../../../hooks/useConflict';
import { spacing } from '../../../theme';
import type { OutboxItem } from '../../../types/outbox';
import type { StateChangeItem } from '../../../utils/conflicts';
import { joinCaption } from '../../../utils/textDirection';
import {
  BottomSheet,
  Button,
  Callout,
  IconButton,
  IconMessage,
  Text,
} from '../../ui';
import { ConflictComparison } from './ConflictComparison';

interface ConflictSheetProps<Item = OutboxItem> {
  item: Item;
  isVisible: boolean;
  onClose(): void;
}

const StateConflictSheet = ({
  item,
  isVisible,
  onClose,
}: ConflictSheetProps<StateChangeItem>): ReactElement => {
  const { t } = useTranslation();
  const { outbox } = useUserSession();
  const conflict = useConflict(item);

  const footer = (
    <>
      {(conflict.status === 'reappliable' || conflict.status === 'loading') && (
        <Button
          label={t('caseDetail.conflict.reapply')}
          isBusy={conflict.status === 'loading'}
          onPress={() => {
            if (conflict.status === 'reappliable') {
              onClose();
              outbox.reapplyItem(item.id, conflict.serverCase);
            }
          }}
        />
      )}
      {conflict.status === 'error' && (
        <Button label={t('common.tryAgain')} onPress={conflict.reload} />
      )}
      <Button
        variant="soft"
        label={t('caseDetail.conflict.discard')}
        onPress={() => {
          onClose();
          outbox.discardItem(item.id);
        }}
      />
    </>
  );

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} footer={footer}>
      <IconMessage
        icon="git-compare-outline"
        tone="warning"
        title={t('caseDetail.conflict.title')}
        message={t('caseDetail.conflict.message')}
      />
      <IconButton
        icon="close"
        tone="neutral"
        label={t('caseDetail.conflict.dismiss')}
        onPress={onClose}
        style={styles.closeButton}
      />
      <Text variant="caption" color="textMuted" isCentered numberOfLines={1}>
        {joinCaption(item.caseReference, item.caseTitle)}
      </Text>
      {conflict.status === 'blocked' && (
        <Callout tone="warning" message={conflict.reason} />
      )}
      {conflict.status === 'error' && (
        <Callout tone="warning" message={t('caseDetail.conflict.loadError')} />
      )}
      <ConflictComparison item={item} serverCase={conflict.serverCase} />
    </BottomSheet>
  );
};

/** Renders nothing for a note or an upload, which never conflict. */
export const ConflictSheet = ({
  item,
  ...sheetProps
}: ConflictSheetProps): ReactElement | null =>
  item.kind === 'note' || item.kind === 'upload' ? null : (
    <StateConflictSheet item={item} {...sheetProps} />
  );

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, end: spacing.md },
});
