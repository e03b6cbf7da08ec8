import type { Database } from '@/services/ports/database';
import { once } from '@/services/queue';

import { createBrowserDatabase } from './database-files';
import { createKnob } from './knob';

export const DATABASE_CONDITIONS = ['working', 'slow', 'full', 'unreadable', 'damaged'] as const;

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

/** SQLite in the browser, which the developer panel can slow down or break. */
export function createDevDatabase() {
  const condition = createKnob<(typeof DATABASE_CONDITIONS)[number]>('database', 'working');
  const database = createBrowserDatabase();
  const claim = once(claimForThisTab);

  const open: Database['open'] = async (file = 'library') => {
    await claim();
    const sql = await database.open(file);
    if (file !== 'library') return sql;
    return {
      ...sql,
      async run(query, params) {
        if (condition.get() === 'full') throw new Error('database or disk is full');
        return sql.run(query, params);
      },
      async all(query, params) {
        if (condition.get() === 'unreadable') throw new Error('disk I/O error');
        if (condition.get() === 'damaged') throw new Error('database disk image is malformed');
        if (condition.get() === 'slow') await new Promise((wake) => setTimeout(wake, SLOW_READ_MS));
        return sql.all(query, params);
      },
    };
  };

  const move: Database['move'] = async (from, to) => {
    await database.move(from, to);
    if (to === 'library') condition.set('working');
  };

  return { ...database, open, move, condition };
}
