import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, spacing } from '../../theme';
import type { Notice } from '../../types/api';
import { formatTime } from '../../utils/formatDate';
import { IconTile, Text, Touchable } from '../ui';
import { getNoticeAppearance } from './noticeAppearance';

/** Inserts word joiners, so that no line breaks inside a reference such as TL-2027-00014. */
function joinReferences(text: string): string {
  return text.replace(/-(?=\d)/g, '-\u2060');
}

interface NoticeRowProps {
  notice: Notice;
  onPress(notice: Notice): void;
}

export const NoticeRow = memo(
  ({ notice, onPress }: NoticeRowProps): ReactElement => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const time = formatTime(notice.createdAt);
    const label = `${notice.title}, ${time}, ${notice.body}`;

    return (
      <Touchable
        aria-label={
          notice.readAt ? label : `${t('notifications.unread')}, ${label}`
        }
        onPress={() => onPress(notice)}
        style={styles.row}
      >
        <IconTile {...getNoticeAppearance(notice)} isRound />
        <View style={styles.content}>
          <View style={styles.heading}>
            <Text weight="semibold" style={styles.title}>
              {notice.title}
            </Text>
            <View style={styles.time}>
              <Text variant="caption" color="textMuted">
                {time}
              </Text>
              {!notice.readAt && (
                <View
                  style={[styles.dot, { backgroundColor: colors.primary }]}
                />
              )}
            </View>
          </View>
          <Text variant="subhead" color="textMuted" numberOfLines={5}>
            {joinReferences(notice.body)}
          </Text>
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  // With large text the time wraps, instead of narrowing the title further.
  title: { flexGrow: 1, flexBasis: '68%' },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 1,
  },
  dot: { width: 8, height: 8, borderRadius: layout.pillRadius },
});
