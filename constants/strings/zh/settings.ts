import type { settings as english } from '@/constants/strings/en/settings';
import type { Translation } from '@/constants/strings/translation';

export const settings: Translation<typeof english> = {};
