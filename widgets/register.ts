import type { Handover } from '@/hooks/use-services';

// TODO: not built yet.
export function registerWidgets(_: Handover): void {}
