import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { usePermission } from '../../hooks/usePermission';
import { layout, radius, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** The whole hint is the touch target, since an inline link is too small for a thumb. */
export const PermissionHint = (): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { services, reportError } = useRuntime();
  const { status, requestPermission } = usePermission('push');
  const isDenied = status === 'denied';

  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Touchable
      onPress={() =>
        isDenied
          ? services.system.openAppSettings().catch(reportError)
          : requestPermission()
      }
      style={[styles.hint, { backgroundColor: colors.primarySoft }]}
    >
      <Icon name="notifications-off-outline" color="primary" />
      <Text variant="subhead" color="primary" style={styles.message}>
        {t('notifications.hint.message')}{' '}
        <Text
          variant="subhead"
          color="primary"
          weight="semibold"
          style={styles.link}
        >
          {t(
            isDenied
              ? 'notifications.hint.openSettings'
              : 'notifications.hint.turnOn',
          )}
        </Text>
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    gap: layout.cardGap,
    marginBottom: layout.cardGap,
    paddingHorizontal: spacing.md,
    paddingVertical: layout.cardGap,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
