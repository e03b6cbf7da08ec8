import type { Language } from '@/services/language';
import { languageStore } from '@/stores/language-store';

import { useAppStore } from './use-services';

export function useLanguage(): Language {
  return useAppStore(languageStore, (language) => language);
}
