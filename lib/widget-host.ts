import type { WidgetHost } from '@/services/ports/widget-host';

// TODO: not built yet.
export function createWidgetHost(): WidgetHost {
  return {};
}
