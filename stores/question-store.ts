import { defineStore } from './define-store';

export interface Question {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}

interface Questions {
  readonly open: (Question & { answer(confirmed: boolean): void }) | null;
  ask(question: Question): Promise<boolean>;
  /** Answers the open question, if any, with false. */
  cancelQuestion(): void;
}

export const questionStore = defineStore<Questions>((_, set, get) => ({
  open: null,
  ask: (question) =>
    new Promise((resolve) => {
      get().cancelQuestion();
      const answer = (confirmed: boolean) => {
        set({ open: null });
        resolve(confirmed);
      };
      set({ open: { ...question, answer } });
    }),
  cancelQuestion: () => get().open?.answer(false),
}));
