import type { Workbench } from '@/dev/workbench';

// TODO: not built yet.
export default function CloudSection(_: Workbench) {
  return null;
}
