import DateField from '@/components/ui/calendar/date-field';
import FieldError from '@/components/ui/form/field-error';
import ReminderNotice from '@/components/ui/form/reminder-notice';
import TimeRow from '@/components/ui/form/time-row';
import {
  createTargetInput,
  parseTargetFields,
  type TargetFields,
  type TargetInput,
} from '@/domain/moments/target-input';
import { useTick } from '@/hooks/moments/use-tick';
import { useLanguage } from '@/hooks/use-language';
import { useZone } from '@/hooks/use-today';

import QuickTargets from './quick-targets';
import SecondsRow from './seconds-row';

interface Props {
  readonly value: TargetInput;
  /** The failed schema rule, if any. */
  readonly error?: string;
  readonly onChange: (value: TargetInput) => void;
}

/** A Moment's date, time and seconds, with presets relative to the current time. */
export default function TargetField({ value, error, onChange }: Props) {
  const { t } = useLanguage();
  const zone = useZone();
  const { instant } = value;
  const isUpcoming = useTick((now) => instant !== null && instant > now);
  const isDateError = error === 'date';
  const updateFields = (fields: Partial<TargetFields>) =>
    onChange(parseTargetFields({ ...value, ...fields }, zone));

  return (
    <>
      <QuickTargets onSelect={(preset) => onChange(createTargetInput(preset, zone))} />
      <DateField
        label={t('editor.date')}
        closesOnPick
        value={value.date}
        error={isDateError ? error : undefined}
        onChange={(date) => updateFields({ date })}
      />
      <TimeRow
        label={t('moments.time')}
        value={value.time}
        onChange={(time) => updateFields({ time })}
      />
      <SecondsRow
        value={value.seconds}
        isInvalid={error === 'seconds'}
        onChange={(seconds) => updateFields({ seconds })}
      />
      <FieldError rule={isDateError ? undefined : error} />
      <ReminderNotice at={instant !== null && isUpcoming ? instant : undefined} />
    </>
  );
}
