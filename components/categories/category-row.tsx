import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import DragHandle, { DRAG_HANDLE_INSET } from '@/components/ui/list/drag-handle';
import SwipeRow from '@/components/ui/list/swipe-row';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import type { Category } from '@/domain/records/kinds';
import { useCategory } from '@/hooks/days/use-categories';
import { useMoveActions, type Neighbours } from '@/hooks/days/use-move-actions';
import { useBulkAction } from '@/hooks/use-bulk-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { deleteCategory } from '@/services/days/categories';

interface Props extends Neighbours {
  readonly category: Category;
  readonly onEdit: () => void;
  readonly onMove: (targetId: string) => unknown;
}

export default function CategoryRow({ category, previousId, nextId, onEdit, onMove }: Props) {
  const { id, name } = category;
  const { t } = useLanguage();
  const { color } = useCategory(id);
  const isNarrowLayout = useIsNarrowLayout();
  const confirm = useConfirm();
  const runBulkAction = useBulkAction();
  const moveActions = useMoveActions({ previousId, nextId }, onMove);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('days.categories.deleteTitle', { name }),
      message: t('days.categories.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await runBulkAction((services, task) => deleteCategory(services, id, task), {
      title: t('common.deleting'),
      cue: 'remove',
    });
  }

  return (
    <SwipeRow
      label={name}
      title={name}
      actions={[
        { label: t('common.edit'), icon: 'pencil-outline', tone: 'accent', onPress: onEdit },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          tone: 'danger',
          onPress: confirmDeletion,
        },
      ]}
      moreActions={moveActions}
      onPress={onEdit}
      controls={
        <>
          <View style={isNarrowLayout ? styles.deleteButtonBelow : styles.deleteButton}>
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('days.categories.deleteNamed', { name })}
              onPress={confirmDeletion}
            />
          </View>
          <DragHandle />
        </>
      }
    >
      <Page spine={color} style={isNarrowLayout ? styles.narrowPage : styles.page}>
        {!isNarrowLayout && <Icon name="tag" color={color} />}
        <View style={styles.name}>
          <Text variant="heading">{name}</Text>
        </View>
      </Page>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingRight: 2 * SIZE.touch },
  narrowPage: { paddingRight: DRAG_HANDLE_INSET, paddingBottom: SIZE.touch },
  name: { flexShrink: 1 },
  deleteButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SIZE.touch,
    justifyContent: 'center',
  },
  deleteButtonBelow: { position: 'absolute', bottom: 0, left: SPACE.sm },
});
