import { useState } from 'react';

import EmptyState from '@/components/ui/list/empty-state';
import PageList from '@/components/ui/list/page-list';
import { itemPath } from '@/domain/links';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import type { ItemSummary } from '@/services/items/summaries';

import ArchiveRow from './archive-row';
import KindFilter, { type KindFilterValue } from './kind-filter';

interface Props {
  readonly items: readonly ItemSummary[];
}

export default function ArchiveList({ items }: Props) {
  const { t } = useLanguage();
  const [selectedFilter, setSelectedFilter] = useState<KindFilterValue>('all');

  if (items.length === 0) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('archive.emptyTitle')}
        message={t('archive.emptyMessage')}
      />
    );
  }

  const presentKinds = ITEM_KINDS.filter((kind) => items.some((item) => item.kind === kind));
  const filter = presentKinds.find((kind) => kind === selectedFilter) ?? 'all';
  return (
    <PageList
      getKey={itemPath}
      items={filter === 'all' ? items : items.filter(({ kind }) => kind === filter)}
      // The key stops a recycled row from inheriting another item's swipe state.
      renderItem={({ item }) => <ArchiveRow key={item.id} item={item} />}
      header={
        presentKinds.length > 1 ? (
          <KindFilter kinds={presentKinds} value={filter} onChange={setSelectedFilter} />
        ) : undefined
      }
    />
  );
}
