import { ITEM_KINDS } from '@/domain/records/kinds';
import { readMonthItems, readYearsWithItems } from '@/services/month-items';

const QUERY_TRIGGERS = { kinds: [...ITEM_KINDS, 'checkIn'], events: ['time'] } as const;
export const MONTH_QUERY = { ...QUERY_TRIGGERS, read: readMonthItems };
export const YEARS_QUERY = { ...QUERY_TRIGGERS, read: readYearsWithItems };
