import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { needsAttention } from '../../../sync/outbox/itemRules';
import { layout, spacing } from '../../../theme';
import type { CaseView } from '../../../types/outbox';
import { getDayOffset } from '../../../utils/formatDate';
import { isOverdue } from '../../../utils/overdue';
import { Chip, Text } from '../../ui';
import { StageChip } from '../StageChip';
import { StatusChip } from '../StatusChip';
import { StageStepper } from './StageStepper';

interface CaseHeaderProps {
  caseView: CaseView;
  now: number;
}

export const CaseHeader = ({
  caseView,
  now,
}: CaseHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const overdueDayCount = -getDayOffset(caseView.dueAt ?? now, now);
  const { unsentItems = [] } = caseView;
  const waitingCount = unsentItems.filter(item => !needsAttention(item)).length;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="overline" color="primary">
          {caseView.licenceType}
        </Text>
        <Text role="heading" variant="title">
          {caseView.title}
        </Text>
        <Text color="textMuted">{caseView.applicantName}</Text>
      </View>
      <View accessible style={styles.chips}>
        <StageChip stage={caseView.stage} />
        <StatusChip status={caseView.status} />
        {isOverdue(caseView, now) && (
          <Chip
            tone="danger"
            icon="flag"
            label={
              overdueDayCount > 0
                ? t('caseDetail.daysOverdue', { count: overdueDayCount })
                : t('caseDetail.overdue')
            }
          />
        )}
        {waitingCount > 0 && (
          <Chip
            tone="warning"
            icon="cloud-upload-outline"
            label={t('caseDetail.unsent.waiting', { total: waitingCount })}
          />
        )}
      </View>
      <StageStepper currentStage={caseView.stage} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: layout.cardGap, paddingTop: spacing.xs },
  titles: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
