import { describeError } from '@/services/errors';
import { DatabaseDamageError } from '@/services/library/damage';

import { defineStore } from './define-store';

export interface Notice {
  /** The name of the item that `message` is about. */
  readonly subject?: string;
  readonly message: string;
  /** Forces the top position, for a `message` that refers to a control low on the screen. */
  readonly isAtTop?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface Notices {
  readonly notice: Notice | null;
  /** Tells two notices with the same words apart. */
  readonly shown: number;
  readonly hiddenNotice: Notice | null;
  show(notice: Notice): void;
  dismiss(notice: Notice): void;
  clearNotice(): void;
  /** Hides the current notice if it has an action, and returns a function that reveals it. */
  hideActionNotice(): (() => void) | undefined;
}

export const noticeStore = defineStore<Notices>(({ events, language }, set, get) => {
  const show = (notice: Notice) => set(({ shown }) => ({ notice, shown: shown + 1 }));
  events.on('problem', ({ title, error }) => {
    // The recovery screen explains the damage.
    if (error instanceof DatabaseDamageError) return;
    const { t } = language();
    show({ message: `${t(title)}\n${describeError(t, error)}` });
  });
  return {
    notice: null,
    shown: 0,
    hiddenNotice: null,
    show,
    dismiss: (notice) => get().notice === notice && set({ notice: null }),
    clearNotice: () => set({ notice: null }),
    hideActionNotice() {
      const { notice, hiddenNotice } = get();
      if (!notice?.action || notice === hiddenNotice) return undefined;
      set({ hiddenNotice: notice });
      return () => set({ hiddenNotice: null });
    },
  };
});
