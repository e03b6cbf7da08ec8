import { readMomentSummaries } from '@/services/moments/list';

import { defineQueryStore } from './query';

export const momentListStore = defineQueryStore({
  kinds: ['moment'],
  read: ({ library }) => readMomentSummaries(library),
  isEmpty: (moments) => moments.length === 0,
});
