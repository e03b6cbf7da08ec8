// TODO: not built yet.
export type WidgetHost = object;
