import type { Settings } from '@/domain/settings';

import { defineStore } from './define-store';

export const settingsStore = defineStore<Settings>(({ events, settings }, set) => {
  events.on('settings', set);
  return settings.current();
});
