import type { days as english } from '@/constants/strings/en/days';
import type { Translation } from '@/constants/strings/translation';

export const days: Translation<typeof english> = {};
