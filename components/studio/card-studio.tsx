import type { ItemRef } from '@/domain/records/kinds';

// TODO: not built yet.
export default function CardStudio(_: ItemRef) {
  return null;
}
