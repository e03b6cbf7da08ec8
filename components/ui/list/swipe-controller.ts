import { Gesture } from 'react-native-gesture-handler';
import { clamp, makeMutable, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
const MAX_VERTICAL_DISTANCE = 15;
/** A release is projected this far ahead at its velocity, so a short flick opens the row. */
const PROJECTION_SECONDS = 0.05;
const SPRING = { mass: 1, stiffness: 500, damping: 40, overshootClamping: true };

export interface SwipeTarget {
  readonly actionsWidth: number;
  /** Returns the row's horizontal offset, which is the same value on every call. */
  onSwipeStart(): SharedValue<number>;
  onClosed(): void;
}

interface Swipe {
  readonly offset: SharedValue<number>;
  readonly startOffset: number;
  readonly actionsWidth: number;
}

/** Swipes the rows of one list with one gesture, so that a resting row needs no worklet. */
export function createSwipeController(onOpenChange: (hasOpenRow: boolean) => void) {
  const activeSwipe = makeMutable<Swipe | null>(null);
  let touchedRow: SwipeTarget | undefined;
  let openRow: (SwipeTarget & Swipe) | undefined;

  function closeOpenRow(velocity = 0) {
    if (!openRow) return;
    const { offset, onClosed } = openRow;
    openRow = undefined;
    onOpenChange(false);
    activeSwipe.set(null);

    const reportClosed = () => {
      if (openRow?.offset !== offset) onClosed();
    };
    offset.set(
      withSpring(0, { ...SPRING, velocity }, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(reportClosed);
      }),
    );
  }

  function startSwipe() {
    const offset = touchedRow?.onSwipeStart();
    if (openRow?.offset !== offset) closeOpenRow();
    if (!touchedRow || !offset) return;
    const swipe = { offset, startOffset: offset.get(), actionsWidth: touchedRow.actionsWidth };
    openRow = { ...touchedRow, ...swipe };
    onOpenChange(true);
    activeSwipe.set(swipe);
  }

  function endSwipe(translation: number, velocity: number) {
    if (!openRow) return;
    const { offset, startOffset, actionsWidth } = openRow;
    const projectedOffset = startOffset + translation + velocity * PROJECTION_SECONDS;
    if (projectedOffset >= -actionsWidth / 2) return closeOpenRow(velocity);
    activeSwipe.set(null);
    offset.set(withSpring(-actionsWidth, { ...SPRING, velocity }));
  }

  function createGesture(hasOpenRow: boolean) {
    // A closed row ignores a rightward swipe, which is the back gesture from iOS 26.
    return Gesture.Pan()
      .activeOffsetX(
        hasOpenRow ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE,
      )
      .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
      .onStart(() => {
        'worklet';
        scheduleOnRN(startSwipe);
      })
      .onUpdate(({ translationX }) => {
        'worklet';
        const swipe = activeSwipe.get();
        swipe?.offset.set(clamp(swipe.startOffset + translationX, -swipe.actionsWidth, 0));
      })
      .onEnd(({ translationX, velocityX }) => {
        'worklet';
        scheduleOnRN(endSwipe, translationX, velocityX);
      });
  }

  return {
    createGesture,
    closeOpenRow: () => closeOpenRow(),
    setTouchedRow(row: SwipeTarget | undefined) {
      touchedRow = row;
    },
  };
}

export type SwipeController = ReturnType<typeof createSwipeController>;
