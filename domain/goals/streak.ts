import type { GoalHistory } from './history';
import { countMissedCheckIns, isCompletedOn } from './requirement';

const COMPLETION_RATE_DAY_COUNT = 30;

/** For a history with a checkpoint, every field but `streak` covers only the days after it. */
export interface StreakResult {
  /** The completed days since the last miss. */
  readonly streak: number;
  readonly bestStreak: number;
  readonly completedCount: number;
  readonly missedCount: number;
}

/** Today is never a miss, and check-ins after today do not count yet. */
export function computeStreak(history: GoalHistory, todayOrdinal: number): StreakResult {
  const start = history.checkpoint ?? { ordinal: history.firstOrdinal - 1, streak: 0 };
  let { streak } = start;
  let bestStreak = streak;
  let completedCount = 0;
  let missedCount = 0;
  for (let ordinal = start.ordinal + 1; ordinal <= todayOrdinal; ordinal++) {
    const missedOnPreviousDay = countMissedCheckIns(history, ordinal - 1);
    if (missedOnPreviousDay > 0) {
      missedCount += missedOnPreviousDay;
      streak = 0;
    }
    if (isCompletedOn(history, ordinal)) {
      completedCount++;
      streak++;
      if (streak > bestStreak) bestStreak = streak;
    }
  }
  return { streak, bestStreak, completedCount, missedCount };
}

/** Completed over completed plus missed check-ins in the last 30 days. Null if there are neither. */
export function computeCompletionRate(history: GoalHistory, todayOrdinal: number): number | null {
  let completedCount = 0;
  let missedCount = 0;
  for (let daysAgo = 0; daysAgo < COMPLETION_RATE_DAY_COUNT; daysAgo++) {
    if (isCompletedOn(history, todayOrdinal - daysAgo)) completedCount++;
    if (daysAgo > 0) missedCount += countMissedCheckIns(history, todayOrdinal - daysAgo);
  }
  const expectedCount = completedCount + missedCount;
  return expectedCount === 0 ? null : completedCount / expectedCount;
}
