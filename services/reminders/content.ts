import { MINUTE_MS } from '@/constants/time';
import { addMonths } from '@/domain/calendar/iso-date';
import { localTime, type Zone } from '@/domain/calendar/local-time';
import { countDay } from '@/domain/days/count';
import { soundOf } from '@/domain/moments/countdown';
import type {
  DayReminder,
  GoalReminder,
  MomentReminder,
  Reminder,
} from '@/domain/reminders/reminder';
import { describeOccasion } from '@/services/days/occasion-wording';
import type { Language } from '@/services/language';
import { countText } from '@/services/language/wording';
import { formatDuration, formatRelativeTarget } from '@/services/moments/format';
import type { LocalNotification, NotificationOptions } from '@/services/ports/notifier';

export const CHECK_IN_ACTION_ID = 'checkIn';

/** Any other occasion words its whole years in the title. */
function isPlainMilestone({ item, milestone }: DayReminder): boolean {
  return milestone !== null && (milestone.unit === 'days' || item.occasion === 'event');
}

function formatTitle(reminder: Reminder, language: Language, zone: Zone): string {
  if (reminder.kind !== 'day' || isPlainMilestone(reminder)) return reminder.item.title;
  const deliveryDate = localTime(reminder.fireAt, zone).date;
  return describeOccasion(language, reminder.item, reminder.targetDate, deliveryDate).headline;
}

function formatDayBody(reminder: DayReminder, language: Language, zone: Zone): string {
  const { item, targetDate, milestone, fireAt } = reminder;
  const deliveryDate = localTime(fireAt, zone).date;
  if (milestone && isPlainMilestone(reminder)) {
    const tense = deliveryDate === targetDate ? 'today' : 'yesterday';
    return language.t(`reminders.body.milestone.${tense}.${milestone.unit}`, {
      count: milestone.amount,
    });
  }
  const months = item.reminderMonths.find(
    (count) => addMonths(targetDate, -count) === deliveryDate,
  );
  if (months) {
    const monthsLeft = language.t('days.reminders.monthsLeft', { count: months });
    return `${monthsLeft} · ${language.format.date(targetDate, 'spoken')}`;
  }
  const count = countDay({ ...item, date: targetDate, repeat: 'none' }, deliveryDate);
  return `${countText(language, count)} · ${language.format.date(targetDate, 'heading')}`;
}

function formatMomentBody(
  { item, fireAt }: MomentReminder,
  language: Language,
  zone: Zone,
): string {
  const { t, format } = language;
  const targetInstant = Date.parse(item.targetAt);
  if (fireAt === targetInstant) return t('reminders.body.moment.now');
  const target = localTime(targetInstant, zone);
  const deliveryDate = localTime(fireAt, zone).date;
  if (fireAt < targetInstant) {
    const duration = formatDuration(language, Math.round((targetInstant - fireAt) / MINUTE_MS));
    const targetText = formatRelativeTarget(language, target, deliveryDate);
    return `${t('moments.durationLeft', { duration })} · ${targetText}`;
  }
  const tense = deliveryDate === target.date ? 'today' : 'yesterday';
  return t(`reminders.body.moment.${tense}`, { time: format.time(target.time) });
}

function formatGoalBody(
  { checkInDay, fireAt, isLast }: GoalReminder,
  { t }: Language,
  zone: Zone,
): string {
  const tense = localTime(fireAt, zone).date === checkInDay ? 'today' : 'yesterday';
  const body = t(`reminders.body.goal.${tense}`);
  return isLast ? t('reminders.body.goal.last', { body }) : body;
}

function formatBody(reminder: Reminder, language: Language, zone: Zone): string {
  switch (reminder.kind) {
    case 'day':
      return formatDayBody(reminder, language, zone);
    case 'moment':
      return formatMomentBody(reminder, language, zone);
    case 'goal':
      return formatGoalBody(reminder, language, zone);
  }
}

function buildDayChannel({ t }: Language): NotificationOptions['channel'] {
  return { id: 'days', name: t('kindsPlural.day') };
}

function buildOptions(reminder: Reminder, language: Language): NotificationOptions {
  const { t } = language;
  const payload = { item: { kind: reminder.kind, id: reminder.item.id }, dueAt: reminder.dueAt };
  switch (reminder.kind) {
    case 'day':
      return {
        channel: buildDayChannel(language),
        payload: { ...payload, target: reminder.item.date },
      };
    case 'moment': {
      const name = soundOf(reminder.item);
      const sound = `moment_${name}` as const;
      const channelName = t('reminders.momentChannel', { sound: t(`moments.sounds.${name}`) });
      return {
        channel: { id: sound, name: channelName },
        sound,
        isTimeSensitive: true,
        payload: { ...payload, target: reminder.item.targetAt },
      };
    }
    case 'goal':
      return {
        channel: { id: 'goals', name: t('kindsPlural.goal') },
        action: { id: CHECK_IN_ACTION_ID, label: t('reminders.checkIn') },
        payload: { ...payload, checkInDay: reminder.checkInDay },
      };
  }
}

/** The text is correct at `reminder.fireAt`. It omits notes, since a lock screen can show it. */
export function buildNotification(
  reminder: Reminder,
  language: Language,
  zone: Zone,
): LocalNotification {
  return {
    id: reminder.id,
    fireAt: reminder.fireAt,
    title: formatTitle(reminder, language, zone),
    body: formatBody(reminder, language, zone),
    options: buildOptions(reminder, language),
  };
}

export function buildTestNotification(fireAt: number, language: Language): LocalNotification {
  return {
    id: 'test',
    fireAt,
    title: language.t('reminders.test.title'),
    body: language.t('reminders.test.body'),
    options: { channel: buildDayChannel(language) },
  };
}
