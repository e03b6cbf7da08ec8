import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import Icon from '@/components/ui/icon';
import { SIZE, SPACE } from '@/constants/tokens';

/** The right padding that keeps a row's content clear of the handle's icon. */
export const DRAG_HANDLE_INSET = SIZE.smallIcon + 2 * SPACE.xs;

/**
 * Starts a drag in a `DraggableList`, from the right edge of its row. It is hidden from screen
 * readers, so the row must offer move actions.
 */
export default function DragHandle() {
  const startDrag = useReorderableDrag();
  const isPressed = useSharedValue(false);

  // A busy JavaScript thread can run this after the touch has ended. The list would then stay in
  // its dragging state, and the next scroll would move the row.
  const startDragIfPressed = () => {
    if (isPressed.get()) startDrag();
  };

  // A tap activates only on release, so the list's pan gesture keeps receiving the touch.
  const touchGesture = Gesture.Tap()
    .onBegin(() => {
      'worklet';
      isPressed.set(true);
      scheduleOnRN(startDragIfPressed);
    })
    .onFinalize(() => {
      'worklet';
      isPressed.set(false);
    });

  return (
    <GestureDetector gesture={touchGesture}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="drag-vertical" size={SIZE.smallIcon} tone="muted" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '50%',
    right: 0,
    width: SIZE.touch,
    height: SIZE.touch,
    marginTop: -SIZE.touch / 2,
    paddingRight: SPACE.xs,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
