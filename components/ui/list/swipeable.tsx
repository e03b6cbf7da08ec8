import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_THRESHOLD = 10;
/** A release is projected this far ahead at its velocity, so a short flick opens the row. */
const PROJECTION_SECONDS = 0.05;
const SPRING = { mass: 1, stiffness: 500, damping: 40, overshootClamping: true };

let openRow: { readonly key: unknown; close(): void } | undefined;

/** A recycling list calls this on scroll, or the open row would be reused for another item. */
export function closeOpenSwipeRow(): void {
  openRow?.close();
  openRow = undefined;
}

function setOpenRow(row: NonNullable<typeof openRow>) {
  if (openRow?.key !== row.key) closeOpenSwipeRow();
  openRow = row;
}

interface Props {
  /** 0 disables the swipe. */
  readonly actionsWidth: number;
  /** True from the start of a swipe until the row has closed again. */
  readonly isSwiped: boolean;
  readonly onSwipedChange: (isSwiped: boolean) => void;
  readonly renderActions: () => ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/**
 * Slides left to reveal its actions. At rest it mounts one gesture and one animated view, where
 * ReanimatedSwipeable mounts two and six for every row of a list.
 */
export default function Swipeable(props: Props) {
  const { actionsWidth, isSwiped, onSwipedChange, renderActions, style, children } = props;
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const markClosed = () => onSwipedChange(false);

  const slideTo = (targetOffset: number, velocity: number) => {
    'worklet';
    offset.set(
      withSpring(targetOffset, { ...SPRING, velocity }, (isFinished) => {
        'worklet';
        if (isFinished && targetOffset === 0) scheduleOnRN(markClosed);
      }),
    );
  };

  const markSwiped = () => {
    setOpenRow({ key: offset, close: () => slideTo(0, 0) });
    onSwipedChange(true);
  };

  const panGesture = Gesture.Pan()
    .enabled(actionsWidth > 0)
    // A closed row ignores a rightward swipe, which is the back gesture from iOS 26.
    .activeOffsetX(isSwiped ? [-DRAG_THRESHOLD, DRAG_THRESHOLD] : -DRAG_THRESHOLD)
    .onStart(() => {
      'worklet';
      scheduleOnRN(markSwiped);
    })
    .onChange(({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -actionsWidth, 0));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const isOpening = offset.get() + velocityX * PROJECTION_SECONDS < -actionsWidth / 2;
      // Again, because a scroll during the swipe clears `openRow`.
      if (isOpening) scheduleOnRN(markSwiped);
      slideTo(isOpening ? -actionsWidth : 0, velocityX);
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={style}>
        {isSwiped && (
          <View style={[styles.actions, { width: actionsWidth }]}>{renderActions()}</View>
        )}
        <Animated.View style={slideStyle}>
          {children}
          {isSwiped && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => slideTo(0, 0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, bottom: 0, right: 0, flexDirection: 'row' },
});
