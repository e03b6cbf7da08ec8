import type { Dispatch, SetStateAction } from 'react';

import type { IsoDate } from '@/domain/calendar/iso-date';

export const CALENDAR_MODES = ['month', 'year'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];

export interface CalendarProps {
  readonly selectedDate: IsoDate;
  readonly onDateChange: Dispatch<SetStateAction<IsoDate>>;
  readonly onModeChange: (mode: CalendarMode) => void;
}
