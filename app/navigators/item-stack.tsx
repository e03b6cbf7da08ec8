import type { ReactNode } from 'react';

import type { ItemKind } from '@/domain/records/kinds';
import { useIsWideWindow } from '@/hooks/navigation/use-split-pane';

import SplitLayout from './split-layout';
import { Stack, useStackOptions } from './stack';

interface Props {
  readonly kind: ItemKind;
  /** `Stack.Screen` elements. */
  readonly children: ReactNode;
}

/** A tab's navigator. Its state is the same in both layouts, so a resize keeps the open item. */
export default function ItemStack({ kind, children }: Props) {
  const isWideWindow = useIsWideWindow();
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      layout={({ state, descriptors, children: stackView }) =>
        isWideWindow ? (
          <SplitLayout kind={kind} state={state} descriptors={descriptors} />
        ) : (
          <>{stackView}</>
        )
      }
    >
      {children}
    </Stack.Navigator>
  );
}
