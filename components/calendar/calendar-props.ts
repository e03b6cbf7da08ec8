import type { IsoDate } from '@/domain/calendar/iso-date';

export const CALENDAR_MODES = ['month', 'year'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];

export interface CalendarProps {
  readonly selectedDate: IsoDate;
  readonly onDateChange: (date: IsoDate) => void;
  readonly onModeChange: (mode: CalendarMode) => void;
}
