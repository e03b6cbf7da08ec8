// TODO: not built yet.
export type SyncStore = object;
