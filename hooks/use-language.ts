import { createContext, use } from 'react';

import type { Language } from '@/services/language';

export const LanguageContext = createContext<Language | null>(null);

export function useLanguage(): Language {
  const language = use(LanguageContext);
  if (!language) throw new Error('useLanguage requires an enclosing AppProvider.');
  return language;
}
