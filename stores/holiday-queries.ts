import type { Holiday } from '@/domain/holidays/catalogue';
import { readAddedHolidays } from '@/services/holidays/add';

import type { Query } from './query';

export const ADDED_HOLIDAYS_QUERY: Query<Holiday[]> = {
  kinds: ['day'],
  read: ({ library }) => readAddedHolidays(library),
};
