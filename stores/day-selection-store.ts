import { defineStore } from './define-store';

interface DaySelectionState {
  /** Null outside selection mode. */
  readonly selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode if necessary. */
  setSelection(ids: readonly string[]): void;
  toggleDay(id: string): void;
  endSelection(): void;
}

export const daySelectionStore = defineStore<DaySelectionState>((_services, set, get) => ({
  selectedIds: null,
  setSelection: (ids) => set({ selectedIds: new Set(ids) }),
  toggleDay(id) {
    const selectedIds = new Set(get().selectedIds);
    if (selectedIds.has(id)) selectedIds.delete(id);
    else selectedIds.add(id);
    set({ selectedIds });
  },
  endSelection: () => set({ selectedIds: null }),
}));
