import { useState } from 'react';

import YearGrid from '@/components/ui/calendar/year-grid';
import SwitchRow from '@/components/ui/form/switch-row';
import { dateParts } from '@/domain/calendar/iso-date';
import { buildYearFields } from '@/domain/days/edit-date';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

import type { ScheduleField } from './day-form';

/** Turning the switch on asks for the year, because a yearless date holds only a placeholder. */
export default function YearField({ schedule, updateSchedule }: ScheduleField) {
  const { t } = useLanguage();
  const today = useToday();
  const [isYearRequested, setYearRequested] = useState(false);
  const isPicking = isYearRequested && !schedule.yearKnown && schedule.date !== '';

  function toggleYearKnown(isOn: boolean) {
    setYearRequested(isOn);
    if (!isOn) updateSchedule({ yearKnown: false });
  }

  function pickYear(year: number) {
    setYearRequested(false);
    updateSchedule(buildYearFields(schedule, year));
  }

  return (
    <>
      <SwitchRow
        label={t('days.fields.yearKnown')}
        hint={t(isPicking ? 'days.fields.pickYearHint' : 'days.fields.yearKnownHint')}
        value={schedule.yearKnown || isPicking}
        onChange={toggleYearKnown}
      />
      {isPicking && <YearGrid year={dateParts(today).year} isSelected={false} onPick={pickYear} />}
    </>
  );
}
