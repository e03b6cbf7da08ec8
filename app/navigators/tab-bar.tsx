import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/icon';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SIZE, SPACE } from '@/constants/tokens';
import type { TabRoutes } from '@/hooks/navigation/routes';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { playCue } from '@/services/feedback';
import type { TextKey } from '@/services/language/translate';

const TABS: Record<keyof TabRoutes, { title: TextKey; icon: IconName }> = {
  DaysTab: { title: 'screens.days', icon: KIND_ICONS.day },
  MomentsTab: { title: 'screens.moments', icon: KIND_ICONS.moment },
  TimelineTab: { title: 'screens.timeline', icon: KIND_ICONS.entry },
  GoalsTab: { title: 'screens.goals', icon: KIND_ICONS.goal },
  Settings: { title: 'screens.settings', icon: 'cog-outline' },
};

// React Native maps `tab` to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  readonly routeKey: string;
  readonly name: keyof TabRoutes;
  readonly isSelected: boolean;
}

function TabButton({ routeKey, name, isSelected, navigation }: TabButtonProps) {
  const services = useServices();
  const title = useLanguage().t(TABS[name].title);
  const tone = isSelected ? 'accent' : 'muted';

  function selectTab() {
    playCue(services, 'tap');
    // The selected tab's stack returns to its list on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <Touch
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isSelected}
      // The label keeps its size, and iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon name={TABS[name].icon} tone={tone} />
      <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1}>
        {title}
      </Text>
    </Touch>
  );
}

/** The library's own bar renders about 30 components on every navigation. */
export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
          backgroundColor: colors.page,
          borderColor: colors.rule,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name as keyof TabRoutes}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    height: SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
  },
});
