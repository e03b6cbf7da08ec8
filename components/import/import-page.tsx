import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import { useImport } from '@/hooks/import/use-import';

import ContactsDeniedStep from './contacts-denied-step';
import DateOrderStep from './date-order-step';
import PreviewStep from './preview-step';
import ResultStep from './result-step';
import StartStep from './start-step';

interface Props {
  readonly startsWithContacts: boolean;
}

export default function ImportPage({ startsWithContacts }: Props) {
  const {
    state,
    progress,
    isUndoing,
    chooseFile,
    chooseContacts,
    applyOptions,
    importItems,
    undoResult,
  } = useImport(startsWithContacts);
  return (
    <>
      {state.step === 'start' && (
        <StartStep
          error={state.error}
          onChooseFile={chooseFile}
          onChooseContacts={chooseContacts}
        />
      )}
      {state.step === 'contactsDenied' && (
        <ContactsDeniedStep onRetry={chooseContacts} onChooseFile={chooseFile} />
      )}
      {state.step === 'parsed' && state.output.kind === 'question' && (
        <DateOrderStep
          question={state.output}
          onAnswer={(dateOrder) => applyOptions(state.file, { dateOrder })}
        />
      )}
      {state.step === 'parsed' && state.output.kind === 'preview' && (
        <PreviewStep
          // Other options give other item ids, so the selection starts again.
          key={JSON.stringify(state.options)}
          file={state.file}
          preview={state.output}
          options={state.options}
          onOptionsChange={(options) => applyOptions(state.file, options)}
          onChooseFile={chooseFile}
          onImport={(items) => importItems(state.file, items)}
        />
      )}
      {state.step === 'committed' && (
        <ResultStep
          result={state.result}
          isUndoing={isUndoing}
          onUndo={() => undoResult(state.result)}
          onChooseFile={chooseFile}
        />
      )}
      <ProgressDialog progress={progress} />
    </>
  );
}
