import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme';
import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const { colors } = useTheme();
  const focusedRoute = state.routes[state.index];

  function selectTab({ key, name }: { key: string; name: string }): void {
    // Lists listen for `tabPress` to scroll to their top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Animated.View
      accessibilityRole={Platform.select({
        ios: 'tabbar',
        default: 'tablist',
      } as const)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
        focusedRoute && descriptors[focusedRoute.key]?.options.tabBarStyle,
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => selectTab(route)}
        />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});
