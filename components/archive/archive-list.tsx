import EmptyState from '@/components/ui/list/empty-state';
import PageList from '@/components/ui/list/page-list';
import { itemPath } from '@/domain/links';
import { useLanguage } from '@/hooks/use-language';
import type { ArchiveContents, ArchiveFilter } from '@/services/items/archive';

import ArchiveRow from './archive-row';
import KindFilter from './kind-filter';

interface Props extends ArchiveContents {
  readonly onFilterChange: (filter: ArchiveFilter) => void;
  readonly onEndReached: () => void;
}

export default function ArchiveList({ items, kinds, filter, onFilterChange, onEndReached }: Props) {
  const { t } = useLanguage();

  if (items.length === 0) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('archive.emptyTitle')}
        message={t('archive.emptyMessage')}
      />
    );
  }

  return (
    <PageList
      getKey={itemPath}
      items={items}
      onEndReached={onEndReached}
      // The key stops a recycled row from inheriting another item's swipe state.
      renderItem={({ item }) => <ArchiveRow key={item.id} item={item} />}
      header={
        kinds.length > 1 ? (
          <KindFilter kinds={kinds} value={filter} onChange={onFilterChange} />
        ) : undefined
      }
    />
  );
}
