import { useSyncExternalStore } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Core } from '@/services/core';
import { stopAll } from '@/services/events';
import type { Stop } from '@/services/ports/clock';

import { useServices } from './use-services';

const RESOLUTION_MS = 2 * MINUTE_MS;

function getLocalHour({ time }: Core): number {
  const now = time.now();
  const msSinceMidnight = (now + time.zone(now)) % DAY_MS;
  return (msSinceMidnight - (msSinceMidnight % RESOLUTION_MS)) / HOUR_MS;
}

function startPolling({ ports }: Core, listener: () => void): Stop {
  let cancelTimer = ports.clock.after(RESOLUTION_MS, notifyListener);
  function notifyListener() {
    cancelTimer = ports.clock.after(RESOLUTION_MS, notifyListener);
    listener();
  }
  return () => cancelTimer();
}

/** Fractional hours since local midnight. Without `isPolling`, only a `time` event refreshes it. */
export function useLocalHour(isPolling: boolean): number {
  const services = useServices();
  function subscribe(listener: () => void): Stop {
    const unsubscribe = services.events.on('time', listener);
    return isPolling ? stopAll(unsubscribe, startPolling(services, listener)) : unsubscribe;
  }
  return useSyncExternalStore(subscribe, () => getLocalHour(services));
}
