import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { layout, spacing } from '../../../theme';
import type { CaseView } from '../../../types/outbox';
import { isOverdue } from '../../../utils/overdue';
import { Card, SelectionMark, Text, Touchable } from '../../ui';
import { STAGE_APPEARANCE } from '../caseAppearance';
import { StageChip } from '../StageChip';
import { StatusChip } from '../StatusChip';
import { describeCase, getDueText } from './caseCardText';
import { IconCaption } from './IconCaption';
import { describeUnsentItems } from './syncSummary';

interface CaseCardProps {
  caseItem: CaseView;
  now: number;
  isOwnerShown?: boolean;
  /** Defined in select mode, where the card is a checkbox. */
  isSelected?: boolean;
  onPress(caseItem: CaseView): void;
  /** Screen readers offer it as the Assign action. */
  onLongPress?(caseItem: CaseView): void;
}

export const CaseCard = memo(
  ({
    caseItem,
    now,
    isOwnerShown = false,
    isSelected,
    onPress,
    onLongPress,
  }: CaseCardProps): ReactElement => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { unsentItems } = caseItem;
    const unsentIcon = unsentItems && describeUnsentItems(unsentItems, t).icon;
    const dueText = getDueText(caseItem, now, t);

    return (
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        aria-label={describeCase(caseItem, dueText, isOwnerShown, t)}
        onPress={() => onPress(caseItem)}
        {...(onLongPress && {
          onLongPress: () => onLongPress(caseItem),
          accessibilityActions: [
            { name: 'longpress', label: t('caseList.card.assign') },
          ],
          onAccessibilityAction: () => onLongPress(caseItem),
        })}
        style={styles.target}
      >
        <Card
          style={[styles.card, isSelected && { borderColor: colors.primary }]}
        >
          <View
            style={[
              styles.edge,
              {
                backgroundColor: colors[STAGE_APPEARANCE[caseItem.stage].tone],
              },
            ]}
          />
          <View style={styles.row}>
            <Text variant="overline" color="primary" style={styles.licenceType}>
              {caseItem.licenceType}
            </Text>
            <View style={styles.group}>
              {unsentItems && unsentIcon && (
                <IconCaption
                  icon={unsentIcon.name}
                  accentColor={unsentIcon.color}
                  text={String(unsentItems.length)}
                />
              )}
              <Text variant="caption" color="textMuted">
                {caseItem.reference}
              </Text>
              {isSelected !== undefined && (
                <SelectionMark isSelected={isSelected} size={20} />
              )}
            </View>
          </View>
          <Text variant="headline" numberOfLines={3}>
            {caseItem.title}
          </Text>
          <View style={styles.row}>
            {caseItem.premisesAddress !== '' && (
              <IconCaption
                icon="location-outline"
                text={caseItem.premisesAddress}
              />
            )}
            {isOwnerShown && (
              <IconCaption
                icon="person-outline"
                text={caseItem.ownerName ?? t('common.unassigned')}
              />
            )}
          </View>
          <View style={[styles.row, styles.footer]}>
            <View style={styles.group}>
              <StageChip stage={caseItem.stage} />
              <StatusChip status={caseItem.status} />
            </View>
            {isOverdue(caseItem, now) ? (
              <IconCaption icon="flag" accentColor="danger" text={dueText} />
            ) : (
              <Text variant="caption" weight="medium" color="textSecondary">
                {dueText}
              </Text>
            )}
          </View>
        </Card>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  target: { marginBottom: layout.cardGap },
  card: {
    gap: 3,
    paddingVertical: spacing.md,
    paddingStart: 17,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', start: 0, top: 0, bottom: 0, width: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  licenceType: { flexShrink: 1 },
  footer: { marginTop: 6, rowGap: spacing.sm },
});
