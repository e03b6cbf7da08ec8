import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import SettingsScreen from '@/app/screens/settings-screen';
import type { TabRoutes } from '@/hooks/navigation/routes';

import TabBar from './tab-bar';
import { DaysStack, GoalsStack, MomentsStack, TimelineStack } from './tab-stacks';

const Tab = createBottomTabNavigator<TabRoutes>();

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="DaysTab" component={DaysStack} />
      <Tab.Screen name="MomentsTab" component={MomentsStack} />
      <Tab.Screen name="TimelineTab" component={TimelineStack} />
      <Tab.Screen name="GoalsTab" component={GoalsStack} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
