import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { LogScreen } from '@/screens/log/LogScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { VialsScreen } from '@/screens/vials/VialsScreen';

import type { TabParams } from './routeParams';
import { TabBar } from './TabBar';
import { useReminderNavigation } from './useReminderNavigation';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  useReminderNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Log" getComponent={() => LogScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Vials" getComponent={() => VialsScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}
