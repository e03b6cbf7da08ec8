import { use, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { makeMutable, type SharedValue } from 'react-native-reanimated';

import { SwipeControllerContext } from './swipe-area';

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

/** Slides left to reveal its actions, inside a `SwipeArea`. Its first swipe creates its `offset`. */
export default function Swipeable(props: Props) {
  const { actionsWidth, isSwiped, onSwipedChange, renderActions, style, children } = props;
  const controller = use(SwipeControllerContext);
  const [offset, setOffset] = useState<SharedValue<number>>();

  function onSwipeStart() {
    const swipeOffset = offset ?? makeMutable(0);
    setOffset(swipeOffset);
    onSwipedChange(true);
    return swipeOffset;
  }

  function reportTouch() {
    const onClosed = () => onSwipedChange(false);
    if (actionsWidth > 0) controller?.setTouchedRow({ actionsWidth, onSwipeStart, onClosed });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={reportTouch} style={[styles.row, style]}>
      {isSwiped && <View style={[styles.actions, { width: actionsWidth }]}>{renderActions()}</View>}
      <Animated.View style={offset && { transform: [{ translateX: offset }] }}>
        {children}
        {isSwiped && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={controller?.closeOpenRow}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { touchAction: 'pan-y' },
  actions: { position: 'absolute', top: 0, bottom: 0, right: 0, flexDirection: 'row' },
});
