import { isoInstant } from '@/domain/calendar/local-time';
import { flag, objectOf, parseStoredValue, text } from '@/domain/stored-value';
import type { Core } from '@/services/core';
import { AppError } from '@/services/errors';
import { stopAll } from '@/services/events';
import type { TextKey } from '@/services/language/translate';
import { BillingError, type Ownership, type StoreOutcome } from '@/services/ports/billing';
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

const isEntitlement = objectOf({ packOwned: flag(), verifiedAt: text() });

export interface Pack {
  /** Queries the store after launch, on foreground and on purchase updates, until stopped. */
  start(): Stop;
  /** The store's last answer, which also holds offline. Safe to call inside a library write. */
  owned(): Promise<boolean>;
  getOwnership(): Promise<Ownership>;
  /** Never rejects. A store error leaves the ownership unchanged. */
  refreshOwnership(): Promise<void>;
  getPrice(): Promise<string>;
  buy(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
  /** Creates the timeline once the pack is owned, even after a restart. Replaces an earlier request. */
  requestTimeline(fields: TimelineFields): Promise<void>;
  /** Does nothing while a purchase can still complete. */
  withdrawTimelineRequest(): Promise<void>;
}

function localizeStoreError(cause: unknown, fallbackKey: TextKey): AppError {
  const key: TextKey = cause instanceof BillingError ? `pack.${cause.reason}` : fallbackKey;
  return new AppError(key, undefined, { cause });
}

export function createPack(core: Core): Pack {
  const { billing, clock, keyValue } = core.ports;
  const enqueue = createQueue();
  let latestOwnership: Ownership | undefined;
  // Increments with each query and each checkout result, so that a stale query result is dropped.
  let queryVersion = 0;
  // Stays true after a failure, because the store may have charged before the connection dropped.
  let isCheckoutUnresolved = false;

  const loadOwnership = once(async (): Promise<Ownership> => {
    const stored = await keyValue.get(ENTITLEMENT_KEY);
    return parseStoredValue(stored, isEntitlement)?.packOwned ? 'owned' : 'none';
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
  ): Promise<StoreOutcome> {
    isCheckoutUnresolved = true;
    const outcome = await callStore().catch((error: unknown) => {
      throw localizeStoreError(error, failureKey);
    });
    if (outcome !== 'cancelled' && outcome !== 'incomplete') {
      queryVersion++;
      await applyOwnership(outcome);
    }
    isCheckoutUnresolved = false;
    return outcome;
  }

  async function withdrawTimelineRequest() {
    if (isCheckoutUnresolved || (await getOwnership()) !== 'none') return;
    await setRequestedTimeline(core, null);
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
    getPrice: () =>
      billing.getPrice().catch((error: unknown) => {
        throw localizeStoreError(error, 'pack.unavailable');
      }),
    buy: () => runCheckout(() => billing.buy(), 'pack.buyFailed'),
    restore: () => runCheckout(() => billing.restore(), 'pack.unavailable'),
    requestTimeline: (fields) => setRequestedTimeline(core, fields),
    withdrawTimelineRequest,
  };
}
