import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/RuntimeContext';
import { useProfile, useShowToast } from '../../../hooks/storeHooks';
import { spacing, type ColorName } from '../../../theme';
import type { Case } from '../../../types/api';
import { formatDate, getDayOffset } from '../../../utils/formatDate';
import { isOverdue } from '../../../utils/overdue';
import { IconButton, ListCard, Section, Text } from '../../ui';

function formatDueDate(
  dueAt: string | null,
  now: number,
  t: TFunction,
): string {
  if (dueAt === null) {
    return t('caseDetail.details.notSet');
  }
  return getDayOffset(dueAt, now) === 0 ? t('common.today') : formatDate(dueAt);
}

interface FieldProps {
  label: string;
  value: string;
  color?: ColorName;
}

const Field = ({ label, value, color }: FieldProps): ReactElement => (
  <View accessible style={styles.field}>
    <Text variant="caption" color="textMuted">
      {label}
    </Text>
    <Text selectable weight="medium" color={color}>
      {value}
    </Text>
  </View>
);

interface DetailsSectionProps {
  caseView: Case;
  now: number;
}

export const DetailsSection = ({
  caseView,
  now,
}: DetailsSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { system } = useServices();
  const profile = useProfile();
  const showToast = useShowToast();
  const { premisesAddress, ownerId, ownerName } = caseView;

  const openDirections = (): Promise<void> =>
    system.openDirections(premisesAddress).catch(() =>
      showToast({
        messageKey: 'caseDetail.details.directionsError',
        tone: 'error',
      }),
    );

  return (
    <Section title={t('caseDetail.details.title')}>
      <ListCard>
        <View style={[styles.row, styles.premises]}>
          <Field
            label={t('caseDetail.details.premises')}
            value={premisesAddress || t('caseDetail.details.notSet')}
          />
          {premisesAddress ? (
            <IconButton
              icon="navigate"
              tone="primary"
              label={t('caseDetail.details.directions')}
              onPress={openDirections}
            />
          ) : null}
        </View>
        <View style={[styles.row, styles.wrapping]}>
          <Field
            label={t('caseDetail.details.submitted')}
            value={formatDate(caseView.submittedAt)}
          />
          <Field
            label={t('caseDetail.details.due')}
            value={formatDueDate(caseView.dueAt, now, t)}
            color={isOverdue(caseView, now) ? 'danger' : 'text'}
          />
          <Field
            label={t('caseDetail.details.owner')}
            value={
              ownerId === profile.id
                ? t('common.you')
                : (ownerName ?? t('common.unassigned'))
            }
          />
        </View>
      </ListCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  // The button's touch target is wider than its circle, which aligns with the divider.
  premises: { alignItems: 'center', marginEnd: -5 },
  wrapping: { flexWrap: 'wrap' },
  field: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
});
