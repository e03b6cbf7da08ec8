import type { ReactNode } from 'react';

import { KIND_ICONS } from '@/components/ui/kind-icons';
import EmptyState from '@/components/ui/list/empty-state';
import { useLanguage } from '@/hooks/use-language';

import Starters from './starters';

interface Props {
  readonly isFiltered: boolean;
  readonly header?: ReactNode;
}

export default function EmptyDays({ isFiltered, header }: Props) {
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
      header={header}
      footer={<Starters />}
    />
  );
}
