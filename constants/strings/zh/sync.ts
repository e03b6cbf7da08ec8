import type { sync as english } from '@/constants/strings/en/sync';
import type { Translation } from '@/constants/strings/translation';

export const sync: Translation<typeof english> = {};
