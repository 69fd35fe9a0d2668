import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { shadows, spacing } from '../../theme';
import type { PushMessage } from '../../types/api';
import { IconButton, IconTile, ListRow, useAnnouncement } from '../ui';
import { EVENT_APPEARANCE } from './noticeAppearance';

const BURST_APPEARANCE = {
  icon: 'notifications-outline',
  tone: 'primary',
} as const;

interface NoticeBannerProps {
  firstMessage: PushMessage;
  messageCount: number;
  caseCount: number;
  onPress(): void;
  onDismiss(): void;
}

export const NoticeBanner = ({
  firstMessage: { event, reference },
  messageCount,
  caseCount,
  onPress,
  onDismiss,
}: NoticeBannerProps): ReactElement => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isBurst = messageCount > 1;
  const title = isBurst
    ? t('notifications.banner.burstTitle', { total: messageCount })
    : t(`notifications.pushTitle.${event}`);
  const subtitle =
    caseCount > 1
      ? t('notifications.banner.references', {
          reference,
          count: caseCount - 1,
        })
      : reference;
  const label = `${title}, ${subtitle}`;
  // A growing count is not announced again.
  const [initialLabel] = useState(label);
  useAnnouncement(initialLabel);
  // A shadow is invisible on a dark screen, where a lighter surface shows elevation.
  const backgroundColor = isDark ? colors.surfaceMuted : colors.surface;
  const borderColor = isDark ? colors.surfaceRaised : colors.border;

  return (
    <View style={[styles.banner, { backgroundColor, borderColor }]}>
      <ListRow
        leading={
          <IconTile
            {...(isBurst ? BURST_APPEARANCE : EVENT_APPEARANCE[event])}
            isRound
          />
        }
        title={title}
        subtitle={subtitle}
        aria-label={label}
        onPress={onPress}
        action={
          <IconButton
            icon="close"
            color="textMuted"
            size={20}
            label={t('notifications.banner.dismiss')}
            onPress={onDismiss}
          />
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    // Wider than the screen's content, so no part of a title shows at its corners.
    marginHorizontal: -spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: 18,
    boxShadow: shadows.floating,
  },
});
