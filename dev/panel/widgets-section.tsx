import type { Workbench } from '@/dev/workbench';

// TODO: not built yet.
export default function WidgetsSection(_: Workbench) {
  return null;
}
