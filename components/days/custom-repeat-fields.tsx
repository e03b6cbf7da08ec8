import { useFormState } from 'react-hook-form';

import DateField from '@/components/ui/calendar/date-field';
import Row from '@/components/ui/list/row';
import { getIntendedDate } from '@/domain/days/edit-date';
import { buildAnchorFields, hasFixedWeekday, listRepeatAnchors } from '@/domain/days/edit-repeat';
import { isLunarRepeat, type DaySchedule } from '@/domain/days/schedule';
import { WEEKEND_SHIFTS } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatRepeatAnchor } from '@/services/days/repeat-wording';

import ChoiceField from './choice-field';
import type { DayForm, ScheduleField } from './day-form';
import RepeatIntervalField from './repeat-interval-field';

interface Props extends ScheduleField {
  readonly form: DayForm;
}

export default function CustomRepeatFields({ form, schedule, updateSchedule }: Props) {
  const language = useLanguage();
  const { t } = language;
  const today = useToday();
  const { errors } = useFormState({ control: form.control });
  const { repeat, repeatUntil, weekendShift } = schedule;
  if (repeat === 'none') return null;

  // Other anchors describe a yearless Day's next date, since its placeholder has another weekday.
  const intended = { ...schedule, date: getIntendedDate(schedule, today) };
  const anchors = schedule.date && !schedule.isLunar ? listRepeatAnchors(intended, today) : [];
  const buildFields = (repeatOn: DaySchedule['repeatOn']) =>
    buildAnchorFields(repeatOn === schedule.repeatOn ? schedule : intended, repeatOn, today);
  return (
    <>
      {!isLunarRepeat(schedule) && (
        <RepeatIntervalField
          frequency={repeat}
          interval={schedule.repeatInterval}
          error={errors.repeatInterval?.message}
          onChange={updateSchedule}
        />
      )}
      {anchors.length > 1 && (
        <ChoiceField
          label={t('days.custom.on')}
          choices={anchors}
          value={schedule.repeatOn}
          labelOf={(repeatOn) =>
            formatRepeatAnchor(language, { ...schedule, ...buildFields(repeatOn) })
          }
          onChange={(repeatOn) => updateSchedule(buildFields(repeatOn))}
        />
      )}
      {(weekendShift !== null || !hasFixedWeekday(schedule)) && (
        <ChoiceField
          label={t('days.custom.weekend')}
          choices={[null, ...WEEKEND_SHIFTS]}
          value={weekendShift}
          labelOf={(shift) => t(`days.weekendShift.${shift ?? 'none'}`)}
          onChange={(shift) => updateSchedule({ weekendShift: shift })}
        />
      )}
      <DateField
        closesOnPick
        label={t('days.custom.ends')}
        value={repeatUntil ?? ''}
        placeholder={repeatUntil === null ? t('days.custom.never') : undefined}
        error={errors.repeatUntil?.message}
        onChange={(date) => updateSchedule({ repeatUntil: date })}
      />
      {repeatUntil !== null && (
        <Row
          tone="accent"
          label={t('days.custom.removeEnd')}
          onPress={() => updateSchedule({ repeatUntil: null })}
        />
      )}
    </>
  );
}
