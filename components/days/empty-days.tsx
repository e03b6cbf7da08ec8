import { KIND_ICONS } from '@/components/ui/kind-icons';
import EmptyState from '@/components/ui/list/empty-state';
import ImportLink from '@/components/ui/list/import-link';
import { useLanguage } from '@/hooks/use-language';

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
    >
      <ImportLink />
    </EmptyState>
  );
}
