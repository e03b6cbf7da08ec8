import { useContext, useState } from 'react';

import DisclosureRow from '@/components/ui/form/disclosure-row';
import Row from '@/components/ui/list/row';
import { UpdateRequiredContext } from '@/components/ui/screen/update-required-notice';
import { daysBetween } from '@/domain/calendar/iso-date';
import { canRestart, listEarlierRuns } from '@/domain/days/runs';
import type { Day } from '@/domain/records/kinds';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useToday } from '@/hooks/use-today';
import { restartDay, undoRestart } from '@/services/days/restart';

/** A count-up's longest and earlier runs, and the row that restarts it. */
export default function RestartRows({ day }: { readonly day: Day }) {
  const { t, format } = useLanguage();
  const today = useToday();
  const runAction = useAction();
  const showNotice = useNotice();
  const isUpdateRequired = useContext(UpdateRequiredContext);
  const [isExpanded, setExpanded] = useState(false);
  const runs = day.repeat === 'none' ? listEarlierRuns(day).reverse() : [];
  const longestRun = Math.max(daysBetween(day.date, today), ...runs.map(({ days }) => days));

  async function restartCount() {
    if (!(await runAction((services) => restartDay(services, day.id), 'tap'))) return;
    showNotice({
      message: t('days.runs.restarted', { title: day.title }),
      action: {
        label: t('common.undo'),
        onPress: () => runAction((services) => undoRestart(services, day.id)),
      },
    });
  }

  return (
    <>
      {runs.length > 0 && (
        <>
          <Row label={t('days.runs.longest')} value={t('count.days', { count: longestRun })} />
          <DisclosureRow
            label={t('days.runs.earlier')}
            value={format.number(runs.length)}
            isExpanded={isExpanded}
            onChange={setExpanded}
          />
        </>
      )}
      {isExpanded &&
        runs.map(({ start, end, days }) => (
          <Row
            key={start}
            tone="muted"
            label={`${format.date(start, 'medium')} – ${format.date(end, 'medium')}`}
            value={t('count.days', { count: days })}
          />
        ))}
      {day.state === 'active' && canRestart(day, today) && !isUpdateRequired && (
        <Row icon="restart" tone="accent" label={t('days.runs.restart')} onPress={restartCount} />
      )}
    </>
  );
}
