import { KIND_ICONS } from '@/components/ui/kind-icons';
import EmptyState from '@/components/ui/list/empty-state';
import { useLanguage } from '@/hooks/use-language';

import Starters from './starters';

export default function EmptyDays({ isFiltered }: { readonly isFiltered: boolean }) {
  const { t } = useLanguage();
  if (isFiltered) {
    return (
      <EmptyState
        icon="tag-outline"
        title={t('days.empty.filteredTitle')}
        message={t('days.empty.filteredMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={KIND_ICONS.day}
      title={t('days.empty.title')}
      message={t('days.empty.message')}
      footer={<Starters />}
    />
  );
}
