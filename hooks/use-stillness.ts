import { motionStore } from '@/stores/motion-store';

import { useAppStore } from './use-services';
import { useSetting } from './use-setting';

/** True under Battery Saver or the system's Reduce Motion: nothing moves by itself. */
export function useStillness(): boolean {
  const reduced = useAppStore(motionStore, (motion) => motion.reduced);
  return useSetting('batterySaver') || reduced;
}
