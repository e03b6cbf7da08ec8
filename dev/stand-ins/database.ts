import { createDatabase } from '@/lib/database';
import type { Database } from '@/services/ports/database';
import { once } from '@/services/queue';

import { createKnob } from './knob';

export const DATABASE_CONDITIONS = ['working', 'slow', 'full', 'unreadable'] as const;

const SLOW_READ_MS = 800;
// Long enough for the page before a reload to let go.
const WAIT_FOR_OTHER_TAB_MS = 3000;

function claimForThisTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS) }, holdUntilClosed)
      .catch(() =>
        reject(new Error('Countdown Memory is open in another tab. Close it, then retry.')),
      );
  });
}

/** The shipped database, which the developer panel can slow down or break. */
export function createDevDatabase() {
  const condition = createKnob<(typeof DATABASE_CONDITIONS)[number]>('database', 'working');
  const claim = once(claimForThisTab);

  const open: Database['open'] = async () => {
    await claim();
    const sql = await createDatabase().open();
    return {
      ...sql,
      async run(query, params) {
        if (condition.get() === 'full') throw new Error('database or disk is full');
        return sql.run(query, params);
      },
      async all(query, params) {
        if (condition.get() === 'unreadable') throw new Error('disk I/O error');
        if (condition.get() === 'slow') await new Promise((wake) => setTimeout(wake, SLOW_READ_MS));
        return sql.all(query, params);
      },
    };
  };

  return { open, condition };
}
