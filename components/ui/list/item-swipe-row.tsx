import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@/constants/tokens';
import type { Move } from '@/domain/records/items';
import type { ItemRef } from '@/domain/records/kinds';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useSplitPane } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

import SwipeRow, { type SwipeAction } from './swipe-row';

interface Props extends ItemRef, Omit<ComponentProps<typeof SwipeRow>, 'actions' | 'onPress'> {
  /** Shown before Archive and Delete. */
  readonly leadingActions?: readonly SwipeAction[];
}

/** A list row that opens its item on a tap and offers Archive and Delete on a swipe. */
export default function ItemSwipeRow({ kind, id, leadingActions = [], ...rowProps }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const navigator = useNavigator();
  const openItem = useOpenItem();
  const moveItem = useMoveItem();
  const isSelected = useSplitPane()?.selectedId === id;

  function moveOutOfList(move: Move) {
    // In the split layout, the list's route is unfocused while a detail route is open beside it.
    if (isSelected && !navigator.isFocused()) navigator.goBack();
    void moveItem({ kind, id }, move);
  }

  const actions: SwipeAction[] = [
    ...leadingActions,
    {
      label: t('item.archive'),
      icon: 'archive-outline',
      onPress: () => moveOutOfList('archive'),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => moveOutOfList('trash'),
    },
  ];
  return (
    <SwipeRow
      {...rowProps}
      actions={actions}
      isSelected={isSelected}
      style={[rowProps.style, isSelected && [styles.selected, { outlineColor: colors.accent }]]}
      onPress={() => openItem({ kind, id })}
    />
  );
}

const styles = StyleSheet.create({
  selected: { borderRadius: RADIUS.page, outlineStyle: 'solid', outlineWidth: SIZE.headingRule },
});
