import { defineStore } from './define-store';

interface FormState {
  readonly invalidSubmitCount: number;
  /** Makes the open screen or dialog scroll to its first `FieldError`. */
  reportInvalidSubmit(): void;
}

export const formStore = defineStore<FormState>((_services, set, get) => ({
  invalidSubmitCount: 0,
  reportInvalidSubmit: () => set({ invalidSubmitCount: get().invalidSubmitCount + 1 }),
}));
