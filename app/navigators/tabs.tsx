import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SettingsScreen from '@/app/screens/settings-screen';
import Icon, { type IconName } from '@/components/ui/icon';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import { SIZE, TYPE } from '@/constants/tokens';
import type { TabRoutes } from '@/hooks/navigation/routes';
import { useLanguage } from '@/hooks/use-language';
import { usePressGuard } from '@/hooks/use-press-guard';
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
  const acceptPress = usePressGuard();
  return (
    <Tab.Navigator
      screenListeners={{
        tabPress: (event) => (acceptPress() ? playCue(services, 'tap') : event.preventDefault()),
      }}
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
        options={tab(t('screens.days'), KIND_ICONS.day)}
      />
      <Tab.Screen
        name="MomentsTab"
        component={MomentsStack}
        options={tab(t('screens.moments'), KIND_ICONS.moment)}
      />
      <Tab.Screen
        name="TimelineTab"
        component={TimelineStack}
        options={tab(t('screens.timeline'), KIND_ICONS.entry)}
      />
      <Tab.Screen
        name="GoalsTab"
        component={GoalsStack}
        options={tab(t('screens.goals'), KIND_ICONS.goal)}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={tab(t('screens.settings'), 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
