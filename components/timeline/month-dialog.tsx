import { useState } from 'react';

import Button from '@/components/ui/button';
import OptionGrid from '@/components/ui/calendar/option-grid';
import YearGrid from '@/components/ui/calendar/year-grid';
import Dialog from '@/components/ui/dialog/dialog';
import Ruled from '@/components/ui/page/ruled';
import Loaded from '@/components/ui/screen/loaded';
import { dateParts, monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import { groupBy } from '@/domain/group-by';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import type { EntryFilter } from '@/services/timeline/entry-pages';
import { ENTRY_MONTHS_QUERY } from '@/stores/timeline-queries';

interface Props {
  readonly filter: EntryFilter;
  readonly currentDate: IsoDate;
  /** Receives the first day of the month. */
  readonly onSelect: (month: IsoDate) => void;
  readonly onDismiss: () => void;
}

/** Offers the years and months in which a timeline has entries. */
export default function MonthDialog({ filter, currentDate, onSelect, onDismiss }: Props) {
  const { t, format } = useLanguage();
  const entryMonths = useQuery(ENTRY_MONTHS_QUERY, filter);
  const [year, setYear] = useState(dateParts(currentDate).year);

  function renderOptions(months: readonly IsoDate[]) {
    const monthsByYear = groupBy(months, (month) => dateParts(month).year);
    return (
      <>
        <YearGrid year={year} years={[...monthsByYear.keys()]} onPick={setYear} />
        <Ruled padded>
          <OptionGrid
            label={t('picker.month')}
            columns={4}
            options={[...(monthsByYear.get(year) ?? [])].reverse()}
            selected={monthStart(currentDate)}
            labelOf={(month) => format.date(month, 'shortMonth')}
            onPick={onSelect}
          />
        </Ruled>
      </>
    );
  }

  return (
    <Dialog title={t('timeline.jumpToMonth')} onDismiss={onDismiss}>
      <Loaded from={entryMonths}>{renderOptions}</Loaded>
      <Button look="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
