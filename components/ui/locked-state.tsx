import { useUnlock } from '@/hooks/lock/use-unlock';
import { useLanguage } from '@/hooks/use-language';

import Button from './button';
import EmptyState from './empty-state';

interface Props {
  readonly title: string;
  readonly message?: string;
}

/** Replaces content that Archive Lock hides, and offers to unlock it. */
export default function LockedState({ title, message }: Props) {
  const { t } = useLanguage();
  const unlock = useUnlock();
  return (
    <EmptyState icon="lock-outline" title={title} message={message ?? t('lock.lockedMessage')}>
      <Button pill icon="lock-open-variant-outline" label={t('lock.unlock')} onPress={unlock} />
    </EmptyState>
  );
}
