import type { Language } from '@/services/language';

import { defineStore } from './define-store';

export const languageStore = defineStore<Language>(({ events, language, refreshLanguage }, set) => {
  // A widget or the background task may have started this process days ago.
  refreshLanguage();
  events.on('language', () => set(language(), true));
  return language();
});
