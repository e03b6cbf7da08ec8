import {
  addDays,
  dateOfOrdinal,
  dayOrdinal,
  FIRST_DATE,
  LAST_DATE,
  type IsoDate,
} from '@/domain/calendar/iso-date';
import { createHistory, RECENT_DAY_COUNT, type GoalHistory } from '@/domain/goals/history';
import { computeStreak } from '@/domain/goals/streak';
import type { Goal } from '@/domain/records/kinds';
import type { Reader } from '@/services/library/reader';

/** Whether a day is due or missed depends on at most this many days before it. */
const MAX_PERIOD_DAY_COUNT = 31;

/** How many days before the checkpoint are searched for a miss before all check-ins are read. */
const MISS_SEARCH_DAY_COUNT = 31;

// One JSON value per Goal, from the covering index, so that no row per check-in is decoded.
const VALUES_SQL = `
SELECT
  (SELECT min(day) FROM check_ins WHERE goalId = goal.value) AS firstDay,
  (SELECT json_group_array(json_array(
     unixepoch(day) / 86400, iif(isSkipped, 'skipped', coalesce(amount, 'done'))))
   FROM check_ins WHERE goalId = goal.value AND day BETWEEN ?2 AND ?3) AS entries
FROM json_each(?1) AS goal ORDER BY goal.key`;

/** Returns one history for each of `goals`, with its check-ins from `from` to `to`. */
export async function readHistories(
  reader: Reader,
  goals: readonly Goal[],
  from: IsoDate = FIRST_DATE,
  to: IsoDate = LAST_DATE,
): Promise<GoalHistory[]> {
  if (goals.length === 0) return [];
  const rows = await reader.all<{ firstDay: IsoDate | null; entries: string }>(VALUES_SQL, [
    JSON.stringify(goals.map(({ id }) => id)),
    from,
    to,
  ]);
  return rows.map(({ firstDay, entries }, index) =>
    createHistory(
      goals[index]!,
      new Map(JSON.parse(entries)),
      firstDay ? dayOrdinal(firstDay) : Infinity,
    ),
  );
}

/** Every check-in of `goal`. */
export async function readGoalHistory(reader: Reader, goal: Goal): Promise<GoalHistory> {
  const [history] = await readHistories(reader, [goal]);
  return history!;
}

/** Returns histories that tell whether `from` and each later day is due, but no streak. */
export function readDueHistories(
  reader: Reader,
  goals: readonly Goal[],
  from: IsoDate,
): Promise<GoalHistory[]> {
  return readHistories(reader, goals, addDays(from, -MAX_PERIOD_DAY_COUNT));
}

/**
 * Returns histories that `summarizeGoal` can evaluate for the last seven days and any later one.
 * Older check-ins are read only for a Goal whose streak reaches back to them.
 */
export async function readRecentHistories(
  reader: Reader,
  goals: readonly Goal[],
  today: IsoDate,
): Promise<GoalHistory[]> {
  const checkpointOrdinal = dayOrdinal(today) - RECENT_DAY_COUNT;
  const searchStart = { ordinal: checkpointOrdinal - MISS_SEARCH_DAY_COUNT, streak: 0 };
  const from = dateOfOrdinal(searchStart.ordinal - MAX_PERIOD_DAY_COUNT);
  const recentHistories = await readHistories(reader, goals, from);

  const streakByGoal = new Map<Goal, number>();
  for (const history of recentHistories) {
    const result = computeStreak({ ...history, checkpoint: searchStart }, checkpointOrdinal);
    const isStreakKnown = result.missedCount > 0 || history.firstOrdinal > searchStart.ordinal;
    if (isStreakKnown) streakByGoal.set(history.goal, result.streak);
  }
  const unbrokenGoals = goals.filter((goal) => !streakByGoal.has(goal));
  for (const history of await readHistories(reader, unbrokenGoals)) {
    streakByGoal.set(history.goal, computeStreak(history, checkpointOrdinal).streak);
  }
  return recentHistories.map((history) => ({
    ...history,
    checkpoint: { ordinal: checkpointOrdinal, streak: streakByGoal.get(history.goal)! },
  }));
}
