import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import Section from '@/components/ui/list/section';
import Screen from '@/components/ui/screen/screen';
import TabHeader from '@/components/ui/screen/tab-header';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';

import GearBanner from './gear-banner';
import MoreControl from './more-control';
import SettingsGroups from './settings-groups';

export default function SettingsHome() {
  const { t } = useLanguage();
  const isMinimal = useSetting('minimalDisplay');
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  return (
    <Screen>
      <GearBanner scrollOffset={scrollOffset} />
      <Animated.ScrollView onScroll={trackScroll}>
        <TabHeader title={t('screens.settings')} />
        <View style={styles.groups}>
          <SettingsGroups tiers={isMinimal ? ['primary'] : ['primary', 'secondary']} />
          {isMinimal && (
            <Section>
              <MoreControl />
            </Section>
          )}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
});
