import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import Icon from '@/components/ui/icon';
import { useStillness } from '@/hooks/use-stillness';

const GEAR_SIZE = 232;
const GEAR_OPACITY = 0.16;
const PARALLAX_RATIO = 0.5;
const DEGREES_PER_POINT = 0.25;

interface Props {
  readonly scrollOffset: SharedValue<number>;
}

/** The cropped gear behind the Settings title. With motion reduced, it scrolls without parallax. */
export default function GearBanner({ scrollOffset }: Props) {
  const isMotionReduced = useStillness();
  const scrollStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    return {
      transform: [
        { translateY: isMotionReduced ? -offset : -offset * PARALLAX_RATIO },
        { rotate: `${isMotionReduced ? 0 : offset * DEGREES_PER_POINT}deg` },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.gear, scrollStyle]}>
      <Icon name="cog" size={GEAR_SIZE} tone="accent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gear: {
    position: 'absolute',
    top: -GEAR_SIZE / 3,
    right: -GEAR_SIZE / 5,
    opacity: GEAR_OPACITY,
    pointerEvents: 'none',
  },
});
