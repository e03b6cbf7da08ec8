// TODO: not built yet.
export type Notifier = object;
