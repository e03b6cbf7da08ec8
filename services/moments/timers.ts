import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { floorInstant, isoInstant } from '@/domain/calendar/local-time';
import { DEFAULT_MOMENT } from '@/domain/records/defaults';
import type { Core } from '@/services/core';

function buildInterval(now: number, durationMs: number) {
  const start = floorInstant(now, SECOND_MS);
  return { startedAt: isoInstant(start), targetAt: isoInstant(start + durationMs) };
}

/** Restarts the last reached timer of this length, or creates a timer if there is none. */
export function startTimer(core: Core, minutes: number): Promise<void> {
  const timerSeconds = (minutes * MINUTE_MS) / SECOND_MS;
  return core.library.write(async (tx) => {
    const now = core.time.now();
    const [reachedTimer] = await tx.select(
      'moment',
      "WHERE state = 'active' AND timerSeconds = ? AND targetAt <= ? ORDER BY targetAt DESC LIMIT 1",
      [timerSeconds, isoInstant(now)],
    );
    const timer = reachedTimer ?? {
      ...DEFAULT_MOMENT,
      id: core.ports.device.randomId(),
      title: core.language().t('moments.timer.title', { minutes }),
      ignoresDnd: true,
      timerSeconds,
    };
    await tx.save('moment', { ...timer, ...buildInterval(now, minutes * MINUTE_MS) });
  });
}

export function restartTimer({ library, time }: Core, id: string): Promise<void> {
  return library.write(async (tx) => {
    const timer = await tx.get('moment', id);
    if (!timer?.timerSeconds) return;
    const interval = buildInterval(time.now(), timer.timerSeconds * SECOND_MS);
    await tx.save('moment', { ...timer, ...interval });
  });
}

/** Adds a minute to the time left. `timerSeconds` is unchanged, so Restart uses the first length. */
export function extendTimer({ library, time }: Core, id: string): Promise<void> {
  return library.write(async (tx) => {
    const timer = await tx.get('moment', id);
    if (!timer) return;
    const target = Date.parse(timer.targetAt);
    const now = time.now();
    const interval =
      target > now ? { targetAt: isoInstant(target + MINUTE_MS) } : buildInterval(now, MINUTE_MS);
    await tx.save('moment', { ...timer, ...interval });
  });
}
