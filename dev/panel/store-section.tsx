import type { Workbench } from '@/dev/workbench';

// TODO: not built yet.
export default function StoreSection(_: Workbench) {
  return null;
}
