import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SettingsScreen from '@/app/screens/settings-screen';
import Icon, { type IconName } from '@/components/ui/icon';
import { SIZE, TYPE } from '@/constants/tokens';
import type { TabRoutes } from '@/hooks/navigation/routes';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { playCue } from '@/services/feedback';

import { DaysStack, GoalsStack, MomentsStack, TimelineStack } from './tab-stacks';

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
  };
}

export default function Tabs() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const services = useServices();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => playCue(services, 'tap') }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPE.tiny,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: SIZE.tabBar + bottom },
      }}
    >
      <Tab.Screen
        name="DaysTab"
        component={DaysStack}
        options={tab(t('screens.days'), 'calendar-heart')}
      />
      <Tab.Screen
        name="MomentsTab"
        component={MomentsStack}
        options={tab(t('screens.moments'), 'timer-sand')}
      />
      <Tab.Screen
        name="TimelineTab"
        component={TimelineStack}
        options={tab(t('screens.timeline'), 'book-open-page-variant-outline')}
      />
      <Tab.Screen
        name="GoalsTab"
        component={GoalsStack}
        options={tab(t('screens.goals'), 'check-circle-outline')}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={tab(t('screens.settings'), 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
