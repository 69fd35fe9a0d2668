import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { useProfile } from '../../../hooks/storeHooks';
import { radius, spacing } from '../../../theme';
import { joinCaption } from '../../../utils/textDirection';
import type { TimelineGroup } from '../../../utils/timelineGroups';
import { Card, Icon, IconTile, Text, Touchable, UserText } from '../../ui';
import { getEntryAppearance } from './entryAppearance';
import { formatEntryTime, getEntryText } from './entryText';

interface TimelineRowProps {
  group: TimelineGroup;
  now: number;
  isLast: boolean;
  onOpenItem(itemId: string): void;
}

export const TimelineRow = memo(
  ({ group, now, isLast, onOpenItem }: TimelineRowProps): ReactElement => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const profile = useProfile();
    const [entry] = group;
    const { unsentItem } = entry;
    const appearance = getEntryAppearance(entry);
    const { title, detail, body } = getEntryText(group, t);
    const actor =
      entry.actorId === profile.id ? t('common.you') : entry.actorName;

    const content = (
      <>
        <View style={styles.heading}>
          <View style={styles.fill}>
            <Text weight="semibold">{title}</Text>
            {detail ? (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            ) : null}
            <Text variant="caption" color="textMuted">
              {joinCaption(actor, formatEntryTime(entry, now, t))}
              {unsentItem && ' · '}
              {unsentItem && (
                <Text
                  variant="caption"
                  weight="semibold"
                  color={appearance.tone}
                >
                  {t(`caseDetail.timeline.states.${unsentItem.state}`)}
                </Text>
              )}
            </Text>
          </View>
          {unsentItem && <Icon name="chevron-forward" size={16} />}
        </View>
        {body ? (
          <Card style={styles.body}>
            <UserText
              variant="subhead"
              color="textSecondary"
              selectable={!unsentItem}
            >
              {body}
            </UserText>
          </Card>
        ) : null}
      </>
    );

    return (
      <View style={styles.row}>
        <View style={styles.marker}>
          <IconTile {...appearance} size={30} isRound />
          {!isLast && (
            <View
              style={[styles.connector, { backgroundColor: colors.border }]}
            />
          )}
        </View>
        {unsentItem ? (
          <Touchable
            onPress={() => onOpenItem(unsentItem.id)}
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  content: { flex: 1, gap: 6, paddingBottom: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  body: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
