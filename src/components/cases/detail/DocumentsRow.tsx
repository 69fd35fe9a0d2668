import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { CaseDetailView } from '../../../types/outbox';
import {
  countSlots,
  listDocumentSlots,
  type DocumentSlot,
} from '../../../utils/documentSlots';
import {
  Chip,
  IconTile,
  ListCard,
  ListRow,
  useIsCompactLayout,
} from '../../ui';

/** The chip shows the first of these that any slot has. */
const OUTSTANDING_STATES = ['missing', 'pending'] as const;

function formatSummary(
  slots: DocumentSlot[],
  fileCount: number,
  t: TFunction,
): string {
  if (slots.length > 0) {
    return t('caseDetail.documents.provided', {
      providedCount: countSlots(slots, 'provided'),
      requiredCount: slots.length,
    });
  }
  return fileCount > 0
    ? t('caseDetail.documents.fileCount', { count: fileCount })
    : t('caseDetail.documents.none');
}

interface DocumentsRowProps {
  caseView: CaseDetailView;
  requiredCategories?: string[];
}

export const DocumentsRow = ({
  caseView,
  requiredCategories = [],
}: DocumentsRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const slots = listDocumentSlots(caseView, requiredCategories);
  const chipState = OUTSTANDING_STATES.find(
    state => countSlots(slots, state) > 0,
  );
  const chip = chipState && (
    <Chip
      tone="warning"
      label={t(`caseDetail.documents.${chipState}`, {
        total: countSlots(slots, chipState),
      })}
    />
  );

  return (
    <ListCard>
      <ListRow
        title={t('caseDetail.documents.title')}
        subtitle={formatSummary(slots, caseView.documents.length, t)}
        leading={<IconTile icon="documents-outline" />}
        trailing={!isCompactLayout && chip}
        hasChevron
        onPress={() =>
          navigation.navigate('Documents', { caseId: caseView.id })
        }
      >
        {isCompactLayout && chip && <View style={styles.chipLine}>{chip}</View>}
      </ListRow>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  chipLine: { flexDirection: 'row', marginTop: spacing.xs },
});
