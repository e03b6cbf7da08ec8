import { questionStore } from '@/stores/question-store';

import { useAppStore } from './use-services';

/** Asks a yes-or-no question in a dialog. */
export function useConfirm() {
  return useAppStore(questionStore, ({ ask }) => ask);
}
