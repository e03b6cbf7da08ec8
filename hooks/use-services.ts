import { createContext, use, type ComponentType } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { TimePickerProps } from '@/services/ports/time-picker';
import type { StoreOf } from '@/stores/define-store';

/** What an entry hands to the app. */
export interface Handover {
  readonly services: Services;
  readonly TimePicker: ComponentType<TimePickerProps>;
}

export const HandoverContext = createContext<Handover | null>(null);

export function useHandover(): Handover {
  const handover = use(HandoverContext);
  if (!handover) throw new Error('useHandover requires an enclosing AppProvider.');
  return handover;
}

export function useServices(): Services {
  return useHandover().services;
}

export function useAppStore<State, Slice = State>(
  storeOf: StoreOf<State>,
  select: (state: State) => Slice,
): Slice {
  return useStore(storeOf(useServices()), select);
}
