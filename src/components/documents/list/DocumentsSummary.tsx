import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { CaseDetailView } from '../../../types/outbox';
import { countSlots, listDocumentSlots } from '../../../utils/documentSlots';
import { ProgressBar, Text } from '../../ui';
import { SaveAllControl } from './SaveAllControl';

interface DocumentsSummaryProps {
  caseView: CaseDetailView;
  requiredCategories: string[];
}

export const DocumentsSummary = ({
  caseView,
  requiredCategories,
}: DocumentsSummaryProps): ReactElement => {
  const { t } = useTranslation();
  const { documents, reference, title } = caseView;
  const requiredCount = requiredCategories.length;
  const providedCount = countSlots(
    listDocumentSlots(caseView, requiredCategories),
    'provided',
  );
  const summary = t('caseDetail.documents.provided', {
    providedCount,
    requiredCount,
  });

  return (
    <View>
      <Text variant="headline" numberOfLines={2}>
        {title}
      </Text>
      <View style={styles.line}>
        <Text variant="caption" color="textMuted">
          {requiredCount > 0 ? summary : reference}
        </Text>
        {documents.length > 0 && (
          <SaveAllControl documents={documents} reference={reference} />
        )}
      </View>
      {requiredCount > 0 && (
        <ProgressBar
          tone="success"
          label={summary}
          progress={providedCount / requiredCount}
          style={styles.progress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    zIndex: 1,
  },
  progress: { marginTop: spacing.sm },
});
