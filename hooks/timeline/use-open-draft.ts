import { useNavigator } from '@/hooks/navigation/use-navigator';
import { isNewDraftKey } from '@/services/timeline/drafts';

/** Returns a function that opens the editor that restores the draft with the given key. */
export function useOpenDraft() {
  const navigator = useNavigator();
  return (draftKey: string) => {
    if (isNewDraftKey(draftKey)) navigator.navigate('NewEntry', { draftKey });
    else navigator.navigate('EditEntry', { id: draftKey });
  };
}
