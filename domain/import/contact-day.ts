import { buildDayCandidate, buildDayIdentity } from './day-candidate';
import { findOccasion, OCCASION_BY_TYPE } from './occasions';
import type {
  DayCandidate,
  FileNotice,
  ImportedSchedule,
  OccasionType,
  ParseContext,
} from './types';

const CJK_TEXT = /^[\u3040-\u9fff\uac00-\ud7af]+$/;
const MAX_REORDERED_WORD_COUNT = 5;

const OCCASION_TYPE_BY_LABEL = new Map<string, OccasionType>([
  ['birthday', 'birthday'],
  ['anniversary', 'anniversary'],
  ['other', 'other'],
  ['', 'other'],
]);

/** Chinese, Japanese and Korean names put the family name first, without a space. */
export function formatFullName(familyName: string, givenName: string): string {
  const joinedName = familyName + givenName;
  return CJK_TEXT.test(joinedName) ? joinedName : `${givenName} ${familyName}`.trim();
}

/** The other ways in which an address book displays `name`, such as "Lee, Ann" for "Ann Lee". */
function listNameVariants(name: string): string[] {
  const unspacedName = name.replace(/[\s,]/g, '');
  const isCjk = CJK_TEXT.test(unspacedName);
  const words = isCjk ? [...unspacedName] : name.split(/[\s,]+/);
  if (words.length > MAX_REORDERED_WORD_COUNT) return [];

  const wordSeparator = isCjk ? '' : ' ';
  const variants = new Set<string>();
  for (let index = 1; index < words.length; index++) {
    const start = words.slice(0, index).join(wordSeparator);
    const end = words.slice(index).join(wordSeparator);
    for (const separator of isCjk ? ['', ' '] : [' ', ', ']) {
      variants.add(start + separator + end).add(end + separator + start);
    }
  }
  variants.delete(name);
  return [...variants];
}

/** Gives a contact's date the same identity whether it comes from a vCard or from the device. */
export function buildContactDay(
  personName: string,
  label: string,
  schedule: ImportedSchedule,
  context: ParseContext,
): DayCandidate {
  const type = OCCASION_TYPE_BY_LABEL.get(label.toLowerCase());
  const buildSourceName = (name: string) => `${name}|${type ?? label}`;
  return buildDayCandidate({
    personName,
    schedule,
    title: type ? context.formatOccasionTitle(type, personName) : `${personName}: ${label}`,
    occasion: type ? OCCASION_BY_TYPE[type] : findOccasion(label),
    sourceName: buildSourceName(personName),
    listAliases: () =>
      listNameVariants(personName).map((name) => buildDayIdentity(buildSourceName(name), schedule)),
  });
}

export function listUndatedContactNotices(undatedCount: number, totalCount: number): FileNotice[] {
  if (undatedCount === 0) return [];
  const code = undatedCount === totalCount ? 'noContactDates' : 'undatedContacts';
  return [{ kind: 'notice', message: { code, value: String(undatedCount) } }];
}
