import type { ComponentProps } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

import Slot, { SlotContext } from './slot';

type Props = Pick<ComponentProps<typeof GestureDetector>, 'gesture' | 'children'>;

/** `GestureDetector` serializes its worklets on every render, so `children` bypass it. */
export default function ListGestureDetector({ gesture, children }: Props) {
  return (
    <SlotContext value={children}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Slot />
      </GestureDetector>
    </SlotContext>
  );
}
