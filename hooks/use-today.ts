import { createContext, use } from 'react';

import type { IsoDate } from '@/domain/calendar/iso-date';
import { todayStore } from '@/stores/today-store';

import { useAppStore } from './use-services';

export const TodayContext = createContext<IsoDate | null>(null);

export function useToday(): IsoDate {
  const today = use(TodayContext);
  if (!today) throw new Error('useToday requires an enclosing AppProvider.');
  return today;
}

export function useZone() {
  return useAppStore(todayStore, ({ zone }) => zone);
}
