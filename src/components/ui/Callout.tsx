import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

interface CalloutProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: ButtonAction;
}

export const Callout = ({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
}: CalloutProps): ReactElement => {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? message : undefined);
  const color = tone === 'info' ? 'primary' : tone;

  return (
    <View style={[styles.callout, { backgroundColor: colors[`${color}Soft`] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title ? (
          <Text variant="subhead" weight="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="subhead" color={color}>
          {message}
        </Text>
        {action && (
          <Button
            variant="surface"
            size="small"
            tone={color}
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.xs,
    marginBottom: -2,
  },
});
