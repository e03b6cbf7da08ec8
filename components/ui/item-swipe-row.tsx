import type { ComponentProps } from 'react';

import type { ItemRef } from '@/domain/records/kinds';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';

import SwipeRow, { type SwipeAction } from './swipe-row';

interface Props extends ItemRef, Omit<ComponentProps<typeof SwipeRow>, 'actions' | 'onPress'> {
  /** Shown before Archive and Delete. */
  readonly leadingActions?: readonly SwipeAction[];
}

/** A list row that opens its item on a tap and offers Archive and Delete on a swipe. */
export default function ItemSwipeRow({ kind, id, leadingActions = [], ...rowProps }: Props) {
  const { t } = useLanguage();
  const openItem = useOpenItem();
  const moveItem = useMoveItem();
  const actions: SwipeAction[] = [
    ...leadingActions,
    {
      label: t('item.archive'),
      icon: 'archive-outline',
      onPress: () => moveItem({ kind, id }, 'archive'),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => moveItem({ kind, id }, 'trash'),
    },
  ];
  return <SwipeRow {...rowProps} actions={actions} onPress={() => openItem({ kind, id })} />;
}
