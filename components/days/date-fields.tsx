import { useController } from 'react-hook-form';

import DateField from '@/components/ui/calendar/date-field';
import SwitchRow from '@/components/ui/form/switch-row';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { buildDateFields } from '@/domain/days/edit-date';
import { useLanguage } from '@/hooks/use-language';
import { formatDayDate } from '@/services/days/wording';

import { useDateValues, type DayForm } from './day-form';
import LunarPicker from './lunar-picker';

interface Props {
  readonly form: DayForm;
  readonly startsOpen: boolean;
}

export default function DateFields({ form, startsOpen }: Props) {
  const language = useLanguage();
  const { t } = language;
  const { values, updateValues } = useDateValues(form);
  const { error } = useController({ control: form.control, name: 'date' }).fieldState;

  function changeDate(date: IsoDate) {
    // Picking the same date again must not replace a stored lunar day 30 with day 29.
    if (date !== values.date) updateValues(buildDateFields(date, values.isLunar));
  }

  return (
    <>
      <SwitchRow
        label={t('days.fields.lunar')}
        value={values.isLunar}
        onChange={(isLunar) => updateValues(buildDateFields(values.date, isLunar))}
      />
      {values.isLunar && <LunarPicker date={values.date} onChange={changeDate} />}
      <DateField
        label={t('editor.date')}
        value={values.date}
        valueText={values.date && formatDayDate(language, values)}
        showLunar={values.isLunar}
        startsOpen={startsOpen}
        error={error?.message}
        onChange={changeDate}
      />
    </>
  );
}
