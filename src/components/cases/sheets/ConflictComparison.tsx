import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/storeHooks';
import { useServerTime } from '../../../hooks/useServerTime';
import { spacing } from '../../../theme';
import type { CaseDetail, TimelineEntry } from '../../../types/api';
import {
  getIntendedState,
  listRemoteChanges,
  type StateChangeItem,
} from '../../../utils/conflicts';
import { formatDateTime } from '../../../utils/formatDate';
import { joinCaption } from '../../../utils/textDirection';
import { CopyButton, ListCard, ListRow, UserText } from '../../ui';
import { ConflictRow } from './ConflictRow';

interface ConflictComparisonProps {
  item: StateChangeItem;
  /** Without it, only the user's own change is shown. */
  serverCase: CaseDetail | null | undefined;
}

export const ConflictComparison = ({
  item,
  serverCase,
}: ConflictComparisonProps): ReactElement => {
  const { t } = useTranslation();
  const profile = useProfile();
  const now = useServerTime();
  const remoteChanges = serverCase ? listRemoteChanges(item, serverCase) : [];
  const comment = item.kind === 'assign' ? undefined : item.payload.comment;

  const formatCaption = (author: string, timestamp: string): string =>
    joinCaption(author, formatDateTime(timestamp, now, t));

  const formatEntryCaption = (entry: TimelineEntry): string =>
    formatCaption(
      entry.actorId === profile.id ? t('common.you') : entry.actorName,
      entry.createdAt,
    );

  return (
    <ListCard>
      {serverCase &&
        remoteChanges.map(({ kind, entry }) => (
          <ConflictRow
            key={kind}
            kind={kind}
            caption={
              entry
                ? formatEntryCaption(entry)
                : t('caseDetail.conflict.unknownActor')
            }
            oldState={item.baseState}
            newState={serverCase}
          />
        ))}
      {serverCase && remoteChanges.length === 0 && (
        <ListRow
          title={t('caseDetail.conflict.otherDetails')}
          subtitle={t('caseDetail.conflict.sameState')}
        />
      )}
      <ConflictRow
        kind={item.kind}
        caption={formatCaption(
          t('caseDetail.conflict.ownChange'),
          item.createdAt,
        )}
        oldState={item.baseState}
        newState={getIntendedState(item)}
      >
        {comment ? (
          <>
            <UserText variant="subhead" color="textSecondary" numberOfLines={4}>
              {comment}
            </UserText>
            <CopyButton
              variant="link"
              size="small"
              label={t('caseDetail.conflict.copyComment')}
              text={comment}
              style={styles.copyButton}
            />
          </>
        ) : null}
      </ConflictRow>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  copyButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
