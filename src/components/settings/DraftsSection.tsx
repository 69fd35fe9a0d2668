import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../context/UserSessionContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectDrafts } from '../../store/selectors';
import { getCachedCase } from '../../sync/cache/caseCache';
import { IconTile, ListCard, ListRow, Section } from '../ui';

/** Lists the cases with drafts, which are never sent until the user submits them. */
export const DraftsSection = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queryClient } = useUserSession();
  const drafts = useAppSelector(selectDrafts);
  const caseIds = [...new Set(drafts.map(draft => draft.caseId))];

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('settings.drafts.title', { total: drafts.length })}>
      <ListCard>
        {caseIds.map(caseId => (
          <ListRow
            key={caseId}
            leading={<IconTile icon="create-outline" tone="warning" />}
            title={
              getCachedCase(queryClient, caseId)?.title ??
              t('settings.drafts.unknownCase')
            }
            subtitle={t('settings.drafts.unfinished', {
              count: drafts.filter(draft => draft.caseId === caseId).length,
            })}
            hasChevron
            onPress={() => navigation.navigate('CaseDetail', { caseId })}
          />
        ))}
      </ListCard>
    </Section>
  );
};
