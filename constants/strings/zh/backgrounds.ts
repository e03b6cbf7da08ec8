import type { backgrounds as english } from '@/constants/strings/en/backgrounds';
import type { Translation } from '@/constants/strings/translation';

export const backgrounds: Translation<typeof english> = {};
