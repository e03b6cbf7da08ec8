import type { EntryLink } from '@/domain/days/arrival';
import type { Day } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { describeLinkedDay } from '@/services/days/memory-wording';
import { linkedDaysStore } from '@/stores/day-memory-queries';

export interface LinkedDay {
  readonly day: Day;
  /** The Day's title with its age or count on the entry's date. */
  readonly headline: string;
}

/** Null when the entry has no link, or its Day is archived, trashed or missing. */
export function useLinkedDay({ dayId, date }: EntryLink): LinkedDay | null {
  const language = useLanguage();
  const today = useToday();
  const day = useAppStore(linkedDaysStore, ({ data }) => (dayId ? data?.get(dayId) : undefined));
  return day ? { day, headline: describeLinkedDay(language, day, date, today).headline } : null;
}
