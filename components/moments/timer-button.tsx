import Chip from '@/components/ui/form/chip';
import type { Moment } from '@/domain/records/kinds';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { extendTimer, restartTimer } from '@/services/moments/timers';

interface Props {
  readonly timer: Pick<Moment, 'id' | 'title'>;
  readonly action: 'extend' | 'restart';
}

export default function TimerButton({ timer: { id, title }, action }: Props) {
  const { t } = useLanguage();
  const runAction = useAction();
  const label = t(`moments.timer.${action}`);
  const updateTimer = action === 'restart' ? restartTimer : extendTimer;
  return (
    <Chip
      // A new instance, so that a double tap on Restart does not also add a minute.
      key={action}
      icon={action === 'restart' ? 'restart' : undefined}
      label={label}
      aria-label={t('moments.timer.actionLabel', { action: label, title })}
      onPress={() => runAction((services) => updateTimer(services, id), 'tap')}
    />
  );
}
