import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import DisclosureRow from '@/components/ui/form/disclosure-row';
import ReminderNotice from '@/components/ui/form/reminder-notice';
import SwitchRow from '@/components/ui/form/switch-row';
import Row from '@/components/ui/list/row';
import { hasMilestones } from '@/domain/days/milestones';
import { listNextOccurrences } from '@/domain/days/occurrences';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import { formatReminderOffsets } from '@/services/days/wording';

import { useScheduleField, type DayForm } from './day-form';
import ReminderOffsetPicker, { type ReminderOffsets } from './reminder-offset-picker';
import { isScheduleComplete } from './repeat-preview';

/** An occasion's defaults never replace a touched field. */
const SET_BY_OWNER = { shouldDirty: true, shouldTouch: true };

export default function ReminderFields({ form }: { readonly form: DayForm }) {
  const language = useLanguage();
  const { t, format } = language;
  const reminderTime = useSetting('dayReminderTime');
  const today = useToday();
  const { schedule } = useScheduleField(form);
  const [reminderOffsets, reminderMonths, remindMilestones] = useWatch({
    control: form.control,
    name: ['reminderOffsets', 'reminderMonths', 'remindMilestones'],
  });
  const [isExpanded, setExpanded] = useState(false);
  const hasOffsets = reminderOffsets.length + reminderMonths.length > 0;
  const hasEnded =
    isScheduleComplete(schedule) && listNextOccurrences(schedule, today, 1).length === 0;
  const hasReminders = (hasOffsets && !hasEnded) || (remindMilestones && hasMilestones(schedule));
  const summary = formatReminderOffsets(language, reminderOffsets, reminderMonths);

  function changeOffsets(offsets: ReminderOffsets) {
    form.setValue('reminderOffsets', offsets.reminderOffsets, SET_BY_OWNER);
    form.setValue('reminderMonths', offsets.reminderMonths, SET_BY_OWNER);
  }

  return (
    <>
      <DisclosureRow
        label={t('days.fields.reminders')}
        value={
          hasOffsets
            ? t('days.reminders.withTime', { summary, time: format.time(reminderTime) })
            : summary
        }
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {isExpanded && (
        <ReminderOffsetPicker
          value={{ reminderOffsets, reminderMonths }}
          onChange={changeOffsets}
        />
      )}
      {hasMilestones(schedule) && (
        <SwitchRow
          label={t('days.fields.remindMilestones')}
          hint={t(
            schedule.repeat === 'none'
              ? 'days.fields.remindMilestonesHint'
              : 'days.fields.remindRoundCountsHint',
          )}
          value={remindMilestones}
          onChange={(isOn) => form.setValue('remindMilestones', isOn, SET_BY_OWNER)}
        />
      )}
      {hasOffsets && !hasReminders && (
        <Row icon="bell-off-outline" tone="muted" label={t('reminders.status.none')} />
      )}
      <ReminderNotice time={hasReminders ? reminderTime : undefined} />
    </>
  );
}
