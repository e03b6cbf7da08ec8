import type { WidgetHost } from '@/services/ports/widget-host';

import type { Basics } from './basics';

// TODO: not built yet.
export function createDevWidgetHost(_: Basics): WidgetHost {
  return {};
}
