import type { IsoDate } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import type { Goal } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';

import { readRecentHistories } from './history';

export function readActiveGoals(reader: Reader): Promise<Goal[]> {
  return reader.select('goal', "WHERE state = 'active' ORDER BY sortIndex, id");
}

/** The active Goals in the owner's order, ready for `summarizeGoal` on `today` or a later day. */
export async function readActiveHistories(reader: Reader, today: IsoDate): Promise<GoalHistory[]> {
  return readRecentHistories(reader, await readActiveGoals(reader), today);
}
