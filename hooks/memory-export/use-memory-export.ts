import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedState } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import { pickDirectory } from '@/services/documents';
import { describeError } from '@/services/errors';
import { playCue } from '@/services/feedback';
import { exportYearBook } from '@/services/memory-export/book';
import type { ExportDestination, MemoryExportResult } from '@/services/memory-export/deliver';
import type { TimelineYear } from '@/services/memory-export/entries';
import { exportMarkdownArchive } from '@/services/memory-export/markdown-archive';
import type { Task } from '@/services/task';

export type ExportMethod = 'save' | 'share';

type Exporter = (destination: ExportDestination, task: Task) => Promise<MemoryExportResult>;

/** The state and commands of the screen that exports the year book and the Markdown archive. */
export function useMemoryExport() {
  const services = useServices();
  const { t } = useLanguage();
  const runAction = useAction();
  const showNotice = useNotice();
  const { progress, runTask } = useTask('memoryExport');
  const [message, setMessage] = useRetainedState<{ title: string; body: string } | null>(
    'exportMessage',
    null,
  );

  async function runExport(title: string, method: ExportMethod, exporter: Exporter) {
    const destination = method === 'save' ? await pickDirectory(services) : 'shareSheet';
    if (!destination) return;
    const result = await runTask(title, (task) => exporter(destination, task));
    if (result.status === 'failed') {
      playCue(services, 'error');
      setMessage({ title: t('exporting.failed'), body: describeError(t, result.error) });
    }
    if (result.status !== 'completed') return;
    if (method === 'save') {
      playCue(services, 'save');
      showNotice({ message: t('exporting.saved') });
    }
    const count = result.value.missingPhotoCount;
    if (count > 0) {
      setMessage({
        title: t('exporting.missingPhotos', { count }),
        body: t('exporting.missingPhotosAdvice'),
      });
    }
  }

  function startExport(title: string, method: ExportMethod, exporter: Exporter) {
    playCue(services, 'tap');
    void runAction(() => runExport(title, method, exporter));
  }

  return {
    progress,
    message,
    dismissMessage: () => setMessage(null),
    startBookExport: (selection: TimelineYear, method: ExportMethod) =>
      startExport(t('exporting.book.running'), method, (destination, task) =>
        exportYearBook(services, selection, destination, task),
      ),
    startMarkdownExport: (method: ExportMethod) =>
      startExport(t('exporting.markdown.running'), method, (destination, task) =>
        exportMarkdownArchive(services, destination, task),
      ),
  };
}
