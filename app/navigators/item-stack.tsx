import type { ComponentProps, ReactNode } from 'react';

import type { ItemKind } from '@/domain/records/kinds';
import { useIsWideWindow } from '@/hooks/navigation/use-split-pane';

import SplitLayout from './split-layout';
import { Stack, useStackOptions } from './stack';

// The types of `layout` omit the stack's own methods, such as `push`, from each descriptor.
type StackDescriptors = ComponentProps<typeof SplitLayout>['descriptors'];

interface Props {
  readonly kind: ItemKind;
  /** `Stack.Screen` elements. */
  readonly children: ReactNode;
}

/** A tab's navigator. Its state is the same in every window, so a resize keeps the open item. */
export default function ItemStack({ kind, children }: Props) {
  const stackOptions = useStackOptions();
  const isWideWindow = useIsWideWindow();
  return (
    <Stack.Navigator
      // The screens of a list pane are transparent, so a transition would overlap their content.
      screenOptions={isWideWindow ? { ...stackOptions, animation: 'none' } : stackOptions}
      layout={({ state, descriptors, navigation }) => (
        <SplitLayout
          kind={kind}
          state={state}
          descriptors={descriptors as StackDescriptors}
          navigation={navigation}
        />
      )}
    >
      {children}
    </Stack.Navigator>
  );
}
