import { useState } from 'react';

import { useQuery } from '@/hooks/use-query';
import { useRetainedState } from '@/hooks/use-retained-state';
import type { NewEntryParams } from '@/services/timeline/entries';
import { TARGET_QUERY } from '@/stores/timeline-queries';

import EditorPlaceholder from './editor-placeholder';
import EntryEditor from './entry-editor';

export default function NewEntry({
  timelineId,
  date,
  dayId,
  draftKey: initialDraftKey,
}: NewEntryParams) {
  // A link that changes the parameters of an open editor must not reset its form.
  const [initialParams] = useState({ timelineId, date, dayId });
  const [draftKey, setDraftKey] = useRetainedState('draftKey', initialDraftKey);
  const target = useQuery(TARGET_QUERY, { ...initialParams, draftKey });
  if (target.status !== 'ready') return <EditorPlaceholder result={target} />;
  return (
    <EntryEditor
      target={target.data}
      onSelectDraft={setDraftKey}
      onDraftDeleted={() => setDraftKey(undefined)}
    />
  );
}
