import Section from '@/components/ui/list/section';
import { SIZE } from '@/constants/tokens';
import { HOLIDAYS_BY_GROUP, type Holiday, type HolidayGroup } from '@/domain/holidays/catalogue';
import { listUpcomingHolidays } from '@/domain/holidays/schedule';
import { useDeferredRows } from '@/hooks/use-deferred-rows';
import { useToday } from '@/hooks/use-today';

import HolidayRow from './holiday-row';

/** The status bar, the top bar and the groups' chips are above the rows. */
const MIN_ROWS_TOP = 3 * SIZE.touch;

interface Props {
  readonly group: HolidayGroup;
  readonly added: readonly Holiday[];
  readonly selection: readonly Holiday[];
  readonly onToggle: (holiday: Holiday) => void;
}

export default function HolidayList({ group, added, selection, onToggle }: Props) {
  const today = useToday();
  const rows = useDeferredRows(listUpcomingHolidays(HOLIDAYS_BY_GROUP[group], today), MIN_ROWS_TOP);
  return (
    <Section>
      {rows.map(({ holiday, count }) => (
        <HolidayRow
          key={holiday}
          holiday={holiday}
          count={count}
          isAdded={added.includes(holiday)}
          isSelected={selection.includes(holiday)}
          onToggle={onToggle}
        />
      ))}
    </Section>
  );
}
