// TODO: not built yet.
export function useHousekeeping(): void {}
