import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColumnWidth } from '@/hooks/navigation/use-split-pane';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 80;
/** A release is projected this far ahead at its velocity, so a short flick turns the page. */
const PROJECTION_SECONDS = 0.1;
/** The share of a drag that the page follows when there is no entry in that direction. */
const END_RESISTANCE = 0.2;
const TIMING = { duration: 140 };

interface Props {
  readonly newerId: string | undefined;
  readonly olderId: string | undefined;
  readonly onSelect: (id: string) => void;
  readonly children: ReactNode;
}

/** Slides left for the older entry, and right for the newer one. */
export default function PageSwipe({ newerId, olderId, onSelect, children }: Props) {
  const width = useColumnWidth();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => {
      'worklet';
      const targetId = translationX < 0 ? olderId : newerId;
      offset.set(targetId ? translationX : translationX * END_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const direction = Math.sign(translationX);
      const distance = direction * (translationX + velocityX * PROJECTION_SECONDS);
      const targetId = direction < 0 ? olderId : newerId;
      if (!isCompleted || !targetId || distance < COMMIT_DISTANCE) {
        offset.set(withTiming(0, TIMING));
        return;
      }
      offset.set(
        withTiming(direction * width, TIMING, (isFinished) => {
          'worklet';
          if (isFinished) scheduleOnRN(onSelect, targetId);
        }),
      );
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y" userSelect="auto">
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
