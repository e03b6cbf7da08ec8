import { MINUTE_MS } from '@/constants/time';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { localTime, type LocalTime, type Zone } from '@/domain/calendar/local-time';
import { getZoneCityName } from '@/domain/moments/cities';
import type { MomentSummary } from '@/domain/moments/list-order';
import { resolveTargetZone } from '@/domain/moments/target-zone';
import { applyDoNotDisturb } from '@/domain/reminders/do-not-disturb';
import { planMomentTimings, type MomentSchedule } from '@/domain/reminders/moment-reminders';
import type { PlanContext } from '@/domain/reminders/reminder';
import type { Language } from '@/services/language';

import { formatDuration, formatRelativeTarget, formatTargetTime } from './format';

interface ReminderWording {
  readonly willRing: boolean;
  /** "rings at 07:00" or "rings in Do Not Disturb". Empty outside Do Not Disturb. */
  readonly ringText: string;
  /** "1 day before, 1 hour before". Empty if no early alert is planned. */
  readonly alertsText: string;
}

/** Omits the date of `time` if it is `shownDate`. */
function formatSecondTime(
  language: Language,
  time: LocalTime,
  shownDate: IsoDate,
  today: IsoDate,
): string {
  return time.date === shownDate
    ? formatTargetTime(language, time.time)
    : formatRelativeTarget(language, time, today);
}

/** "Tokyo time". Only the zone is stored, so a bare city could differ from the one chosen. */
export function formatZoneName({ t, code }: Language, timeZone: string): string {
  if (timeZone === 'UTC') return timeZone;
  return t('moments.zone.cityTime', { city: getZoneCityName(timeZone, code) });
}

/** "Tomorrow 05:30", or "Tue 12 Jan 10:00 Tokyo time · 01:00 here". */
export function formatZonedTarget(
  language: Language,
  { targetAt, timeZone }: MomentSummary,
  deviceZone: Zone,
  today: IsoDate,
): string {
  const target = Date.parse(targetAt);
  const deviceTime = localTime(target, deviceZone);
  const zone = resolveTargetZone(timeZone, deviceZone);
  if (timeZone === null || zone(target) === deviceZone(target)) {
    return formatRelativeTarget(language, deviceTime, today);
  }
  const zoneTime = localTime(target, zone);
  return language.t('moments.zone.bothTimes', {
    zone: formatZoneName(language, timeZone),
    zoneTime: formatRelativeTarget(language, zoneTime, today),
    deviceTime: formatSecondTime(language, deviceTime, zoneTime.date, today),
  });
}

/** "1 day before, 1 hour before", or an empty string. */
export function formatAlerts(language: Language, alertMinutes: readonly number[]): string {
  return [...alertMinutes]
    .sort((left, right) => right - left)
    .map((minutes) =>
      language.t('moments.alerts.before', { duration: formatDuration(language, minutes) }),
    )
    .join(language.t('moments.alerts.separator'));
}

/** Describes what the plan holds for `moment`, which can be less than its fields ask for. */
export function describeReminders(
  language: Language,
  moment: MomentSchedule,
  context: PlanContext,
): ReminderWording {
  const { settings, zone } = context;
  const target = Date.parse(moment.targetAt);
  const timings = settings.notificationsOn ? planMomentTimings(moment, context) : [];
  const ringAt = timings.find(({ dueAt }) => dueAt === target)?.fireAt;
  const alertMinutes = timings
    .filter(({ dueAt }) => dueAt < target)
    .map(({ fireAt }) => Math.round((target - fireAt) / MINUTE_MS));

  function formatRing(): string {
    if (ringAt === undefined) return '';
    if (ringAt !== target) {
      const time = formatTargetTime(language, localTime(ringAt, zone).time);
      return language.t('moments.ringsAt', { time });
    }
    const isInWindow = applyDoNotDisturb(target, settings, zone) !== target;
    return isInWindow ? language.t('moments.ringsInDnd') : '';
  }

  return {
    willRing: ringAt !== undefined,
    ringText: formatRing(),
    alertsText: formatAlerts(language, alertMinutes),
  };
}
