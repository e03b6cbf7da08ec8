import { isoInstant } from '@/domain/calendar/local-time';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { stopAll } from '@/services/events';
import type { TextKey } from '@/services/language/translate';
import type { Ownership, StoreOutcome } from '@/services/ports/billing';
import type { Stop } from '@/services/ports/clock';
import { createQueue, once } from '@/services/queue';
import type { TimelineFields } from '@/services/timeline/timelines';

import { createPackGuard } from './guard';
import { createRequestedTimeline, setRequestedTimeline } from './requested-timeline';

// Outside the database and the settings, so that neither sync nor a backup can carry it.
const ENTITLEMENT_KEY = 'entitlement';
// Keeps the billing library out of the first render.
const LAUNCH_QUERY_DELAY_MS = 500;

interface Entitlement {
  readonly packOwned: boolean;
  readonly verifiedAt: string;
}

export interface Pack {
  /** Queries the store after launch, on foreground and on purchase updates, until stopped. */
  start(): Stop;
  /** The store's last answer, which also holds offline. Safe to call inside a library write. */
  owned(): Promise<boolean>;
  getOwnership(): Promise<Ownership>;
  /** Never rejects. A store error leaves the ownership unchanged. */
  refreshOwnership(): Promise<void>;
  /** `requestedTimeline` is created once the pack is owned, even if the purchase completes later. */
  buy(requestedTimeline?: TimelineFields): Promise<StoreOutcome>;
  restore(requestedTimeline?: TimelineFields): Promise<StoreOutcome>;
}

export function createPack(core: Core): Pack {
  const { billing, clock, keyValue } = core.ports;
  const enqueue = createQueue();
  let latestOwnership: Ownership | undefined;
  // Increments with each query and each checkout result, so that a stale query result is dropped.
  let queryVersion = 0;

  const loadOwnership = once(async (): Promise<Ownership> => {
    const stored = await keyValue.get(ENTITLEMENT_KEY);
    return stored && (JSON.parse(stored) as Entitlement).packOwned ? 'owned' : 'none';
  });
  const getOwnership = async () => latestOwnership ?? loadOwnership();
  const isOwned = async () => (await getOwnership()) === 'owned';

  async function applyOwnership(ownership: Ownership) {
    const packOwned = ownership === 'owned';
    await enqueue(async () => {
      const entitlement: Entitlement = { packOwned, verifiedAt: isoInstant(clock.now()) };
      await keyValue.set(ENTITLEMENT_KEY, JSON.stringify(entitlement));
      if (ownership === latestOwnership) return;
      latestOwnership = ownership;
      core.events.emit('pack');
    });
    if (!packOwned) return;
    await Promise.all([
      createRequestedTimeline(core),
      // A failure here does not undo the purchase, and the next query retries it.
      billing.finishPurchases().catch(() => undefined),
    ]);
  }

  async function refreshOwnership() {
    const version = ++queryVersion;
    const ownership = await billing.entitlement().catch(() => null);
    if (ownership === null || version !== queryVersion) return;
    await applyOwnership(ownership).catch((error: unknown) =>
      core.events.emit('problem', { title: 'pack.saveFailed', error }),
    );
  }

  async function runCheckout(
    callStore: () => Promise<StoreOutcome>,
    failureKey: TextKey,
    requestedTimeline?: TimelineFields,
  ): Promise<StoreOutcome> {
    if (requestedTimeline) await setRequestedTimeline(core, requestedTimeline);
    const outcome = await callStore().catch(async (cause: unknown) => {
      if (requestedTimeline) await setRequestedTimeline(core, null);
      throw new AppError(failureKey, undefined, { cause });
    });
    if (requestedTimeline && (outcome === 'cancelled' || outcome === 'none')) {
      await setRequestedTimeline(core, null);
    }
    if (outcome !== 'cancelled') {
      queryVersion++;
      await applyOwnership(outcome);
    }
    return outcome;
  }

  function watchOwnership(): Stop {
    let stopListening: Stop | undefined;
    return stopAll(
      clock.after(LAUNCH_QUERY_DELAY_MS, () => {
        stopListening = billing.onPurchaseUpdate(refreshOwnership);
        return refreshOwnership();
      }),
      core.events.on('foreground', refreshOwnership),
      () => stopListening?.(),
    );
  }

  core.library.addGuard(createPackGuard(isOwned));

  return {
    start: watchOwnership,
    getOwnership,
    refreshOwnership,
    owned: isOwned,
    buy: (timeline) => runCheckout(() => billing.buy(), 'pack.buyFailed', timeline),
    restore: (timeline) => runCheckout(() => billing.restore(), 'pack.unavailable', timeline),
  };
}
