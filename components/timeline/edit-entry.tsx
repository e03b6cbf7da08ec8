import { useState } from 'react';

import ItemGate from '@/components/ui/screen/item-gate';
import type { Entry } from '@/domain/records/kinds';
import { useQuery } from '@/hooks/use-query';
import { INITIAL_DRAFTS_QUERY } from '@/stores/timeline-queries';

import EditorPlaceholder from './editor-placeholder';
import EntryEditor from './entry-editor';

function StoredEntryEditor({ entry }: { readonly entry: Entry }) {
  const [isDraftDeleted, setDraftDeleted] = useState(false);
  const drafts = useQuery(INITIAL_DRAFTS_QUERY);
  if (drafts.status !== 'ready') return <EditorPlaceholder result={drafts} />;
  const draft = isDraftDeleted ? undefined : drafts.data.get(entry.id);
  return (
    <EntryEditor
      key={String(isDraftDeleted)}
      target={{ entry, draftKey: entry.id, draft }}
      onDraftDeleted={() => setDraftDeleted(true)}
    />
  );
}

export default function EditEntry({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="entry" id={id} editing>
      {(entry) => <StoredEntryEditor entry={entry} />}
    </ItemGate>
  );
}
