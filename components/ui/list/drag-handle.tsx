import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import { SIZE, SPACE } from '@/constants/tokens';

import { CellItemIdContext, useDragController } from './draggable-cell';

/** The right padding that keeps a row's content clear of the handle's icon. */
export const DRAG_HANDLE_INSET = SIZE.smallIcon + 2 * SPACE.xs;

/**
 * Starts a drag in a `DraggableList`, from the right edge of its row. It is hidden from screen
 * readers, so the row must offer move actions.
 */
export default function DragHandle() {
  const { startDrag, dropRow } = useDragController();
  const id = use(CellItemIdContext);
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => startDrag(id)}
      onResponderRelease={dropRow}
      style={styles.handle}
    >
      <Icon name="drag-vertical" size={SIZE.smallIcon} tone="muted" />
    </View>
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
    touchAction: 'none',
  },
});
