import { useState } from 'react';

import { useQuery } from '@/hooks/use-query';
import { NEW_ENTRY_DRAFT_KEY, readDrafts } from '@/services/timeline/drafts';
import type { EditTarget } from '@/services/timeline/edit-session';
import { createBlankEntry, type NewEntryParams } from '@/services/timeline/entries';
import type { Query } from '@/stores/query';

import EditorPlaceholder from './editor-placeholder';
import EntryEditor from './entry-editor';

const TARGET_QUERY: Query<EditTarget, [NewEntryParams]> = {
  kinds: [],
  read: async (services, params) => ({
    entry: await createBlankEntry(services, params),
    draftKey: NEW_ENTRY_DRAFT_KEY,
    draft: (await readDrafts(services)).get(NEW_ENTRY_DRAFT_KEY),
  }),
};

export default function NewEntry({ timelineId, date }: NewEntryParams) {
  // A link that changes the parameters of an open editor must not reset its form.
  const [initialParams] = useState({ timelineId, date });
  const target = useQuery(TARGET_QUERY, initialParams);
  if (target.status !== 'ready') return <EditorPlaceholder result={target} />;
  return <EntryEditor target={target.data} />;
}
