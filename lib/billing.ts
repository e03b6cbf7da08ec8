import type { Billing } from '@/services/ports/billing';

// TODO: not built yet.
export function createBilling(): Billing {
  return {};
}
