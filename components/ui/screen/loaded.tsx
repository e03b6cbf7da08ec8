import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/list/empty-state';
import { useLanguage } from '@/hooks/use-language';
import { describeError } from '@/services/errors';
import type { Loadable } from '@/stores/query';

import Loading from './loading';

interface Props<Data> {
  readonly from: Loadable<Data>;
  readonly failureTitle?: string;
  readonly children: (data: Data) => ReactNode;
}

/** Shows the loading and error states, so its children only ever see data. */
export default function Loaded<Data>({ from, failureTitle, children }: Props<Data>) {
  const { t } = useLanguage();
  if (from.status === 'ready') return children(from.data);
  if (from.status === 'loading') return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={failureTitle ?? t('errors.loadFailed')}
      message={`${describeError(t, from.error)}\n${t('errors.nothingLost')}`}
    >
      <Button pill label={t('common.retry')} onPress={from.retry} />
    </EmptyState>
  );
}
