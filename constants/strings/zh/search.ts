import type { search as english } from '@/constants/strings/en/search';
import type { Translation } from '@/constants/strings/translation';

export const search: Translation<typeof english> = {};
