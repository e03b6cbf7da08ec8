// TODO: not built yet.
export function useIncomingFiles(): void {}
