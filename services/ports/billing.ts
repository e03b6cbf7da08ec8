// TODO: not built yet.
export type Billing = object;
