import type { Billing } from '@/services/ports/billing';

import type { Basics } from './basics';

// TODO: not built yet.
export function createDevBilling(_: Basics): Billing {
  return {};
}
