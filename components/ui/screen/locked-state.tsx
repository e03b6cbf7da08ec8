import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/list/empty-state';
import { useUnlock } from '@/hooks/lock/use-unlock';
import { useLanguage } from '@/hooks/use-language';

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
