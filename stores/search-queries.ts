import { ITEM_KINDS } from '@/domain/records/kinds';
import { searchItems } from '@/services/search';

export const SEARCH_QUERY = { kinds: [...ITEM_KINDS, 'checkIn' as const], read: searchItems };
