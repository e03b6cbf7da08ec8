import type { IsoDate } from '@/domain/calendar/iso-date';
import { localTime, type Zone } from '@/domain/calendar/local-time';
import { getCheckInValue, meetsTarget } from '@/domain/goals/check-in-value';
import type { Candidate, DayCandidate, GoalCandidate } from '@/domain/import/types';
import { getFirstLine } from '@/domain/text';
import { formatRepeat } from '@/services/days/repeat-wording';
import { formatDayDate } from '@/services/days/wording';
import { formatRule } from '@/services/goals/wording';
import type { PreviewItem } from '@/services/import/duplicates';
import type { Language } from '@/services/language';
import type { Translate } from '@/services/language/translate';

function listDayDetails(
  language: Language,
  { schedule, categoryName }: DayCandidate,
  today: IsoDate,
) {
  const { t, format } = language;
  const details = [formatDayDate(language, schedule, today)];
  if (schedule.repeat !== 'none') details.push(formatRepeat(language, schedule));
  if (schedule.weekendShift) details.push(t(`importing.weekendShift.${schedule.weekendShift}`));
  if (schedule.repeatUntil) {
    details.push(t('importing.until', { date: format.date(schedule.repeatUntil, 'medium') }));
  }
  return categoryName ? [...details, categoryName] : details;
}

/** Counts completed days, as the Goal's detail will. */
function listGoalDetails(language: Language, { checkIns, rule, isArchived }: GoalCandidate) {
  const { t } = language;
  const completed = checkIns.filter((checkIn) => meetsTarget(getCheckInValue(checkIn), rule));
  const details = [t('importing.completedDays', { count: completed.length })];
  if (rule.kind !== 'daily') details.push(formatRule(language, rule));
  return isArchived ? [...details, t('importing.archived')] : details;
}

/** Returns the title and detail texts of a preview row. */
export function describeCandidate(
  language: Language,
  candidate: Candidate,
  zone: Zone,
  today: IsoDate,
) {
  const { t, format } = language;
  switch (candidate.kind) {
    case 'day':
      return { title: candidate.title, details: listDayDetails(language, candidate, today) };
    case 'moment': {
      const { date, time } = localTime(Date.parse(candidate.targetAt), zone);
      return { title: candidate.title, details: [format.date(date, 'medium'), format.time(time)] };
    }
    case 'goal':
      return { title: candidate.title, details: listGoalDetails(language, candidate) };
    case 'entry': {
      const photoCount = candidate.photoPaths.length;
      const details = [format.date(candidate.date, 'medium')];
      if (photoCount > 0) details.push(t('importing.added.photo', { count: photoCount }));
      return { title: getFirstLine(candidate.text) || t('kinds.entry'), details };
    }
  }
}

/** Returns an empty string for a new item. */
export function describeStatus(t: Translate, { status, candidate, missingCount }: PreviewItem) {
  if (status === 'new') return '';
  if (status !== 'incomplete') return t(`importing.statuses.${status}`);
  const missingKind = candidate.kind === 'goal' ? 'checkIn' : 'photo';
  const records = t(`importing.added.${missingKind}`, { count: missingCount });
  return t('importing.statuses.incomplete', { records });
}
