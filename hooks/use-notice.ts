import { noticeStore } from '@/stores/notice-store';

import { useAppStore } from './use-services';

/** Shows a line at the foot of the screen for a few seconds. */
export function useNotice() {
  return useAppStore(noticeStore, ({ show }) => show);
}
