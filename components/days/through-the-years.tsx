import { useState } from 'react';

import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Ruled from '@/components/ui/page/ruled';
import Loaded from '@/components/ui/screen/loaded';
import { dateParts } from '@/domain/calendar/iso-date';
import type { Day } from '@/domain/records/kinds';
import { useCategory } from '@/hooks/days/use-categories';
import { useLanguage } from '@/hooks/use-language';
import { useLastLoaded } from '@/hooks/use-last-loaded';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import type { DayMemory } from '@/services/days/memories';
import { describeLinkedDay } from '@/services/days/memory-wording';
import { DAY_MEMORIES_QUERY } from '@/stores/day-memory-queries';

import MemoryRow from './memory-row';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_EXPANSION = 20;

/** The entries that are linked to `day` or dated on an occurrence. Renders nothing without any. */
export default function ThroughTheYears({ day }: { readonly day: Day }) {
  const language = useLanguage();
  const { t, format } = language;
  const today = useToday();
  const { color } = useCategory(day.categoryId);
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const result = useLastLoaded(useQuery(DAY_MEMORIES_QUERY, day.id, limit));
  if (result.status === 'loading' || result.data?.entries.length === 0) return null;

  function formatCaption({ date, isOnOccurrence }: DayMemory): string {
    const dateText = isOnOccurrence
      ? t('calendar.year', { year: dateParts(date).year })
      : format.date(date, 'medium');
    const { label } = describeLinkedDay(language, day, date, today);
    return label ? `${dateText} · ${label}` : dateText;
  }

  return (
    <Loaded from={result}>
      {({ entries, hasMore }) => (
        <Section title={t('today.throughTheYears')} spine={color}>
          {entries.map((entry) => (
            <Ruled key={entry.id}>
              <MemoryRow entry={entry} caption={formatCaption(entry)} captionColor={color} />
            </Ruled>
          ))}
          {hasMore && (
            <Row
              icon="chevron-down"
              tone="accent"
              label={t('today.showEarlier')}
              onPress={() => setLimit(limit + ROWS_PER_EXPANSION)}
            />
          )}
        </Section>
      )}
    </Loaded>
  );
}
