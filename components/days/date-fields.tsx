import { useController } from 'react-hook-form';

import DateField from '@/components/ui/calendar/date-field';
import SwitchRow from '@/components/ui/form/switch-row';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { DatedDay } from '@/domain/days/anniversary';
import { buildCalendarFields, buildDateFields, getIntendedDate } from '@/domain/days/edit-date';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatDayDate } from '@/services/days/wording';

import { useScheduleField, type DayForm } from './day-form';
import LunarPicker from './lunar-picker';

interface Props {
  readonly form: DayForm;
  readonly startsOpen: boolean;
  readonly onDateChanged: () => void;
}

export default function DateFields({ form, startsOpen, onDateChanged }: Props) {
  const language = useLanguage();
  const { t } = language;
  const today = useToday();
  const { schedule, updateSchedule } = useScheduleField(form);
  const { error, isDirty } = useController({ control: form.control, name: 'date' }).fieldState;
  const { isLunar } = schedule;

  function updateDate(changes: Partial<DatedDay>) {
    updateSchedule(changes);
    onDateChanged();
  }

  function changeGregorianDate(date: IsoDate) {
    // Picking the same date again must not replace a stored lunar day 30 with day 29.
    if (date !== schedule.date) updateDate(buildDateFields(date, isLunar));
  }

  const setYearless = (isYearless: boolean) => updateSchedule({ yearKnown: !isYearless });

  return (
    <>
      <SwitchRow
        label={t('days.fields.lunar')}
        value={isLunar}
        onChange={(isOn) => updateSchedule(buildCalendarFields(schedule, isOn, today))}
      />
      {isLunar && <LunarPicker day={schedule} onChange={updateDate} />}
      <DateField
        label={t('editor.date')}
        value={schedule.date}
        valueText={schedule.date && formatDayDate(language, schedule, today)}
        calendarDate={isDirty ? schedule.date : getIntendedDate(schedule, today)}
        showLunar={isLunar}
        startsOpen={startsOpen}
        error={error?.message}
        isYearless={!schedule.yearKnown}
        onChange={changeGregorianDate}
        // A Gregorian date has no lunar equivalent without its year.
        onYearlessChange={isLunar ? undefined : setYearless}
      />
    </>
  );
}
