import { todayStore } from '@/stores/today-store';

import { useAppStore } from './use-services';

export function useToday() {
  return useAppStore(todayStore, ({ today }) => today);
}

export function useZone() {
  return useAppStore(todayStore, ({ zone }) => zone);
}
