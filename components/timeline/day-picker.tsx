import { useState } from 'react';

import RadioRow from '@/components/ui/form/radio-row';
import TextField from '@/components/ui/form/text-field';
import Row from '@/components/ui/list/row';
import Lines from '@/components/ui/page/lines';
import Loaded from '@/components/ui/screen/loaded';
import type { DaySummary } from '@/domain/days/list';
import { foldForSearch } from '@/domain/text';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { formatDayDate } from '@/services/days/wording';
import { LINKABLE_DAYS_QUERY } from '@/stores/day-memory-queries';

/** With more Days than this, the rest are found by their titles. */
const MAX_ROW_COUNT = 8;

interface Props {
  readonly selectedId: string | null;
  readonly onSelect: (dayId: string | null) => void;
}

function DayOptions({ days, selectedId, onSelect }: Props & { readonly days: DaySummary[] }) {
  const language = useLanguage();
  const { t } = language;
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const term = foldForSearch(searchText.trim());
  const matches = days
    .filter(({ title }) => term === '' || foldForSearch(title).includes(term))
    .sort((first, second) => Number(second.id === selectedId) - Number(first.id === selectedId));
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  return (
    <>
      {days.length > MAX_ROW_COUNT && (
        <TextField label={t('today.link.search')} value={searchText} onChange={setSearchText} />
      )}
      <Lines>
        {term === '' && (
          <RadioRow
            label={t('today.link.none')}
            isSelected={selectedId === null}
            onPress={() => onSelect(null)}
          />
        )}
        {matches.slice(0, MAX_ROW_COUNT).map((day) => (
          <RadioRow
            key={day.id}
            label={day.title}
            hint={formatDayDate(language, day, today)}
            isSelected={day.id === selectedId}
            onPress={() => onSelect(day.id)}
          />
        ))}
        {matches.length === 0 && <Row tone="muted" label={t('today.link.noMatch')} />}
        {hiddenCount > 0 && <Row tone="muted" label={t('today.link.more', { hiddenCount })} />}
      </Lines>
    </>
  );
}

export default function DayPicker(props: Props) {
  const result = useQuery(LINKABLE_DAYS_QUERY);
  return <Loaded from={result}>{(days) => <DayOptions {...props} days={days} />}</Loaded>;
}
