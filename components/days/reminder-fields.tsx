import { useState } from 'react';
import { useController } from 'react-hook-form';

import DisclosureRow from '@/components/ui/form/disclosure-row';
import ReminderNotice from '@/components/ui/form/reminder-notice';
import SwitchRow from '@/components/ui/form/switch-row';
import { hasMilestones } from '@/domain/days/milestones';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { formatReminderOffsets } from '@/services/days/wording';

import { useDateValues, type DayForm } from './day-form';
import ReminderOffsetPicker from './reminder-offset-picker';

export default function ReminderFields({ form }: { readonly form: DayForm }) {
  const language = useLanguage();
  const { t, format } = language;
  const { control } = form;
  const reminderTime = useSetting('dayReminderTime');
  const { values } = useDateValues(form);
  const { value: offsets, onChange: setOffsets } = useController({
    control,
    name: 'reminderOffsets',
  }).field;
  const { value: remindMilestones, onChange: setRemindMilestones } = useController({
    control,
    name: 'remindMilestones',
  }).field;
  const [isExpanded, setExpanded] = useState(false);
  const hasReminders = offsets.length > 0 || (remindMilestones && hasMilestones(values));
  const summary = formatReminderOffsets(language, offsets);

  return (
    <>
      <DisclosureRow
        label={t('days.fields.reminders')}
        value={
          offsets.length > 0
            ? t('days.reminders.withTime', { summary, time: format.time(reminderTime) })
            : summary
        }
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {isExpanded && <ReminderOffsetPicker offsets={offsets} onChange={setOffsets} />}
      {hasMilestones(values) && (
        <SwitchRow
          label={t('days.fields.remindMilestones')}
          hint={t('days.fields.remindMilestonesHint')}
          value={remindMilestones}
          onChange={setRemindMilestones}
        />
      )}
      <ReminderNotice time={hasReminders ? reminderTime : undefined} />
    </>
  );
}
