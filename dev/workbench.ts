import type { Services } from '@/services';

import { loadSample } from './sample/load';
import { drawScenes } from './sample/scenes';
import { seed, type Seed } from './sample/seed';
import type { SampleSize } from './sample/sizes';
import type { chooseDevPorts } from './settings';

/** What the developer panel and the browser tests work with. */
export function createWorkbench(services: Services, ports: ReturnType<typeof chooseDevPorts>) {
  return {
    services,
    ports,
    seed: async (records: Seed) =>
      seed(services, records, records.photos ? await drawScenes() : []),
    loadSample: async (size: SampleSize) => loadSample(services, size, await drawScenes()),
  };
}

export type Workbench = ReturnType<typeof createWorkbench>;
