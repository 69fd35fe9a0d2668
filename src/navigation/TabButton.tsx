import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, useIsCompactLayout } from '../components/ui';
import { useTheme } from '../context/ThemeContext';
import { layout, spacing } from '../theme';
import type { TabParamList } from './routes';

const MAX_BADGE_COUNT = 99;

const ICONS = {
  MyCases: 'briefcase',
  TeamQueue: 'people',
  Dashboard: 'stats-chart',
  Notifications: 'notifications',
  Settings: 'settings',
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

export const TabButton = ({
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const title = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textMuted';
  const badgeKey =
    name === 'Settings' ? 'tabs.attentionBadge' : 'tabs.unreadBadge';

  return (
    <Touchable
      // iOS has no tab trait; VoiceOver reads a button in a tab bar as a tab.
      role={Platform.select({ ios: 'button', default: 'tab' } as const)}
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t(badgeKey, { title, count: badgeCount }) : title
      }
      // Five labels cannot grow to 200%; as with system tab bars, a long press enlarges one.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={[styles.button, !isCompact && styles.equalWidth]}
    >
      <View style={styles.icon}>
        <Icon
          name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
          size={25}
          color={color}
        />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <Text
              weight="bold"
              color="onPrimary"
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.label}
            >
              {badgeCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
  // In a compact layout, the longest label needs more than an equal share.
  equalWidth: { flexBasis: 0 },
  // An absolute child is measured within its parent, so this leaves room for the widest badge.
  icon: { width: 68, marginHorizontal: -20, alignItems: 'center' },
  label: { fontSize: 11, lineHeight: 14 },
  badge: {
    position: 'absolute',
    top: -4,
    start: 37,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.pillRadius,
  },
});
