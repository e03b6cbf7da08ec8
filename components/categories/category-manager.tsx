import CategoryDialog from '@/components/ui/dialog/category-dialog';
import AddButton from '@/components/ui/list/add-button';
import DraggableList from '@/components/ui/list/draggable-list';
import EmptyState from '@/components/ui/list/empty-state';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import type { Category } from '@/domain/records/kinds';
import { useCategories } from '@/hooks/days/use-categories';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';
import { reorderCategory } from '@/services/days/reorder';

import CategoryRow from './category-row';

export default function CategoryManager() {
  const { t } = useLanguage();
  const categories = useCategories();
  const runAction = useAction();
  const [dialog, setDialog] = useRetainedState<{ category?: Category } | null>('dialog', null);

  const moveCategory = (id: string, targetId: string) =>
    runAction((services) => reorderCategory(services, id, targetId), 'tap');

  return (
    <Screen>
      <TopBar title={t('days.categories.manage')} />
      <Loaded from={categories}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="tag-multiple-outline"
              title={t('days.categories.emptyTitle')}
              message={t('days.categories.emptyMessage')}
            />
          ) : (
            <DraggableList
              data={data}
              onMove={moveCategory}
              renderItem={({ item, index }) => (
                <CategoryRow
                  category={item}
                  previousId={data[index - 1]?.id}
                  nextId={data[index + 1]?.id}
                  onEdit={() => setDialog({ category: item })}
                  onMove={(targetId) => moveCategory(item.id, targetId)}
                />
              )}
            />
          )
        }
      </Loaded>
      <AddButton label={t('days.categories.add')} onPress={() => setDialog({})} />
      {dialog && <CategoryDialog {...dialog} onDismiss={() => setDialog(null)} />}
    </Screen>
  );
}
