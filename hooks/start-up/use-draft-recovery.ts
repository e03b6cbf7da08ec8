// TODO: not built yet.
export function useDraftRecovery(): void {}
