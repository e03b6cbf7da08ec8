import type { KeyValue } from '@/services/ports/key-value';
import type { WidgetHost } from '@/services/ports/widget-host';

/** Metro resolves this module to widget-host.ios.ts or widget-host.android.ts. */
export function createWidgetHost(keyValue: KeyValue): WidgetHost;
