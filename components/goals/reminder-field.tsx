import { useState } from 'react';

import ReminderNotice from '@/components/ui/form/reminder-notice';
import SwitchRow from '@/components/ui/form/switch-row';
import TimeRow from '@/components/ui/form/time-row';
import type { TimeOfDay } from '@/domain/calendar/local-time';
import { useLanguage } from '@/hooks/use-language';

const DEFAULT_REMINDER_TIME = '21:00';

interface Props {
  /** Null when the reminder is off. */
  readonly value: TimeOfDay | null;
  readonly onChange: (value: TimeOfDay | null) => void;
}

/** A switch that reveals the reminder's time. Switching off and on again keeps the time. */
export default function ReminderField({ value, onChange }: Props) {
  const { t } = useLanguage();
  const [previousTime, setPreviousTime] = useState(DEFAULT_REMINDER_TIME);

  function toggleReminder(isEnabled: boolean) {
    if (value !== null) setPreviousTime(value);
    onChange(isEnabled ? previousTime : null);
  }

  return (
    <>
      <SwitchRow label={t('goals.reminder')} value={value !== null} onChange={toggleReminder} />
      {value !== null && (
        <>
          <TimeRow
            label={t('goals.reminderTime')}
            hint={t('goals.reminderHint')}
            value={value}
            onChange={onChange}
          />
          <ReminderNotice time={value} />
        </>
      )}
    </>
  );
}
