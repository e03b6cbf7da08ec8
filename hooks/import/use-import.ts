import { useEffect, useEffectEvent } from 'react';

import type { DateOrderQuestion, ParseOptions } from '@/domain/import/types';
import { useAction } from '@/hooks/use-action';
import { useBulkAction } from '@/hooks/use-bulk-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedRef, useRetainedState } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import { closeDocument, openDocument, pickDocument } from '@/services/documents';
import { playCue } from '@/services/feedback';
import { commitImport, type ImportResult } from '@/services/import/commit';
import type { PreviewItem } from '@/services/import/duplicates';
import { buildPreview, type ImportPreview } from '@/services/import/preview';
import { readContacts, requestContactsAccess } from '@/services/import/read-contacts';
import { readImportFile, type ImportFile } from '@/services/import/read-file';
import { PartialImportError } from '@/services/import/rollback';
import { undoImport } from '@/services/import/undo';
import type { ByteSource } from '@/services/ports/files';
import type { Task } from '@/services/task';

type ImportState =
  | { readonly step: 'start'; readonly error?: unknown }
  | { readonly step: 'contactsDenied' }
  | {
      readonly step: 'parsed';
      readonly file: ImportFile;
      readonly options: ParseOptions;
      readonly output: ImportPreview | DateOrderQuestion;
    }
  | { readonly step: 'committed'; readonly result: ImportResult };

export function useImport(startsWithContacts: boolean) {
  const services = useServices();
  const { t } = useLanguage();
  const runAction = useAction();
  const runBulkAction = useBulkAction();
  const showNotice = useNotice();
  const { progress, runTask } = useTask('import');
  const [state, setState] = useRetainedState<ImportState>('importState', { step: 'start' });
  const [wasLinkHandled, setWasLinkHandled] = useRetainedState('importLinkHandled', false);
  const [isUndoing, setIsUndoing] = useRetainedState('importUndoing', false);
  const sourceRef = useRetainedRef<ByteSource>('importSource', (source) =>
    closeDocument(services, source),
  );

  function replaceSource(source: ByteSource | null) {
    if (sourceRef.current) closeDocument(services, sourceRef.current);
    sourceRef.current = source;
  }

  async function loadPreview(readFile: (task: Task) => Promise<ImportFile>, options: ParseOptions) {
    const outcome = await runTask(t('importing.reading'), async (task) => {
      const file = await readFile(task.createSubtask(0, 0.4));
      const output = await buildPreview(services, file, options, task.createSubtask(0.4, 1));
      await task.reportProgress(1);
      setState({ step: 'parsed', file, options, output });
    });
    if (outcome.status === 'failed') {
      playCue(services, 'error');
      setState({ step: 'start', error: outcome.error });
    }
  }

  async function pickAndPreview() {
    const document = await pickDocument(services);
    if (!document) return;
    setState({ step: 'start' });
    await loadPreview(async (task) => {
      const source = await openDocument(services, document, task);
      replaceSource(source);
      return readImportFile(document.name, source, task);
    }, {});
  }

  async function previewContacts() {
    const access = await requestContactsAccess(services);
    setState({ step: access === 'denied' ? 'contactsDenied' : 'start' });
    if (access === 'denied') return;
    replaceSource(null);
    await loadPreview((task) => readContacts(services, access, task), {});
  }

  const handleContactsLink = useEffectEvent(() => {
    if (wasLinkHandled) return;
    setWasLinkHandled(true);
    void runAction(previewContacts);
  });
  useEffect(() => {
    if (startsWithContacts) handleContactsLink();
  }, [startsWithContacts]);

  async function importItems(file: ImportFile, items: readonly PreviewItem[]) {
    const outcome = await runTask(t('importing.importing'), (task) =>
      commitImport(services, file, items, task),
    );
    if (outcome.status === 'completed') {
      playCue(services, 'save');
      replaceSource(null);
      setState({ step: 'committed', result: outcome.value });
    } else if (outcome.status === 'failed') {
      playCue(services, 'error');
      const { error } = outcome;
      const isPartial = error instanceof PartialImportError;
      // The preview no longer describes the library.
      if (isPartial) setState({ step: 'start' });
      const title = isPartial ? 'importing.partlyImported' : 'importing.importFailed';
      services.events.emit('problem', { title, error });
    }
  }

  async function undoAndReset(result: ImportResult, task: Task) {
    if (!(await undoImport(services, result, task))) return;
    playCue(services, 'undo');
    showNotice({ message: t('importing.undone') });
    setState({ step: 'start' });
  }

  async function undoResult(result: ImportResult) {
    // It can wait for a pull before its first progress, and so before the dialog covers the screen.
    setIsUndoing(true);
    await runBulkAction((_, task) => undoAndReset(result, task), {
      title: t('common.undoing'),
      isCancellable: false,
    });
    setIsUndoing(false);
  }

  return {
    state,
    progress,
    isUndoing,
    importItems,
    undoResult,
    chooseFile: () => runAction(pickAndPreview),
    chooseContacts: () => runAction(previewContacts),
    applyOptions: (file: ImportFile, options: ParseOptions) =>
      loadPreview(async () => file, options),
  };
}
