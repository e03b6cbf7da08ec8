import { useNavigator } from '@/hooks/navigation/use-navigator';
import { NEW_ENTRY_DRAFT_KEY } from '@/services/timeline/drafts';

/** Returns a function that opens the editor that restores the draft with the given key. */
export function useOpenDraft() {
  const navigator = useNavigator();
  return (draftKey: string) => {
    if (draftKey === NEW_ENTRY_DRAFT_KEY) navigator.navigate('NewEntry');
    else navigator.navigate('EditEntry', { id: draftKey });
  };
}
