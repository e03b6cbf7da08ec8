import { monthEnd, monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import type { Reader } from '@/services/library/reader';

export interface DayNote {
  readonly day: IsoDate;
  readonly note: string;
}

export interface FoundNote extends DayNote {
  readonly goalId: string;
  readonly goalTitle: string;
}

/** The notes in the month that contains `month`, oldest first. */
export function readMonthNotes(reader: Reader, goalId: string, month: IsoDate): Promise<DayNote[]> {
  return reader.all<DayNote>(
    `SELECT day, note FROM check_ins
     WHERE goalId = ? AND day BETWEEN ? AND ? AND note IS NOT NULL ORDER BY day`,
    [goalId, monthStart(month), monthEnd(month)],
  );
}

/** The newest notes of active Goals that hold a term, and with their Goal's title hold them all. */
export function searchNotes(
  reader: Reader,
  terms: readonly string[],
  limit: number,
): Promise<FoundNote[]> {
  return reader.all<FoundNote>(
    `SELECT goalId, goals.title AS goalTitle, day, note
     FROM check_ins INDEXED BY check_ins_with_note JOIN goals ON goals.id = goalId
     WHERE note IS NOT NULL AND goals.state = 'active'
       AND EXISTS (SELECT 1 FROM json_each(?1) WHERE instr(check_ins.searchText, value))
       AND NOT EXISTS (SELECT 1 FROM json_each(?1)
         WHERE NOT instr(check_ins.searchText, value) AND NOT instr(goals.searchText, value))
     ORDER BY day DESC, goalId LIMIT ?2`,
    [JSON.stringify(terms), limit],
  );
}
