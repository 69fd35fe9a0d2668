import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { formatDate, formatTime, getDayOffset } from '../../utils/formatDate';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** When the data on screen was fetched, in epoch milliseconds; null if there is none. */
  savedAt: number | null;
  now: number;
}

export const OfflineBanner = ({
  savedAt,
  now,
}: OfflineBannerProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.warningSoft }]}
    >
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <View style={styles.text}>
        <Text variant="caption" weight="semibold" color="warning">
          {savedAt === null
            ? t('common.offlineBanner.nothingSaved')
            : t('common.offlineBanner.savedTime', {
                time: formatTime(savedAt),
              })}
        </Text>
        {savedAt !== null && getDayOffset(savedAt, now) !== 0 && (
          <Text variant="footnote" color="warning">
            {t('common.offlineBanner.savedDate', { date: formatDate(savedAt) })}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
