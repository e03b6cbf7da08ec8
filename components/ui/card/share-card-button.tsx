import type { ItemRef } from '@/domain/records/kinds';

// TODO: not built yet.
export default function ShareCardButton(_: ItemRef) {
  return null;
}
