import type { Kind } from '@/domain/records/kinds';
import type { Settings } from '@/domain/settings';

import type { Core } from './core';
import { stopAll } from './events';
import type { TextKey } from './language/translate';
import { touches } from './library/changes';
import type { Stop } from './ports/clock';
import { createQueue } from './queue';

interface DutyPlan {
  /** Recomputes from the current state, so a missed or doubled run does no harm. */
  readonly work: () => Promise<void>;
  readonly kinds: readonly Kind[];
  readonly settings?: readonly (keyof Settings)[];
  /** The wait after a cause, which lets the tap paint first and folds a burst into one run. */
  readonly delayMs: number;
  /** What the owner is told when the work fails. */
  readonly failure: TextKey;
}

export interface Duty {
  /** Runs now and on changes, foreground, midnight and a new zone or language, until stopped. */
  start(): Stop;
  /** Runs after the delay. */
  request(): void;
  /** Runs without the delay. Never rejects: a failure is reported as a `problem`. */
  runNow(): Promise<void>;
}

/** Background work that keeps something outside the database in step with it. */
export function createDuty({ ports, events }: Core, plan: DutyPlan): Duty {
  const enqueue = createQueue();
  let cancelWait: Stop | undefined;
  let nextRun: Promise<void> | undefined;

  function stopWaiting() {
    cancelWait?.();
    cancelWait = undefined;
  }

  async function runWork() {
    nextRun = undefined;
    try {
      await plan.work();
    } catch (error) {
      events.emit('problem', { title: plan.failure, error });
    }
  }

  function runNow(): Promise<void> {
    stopWaiting();
    return (nextRun ??= ports.lifecycle.runWithBackgroundTime(() => enqueue(runWork)));
  }

  function request() {
    // A timer may never fire in the background.
    if (ports.lifecycle.presence() === 'background') void runNow();
    else cancelWait ??= ports.clock.after(plan.delayMs, runNow);
  }

  function start(): Stop {
    request();
    return stopAll(
      stopWaiting,
      events.on('time', request),
      events.on('language', request),
      events.on('changed', (changes) => touches(changes, plan.kinds) && request()),
      events.on(
        'settings',
        (changed) => plan.settings?.some((name) => name in changed) && request(),
      ),
      ports.lifecycle.onChange((presence) => presence !== 'active' && cancelWait && runNow()),
    );
  }

  return { start, request, runNow };
}
