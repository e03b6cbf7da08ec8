import type { Kind } from '@/domain/records/kinds';
import type { Services } from '@/services';
import { stopAll } from '@/services/events';
import { countChanges, touches, type ChangeSet } from '@/services/library/changes';
import type { Stop } from '@/services/ports/clock';

import { defineStore, type StoreOf } from './define-store';

/** Every query patches within one task, so a larger change is read again instead. */
const MAX_PATCHED_RECORDS = 200;

export type Loadable<Data> =
  | { readonly status: 'loading'; readonly data?: undefined }
  | { readonly status: 'failed'; readonly data?: undefined; readonly error: unknown; retry(): void }
  | { readonly status: 'ready'; readonly data: Data };

export const LOADING = { status: 'loading' } as const;

/** A read of the library that stays current. */
export interface Query<Data, Args extends unknown[] = []> {
  /** A change to any of these reads again. */
  readonly kinds: readonly Kind[];
  /** So does any of these events. */
  readonly events?: readonly (
    'time' | 'language' | 'lock' | 'pack' | 'reminders' | 'sync' | 'trashExpiry'
  )[];
  read(services: Services, ...args: Args): Promise<Data>;
  /** Applies a change without reading again, or returns undefined when it cannot. */
  patch?(data: Data, changes: ChangeSet): Data | undefined;
  /** An empty result is withdrawn while a change is read, so that no outdated empty state shows. */
  isEmpty?(data: Data): boolean;
}

export function followQuery<Data, Args extends unknown[]>(
  services: Services,
  query: Query<Data, Args>,
  args: Args,
  publish: (result: Loadable<Data>) => void,
): Stop {
  let latestRead = 0;
  let isShowingEmpty = false;
  // Absent while a read is under way, when a patch could be overtaken by older rows.
  let settled: { data: Data } | undefined;

  function show(data: Data) {
    settled = { data };
    isShowingEmpty = query.isEmpty?.(data) ?? false;
    publish({ status: 'ready', data });
  }

  function read() {
    const thisRead = ++latestRead;
    settled = undefined;
    query.read(services, ...args).then(
      (data) => thisRead === latestRead && show(data),
      (error: unknown) =>
        thisRead === latestRead && publish({ status: 'failed', error, retry: read }),
    );
  }

  function follow(changes: ChangeSet) {
    if (!touches(changes, query.kinds)) return;
    const isSmall = countChanges(changes, query.kinds) <= MAX_PATCHED_RECORDS;
    const patched = isSmall && settled ? query.patch?.(settled.data, changes) : undefined;
    if (patched !== undefined) return show(patched);
    if (isShowingEmpty) publish(LOADING);
    read();
  }

  read();
  return stopAll(
    () => latestRead++,
    services.events.on('changed', follow),
    services.events.on('recovered', read),
    ...(query.events ?? []).map((name) => services.events.on(name, read)),
  );
}

/** A store that follows a query for as long as the app runs. */
export function defineQueryStore<Data>(query: Query<Data>): StoreOf<Loadable<Data>> {
  return defineStore<Loadable<Data>>((services, set) => {
    followQuery(services, query, [], (result) => set(result, true));
    return LOADING;
  });
}
