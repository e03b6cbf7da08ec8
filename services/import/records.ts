// No record literal starts with a spread: V8 would give each one its own hidden class, of up to 1 KB.
import { ACCENTS } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import { isReservedCategoryName } from '@/domain/days/category-form';
import { getOccasionDefaults } from '@/domain/days/occasion-defaults';
import { splitEntry } from '@/domain/import/apply-limits';
import { deriveId, foldForIdentity, getPartId } from '@/domain/import/identity';
import type {
  Candidate,
  DayCandidate,
  EntryCandidate,
  GoalCandidate,
  MomentCandidate,
} from '@/domain/import/types';
import { SORT_GAP } from '@/domain/ordering';
import {
  DEFAULT_DAY,
  DEFAULT_ENTRY,
  DEFAULT_MOMENT,
  getGoalDefaults,
} from '@/domain/records/defaults';
import { checkInId, DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import type { Kind, Unstamped } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';
import { readNextSortIndex, type SortedKind } from '@/services/library/sort-index';
import type { NewPhoto } from '@/services/photos';

const JOURNAL_ICON = 'notebook-outline';

export type ImportedKind = Exclude<Kind, 'cardStyle' | 'lockRequest'>;
export type ImportRecords = { readonly [K in ImportedKind]: Unstamped<K>[] };

export interface RecordContext {
  readonly now: number;
  readonly today: IsoDate;
  readonly isPackOwned: boolean;
  readonly photoByPath: ReadonlyMap<string, NewPhoto>;
}

type ParentKind = 'category' | 'timeline';
type ParentFields = Pick<Unstamped<ParentKind>, 'id' | 'name' | 'sortIndex'>;

export function createEmptyRecords(): ImportRecords {
  return {
    category: [],
    timeline: [],
    photo: [],
    day: [],
    moment: [],
    entry: [],
    goal: [],
    checkIn: [],
  };
}

/** Returns a function that yields increasing sort indexes after those stored for `kind`. */
async function createSortIndexSequence(reader: Reader, kind: SortedKind) {
  const firstIndex = await readNextSortIndex(reader, kind);
  let issuedCount = 0;
  return () => firstIndex + SORT_GAP * issuedCount++;
}

/** Returns a function that finds a parent's id by name, and calls `addParent` for a new name. */
async function createParentResolver(
  reader: Reader,
  kind: ParentKind,
  addParent: (fields: ParentFields) => void,
) {
  const storedParents = await reader.select(kind);
  const idByName = new Map(storedParents.map(({ id, name }) => [foldForIdentity(name), id]));
  const getNextSortIndex = await createSortIndexSequence(reader, kind);
  return (name: string): string => {
    const foldedName = foldForIdentity(name);
    const knownId = idByName.get(foldedName);
    if (knownId) return knownId;
    const id = deriveId(`${kind}|${foldedName}`);
    idByName.set(foldedName, id);
    const wasRenamed = storedParents.some((parent) => parent.id === id);
    if (!wasRenamed) addParent({ id, name, sortIndex: getNextSortIndex() });
    return id;
  };
}

export function buildCheckIns(
  goalId: string,
  checkIns: GoalCandidate['checkIns'],
  { now }: RecordContext,
): Unstamped<'checkIn'>[] {
  const createdAt = isoInstant(now);
  return checkIns.map((checkIn) => ({
    id: checkInId(goalId, checkIn.day),
    ...checkIn,
    goalId,
    createdAt,
  }));
}

/** The entries that hold `entry`, in the Default Timeline. */
export function buildEntryParts(
  itemId: string,
  entry: EntryCandidate,
  { photoByPath }: RecordContext,
): Unstamped<'entry'>[] {
  return splitEntry(entry)
    .map(({ text, photoPaths }) => {
      const photoIds = photoPaths.flatMap((path) => photoByPath.get(path)?.id ?? []);
      return { text, photoIds: [...new Set(photoIds)] };
    })
    .filter(({ text, photoIds }) => text !== '' || photoIds.length > 0)
    .map((part, index) => ({
      id: getPartId(itemId, index),
      ...DEFAULT_ENTRY,
      ...part,
      date: entry.date,
    }));
}

/**
 * Returns a function that converts the next candidates to items, with the categories and timelines
 * that they are the first to name. It builds no photo or check-in.
 */
export async function createRecordBuilder(reader: Reader, context: RecordContext) {
  const { now, today, isPackOwned } = context;
  let records = createEmptyRecords();
  let categoryCount = 0;
  const getNextDayIndex = await createSortIndexSequence(reader, 'day');
  const getNextGoalIndex = await createSortIndexSequence(reader, 'goal');
  const resolveCategoryId = await createParentResolver(reader, 'category', (fields) => {
    const accent = ACCENTS[++categoryCount % ACCENTS.length] ?? ACCENTS[0];
    records.category.push({ ...fields, color: accent.light });
  });
  const resolveTimelineId = await createParentResolver(reader, 'timeline', (fields) => {
    records.timeline.push({ ...fields, icon: JOURNAL_ICON, isDefault: false });
  });

  function addDay(id: string, { title, note, categoryName, occasion, schedule }: DayCandidate) {
    const { reminderOffsets, remindMilestones } = getOccasionDefaults(
      { occasion, date: schedule.date },
      today,
    );
    records.day.push({
      id,
      ...DEFAULT_DAY,
      ...schedule,
      title,
      occasion,
      reminderOffsets,
      remindMilestones,
      note: note || null,
      categoryId:
        categoryName && !isReservedCategoryName(categoryName)
          ? resolveCategoryId(categoryName)
          : null,
      sortIndex: getNextDayIndex(),
    });
  }

  function addMoment(
    id: string,
    { title, note, targetAt, timeZone, alertMinutes }: MomentCandidate,
  ) {
    records.moment.push({
      id,
      ...DEFAULT_MOMENT,
      title,
      targetAt,
      timeZone,
      alertMinutes,
      note: note || null,
      startedAt: isoInstant(now),
    });
  }

  function addGoal(id: string, { title, isArchived, color, unit, rule, checkIns }: GoalCandidate) {
    const firstDate = checkIns[0]?.day ?? today;
    const startDate = firstDate < today ? firstDate : today;
    records.goal.push({
      ...getGoalDefaults(startDate),
      id,
      title,
      color,
      unit,
      schedules: [{ ...rule, from: startDate }],
      state: isArchived ? 'archived' : 'active',
      sortIndex: getNextGoalIndex(),
    });
  }

  function addEntry(id: string, entry: EntryCandidate) {
    const hasOwnTimeline = isPackOwned && entry.journalName !== '';
    const timelineId = hasOwnTimeline ? resolveTimelineId(entry.journalName) : DEFAULT_TIMELINE_ID;
    for (const part of buildEntryParts(id, entry, context))
      records.entry.push({ ...part, timelineId });
  }

  return (items: readonly { id: string; candidate: Candidate }[]): ImportRecords => {
    records = createEmptyRecords();
    for (const { id, candidate } of items) {
      if (candidate.kind === 'day') addDay(id, candidate);
      else if (candidate.kind === 'goal') addGoal(id, candidate);
      else if (candidate.kind === 'entry') addEntry(id, candidate);
      else addMoment(id, candidate);
    }
    return records;
  };
}
