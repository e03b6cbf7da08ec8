// TODO: not built yet.
export type DeviceLock = object;
