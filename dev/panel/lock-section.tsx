import type { Workbench } from '@/dev/workbench';

// TODO: not built yet.
export default function LockSection(_: Workbench) {
  return null;
}
