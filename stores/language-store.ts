import type { Language } from '@/services/language';

import { defineStore } from './define-store';

export const languageStore = defineStore<Language>(({ events, language }, set) => {
  events.on('language', () => set(language(), true));
  return language();
});
