import DateField from '@/components/ui/calendar/date-field';
import FieldError from '@/components/ui/form/field-error';
import TimeRow from '@/components/ui/form/time-row';
import Row from '@/components/ui/list/row';
import {
  createTargetInput,
  findSkippedTimeReplacement,
  parseTargetFields,
  type TargetFields,
  type TargetInput,
} from '@/domain/moments/target-input';
import { resolveTargetZone } from '@/domain/moments/target-zone';
import { useLanguage } from '@/hooks/use-language';
import { useZone } from '@/hooks/use-today';

import DeviceTimeRow from './device-time-row';
import QuickTargets from './quick-targets';
import SecondsRow from './seconds-row';
import TimeZoneField from './time-zone-field';

interface Props {
  readonly value: TargetInput;
  /** The zone of the fields of `value`, or null for the device's. */
  readonly timeZone: string | null;
  /** The failed schema rule, if any. */
  readonly error?: string;
  readonly onChange: (value: TargetInput) => void;
  readonly onTimeZoneChange: (timeZone: string | null) => void;
}

/** A Moment's date, time, seconds and zone, with presets relative to the current time. */
export default function TargetField({ value, timeZone, error, onChange, onTimeZoneChange }: Props) {
  const { t, format } = useLanguage();
  const deviceZone = useZone();
  const zone = resolveTargetZone(timeZone, deviceZone);
  const { instant } = value;
  const replacementTime = findSkippedTimeReplacement(value, zone);
  const isDateError = error === 'date';
  const updateFields = (fields: Partial<TargetFields>) =>
    onChange(parseTargetFields({ ...value, ...fields }, zone));

  // The typed date and time stay, so they can be entered before or after the zone.
  function changeZone(nextTimeZone: string | null) {
    if (nextTimeZone === timeZone) return;
    onTimeZoneChange(nextTimeZone);
    onChange(parseTargetFields(value, resolveTargetZone(nextTimeZone, deviceZone)));
  }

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
      {replacementTime && (
        <Row
          icon="clock-alert-outline"
          tone="muted"
          label={t('moments.zone.skipped', {
            time: format.time(value.time),
            replacement: format.time(replacementTime),
          })}
        />
      )}
      <TimeZoneField value={timeZone} onChange={changeZone} />
      {zone !== deviceZone && instant !== null && <DeviceTimeRow instant={instant} />}
    </>
  );
}
