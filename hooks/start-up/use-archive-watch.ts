// TODO: not built yet.
export function useArchiveWatch(): void {}
