import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/list/empty-state';
import type { ItemRef } from '@/domain/records/kinds';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useLanguage } from '@/hooks/use-language';

interface Props extends ItemRef {
  readonly isTrashed: boolean;
}

/** Explains that an item is in the Trash or does not exist. */
export default function UnavailableItem({ kind, id, isTrashed }: Props) {
  const { t } = useLanguage();
  const moveItem = useMoveItem();
  if (!isTrashed) {
    return (
      <EmptyState
        icon="file-question-outline"
        title={t('item.missingTitle')}
        message={t('item.missingMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="trash-can-outline"
      title={t('trash.itemTrashedTitle')}
      message={t('trash.itemTrashedMessage')}
    >
      <Button pill label={t('trash.restore')} onPress={() => moveItem({ kind, id }, 'restore')} />
    </EmptyState>
  );
}
