import { loadBrowserCloud } from '@/dev/cloud/browser-cloud';
import { createMemoryDriver, type CloudCondition } from '@/dev/cloud/memory-driver';
import { createBlobSyncStore } from '@/lib/sync/blob-sync-store';
import { once } from '@/services/queue';

import type { Basics } from './basics';
import { createKnob } from './knob';

export const CLOUD_ACCOUNTS = ['first', 'second'] as const;

/** The shipped store over a cloud in memory, which the developer panel controls. */
export function createDevSyncStore({ clock, device }: Basics) {
  const condition = createKnob<CloudCondition>('cloud', 'signed out');
  const account = createKnob<(typeof CLOUD_ACCOUNTS)[number]>('cloudAccount', 'first');
  const cloudLoaders = {
    first: once(() => loadBrowserCloud('first')),
    second: once(() => loadBrowserCloud('second')),
  };
  const getCloud = () => cloudLoaders[account.get()]();
  const createStore = (getCondition: () => CloudCondition) =>
    createBlobSyncStore(createMemoryDriver({ clock, getCloud, getCondition }), () =>
      device.randomId(),
    );

  return {
    ...createStore(condition.get),
    connect: async () => condition.set('online'),
    canDisconnect: true,
    disconnect: async () => condition.set('signed out'),
    condition,
    account,
    getCloud,
    createOnlineStore: () => createStore(() => 'online'),
  };
}
