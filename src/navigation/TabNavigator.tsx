import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAppSelector, useProfile } from '../hooks/storeHooks';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { MyCasesScreen } from '../screens/cases/MyCasesScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DashboardScreen } from '../screens/team/DashboardScreen';
import { TeamQueueScreen } from '../screens/team/TeamQueueScreen';
import { selectOutboxItems } from '../store/selectors';
import { needsAttention } from '../sync/outbox/itemRules';
import { canViewDashboard, canViewTeam } from '../utils/roles';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export const TabNavigator = (): ReactElement => {
  const { role } = useProfile();
  const unreadCount = useUnreadCount();
  const attentionCount = useAppSelector(
    state => selectOutboxItems(state).filter(needsAttention).length,
  );

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="MyCases" component={MyCasesScreen} />
      {canViewTeam(role) && (
        <Tab.Screen name="TeamQueue" component={TeamQueueScreen} />
      )}
      {canViewDashboard(role) && (
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
      )}
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarBadge: attentionCount }}
      />
    </Tab.Navigator>
  );
};
