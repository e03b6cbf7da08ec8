import fc from 'fast-check';

import { removeScratchFolders } from './scratch';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });

afterAll(removeScratchFolders);
