// TODO: not built yet.
export type Speaker = object;
