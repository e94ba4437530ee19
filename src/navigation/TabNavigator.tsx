import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { LogScreen } from '@/screens/log/LogScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { VialsScreen } from '@/screens/vials/VialsScreen';

import type { TabParams } from './routeParams';
import { TabBar } from './TabBar';
import { TabLayout } from './TabLayout';
import { useReminderNavigation } from './useReminderNavigation';
import { useTabPreloading } from './useTabPreloading';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  useReminderNavigation();
  const preloadedTabs = useTabPreloading();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={({ route, children }) => <TabLayout routeKey={route.key}>{children}</TabLayout>}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.includes(route.name),
      })}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Log" getComponent={() => LogScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Vials" getComponent={() => VialsScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}
