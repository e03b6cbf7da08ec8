// TODO: not built yet.
export function useReminderTaps(): void {}
