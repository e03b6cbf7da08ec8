import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import { SPACE } from '@/constants/tokens';
import { useStillness } from '@/hooks/use-stillness';

// There is no fade or delay: the content is readable and pressable in its first frame.
const ENTRANCE: CSSStyle<ViewStyle> = {
  animationName: {
    from: { transform: [{ translateY: SPACE.md }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: '240ms',
  animationTimingFunction: 'ease-out',
};

/** Slides its children up on mount, except under Battery Saver or Reduce Motion. */
export default function EntranceView({ style, ...viewProps }: ViewProps) {
  const isMotionReduced = useStillness();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && ENTRANCE]} />;
}
