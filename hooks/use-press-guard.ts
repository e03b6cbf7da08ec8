import { useId } from 'react';

import { touchStore } from '@/stores/touch-store';

import { useServices } from './use-services';

/** Returns `acceptPress` of `touchStore` for the calling component. `Touch` applies it already. */
export function usePressGuard({ isRepeatable = true } = {}): () => boolean {
  const services = useServices();
  const controlId = useId();
  return () => touchStore(services).getState().acceptPress(controlId, isRepeatable);
}
