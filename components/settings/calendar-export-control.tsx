import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import Row from '@/components/ui/list/row';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { useTask } from '@/hooks/use-task';
import { exportCalendar } from '@/services/calendar-export';
import type { Core } from '@/services/core';

export default function CalendarExportControl() {
  const { t } = useLanguage();
  const askConfirmation = useConfirm();
  const runAction = useAction();
  const { progress, runTask } = useTask('calendarExport');

  async function confirmAndExport(core: Core) {
    const isConfirmed = await askConfirmation({
      title: t('importing.export.title'),
      message: t('importing.export.message'),
      confirmLabel: t('importing.export.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await runTask(t('importing.export.running'), (task) =>
      exportCalendar(core, task),
    );
    if (outcome.status === 'failed') throw outcome.error;
  }

  return (
    <>
      <Row
        icon="calendar-export"
        label={t('importing.export.title')}
        onPress={() => runAction(confirmAndExport)}
      />
      <ProgressDialog progress={progress} />
    </>
  );
}
