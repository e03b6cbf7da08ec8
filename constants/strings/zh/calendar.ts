import type { calendar as english } from '@/constants/strings/en/calendar';
import type { Translation } from '@/constants/strings/translation';

export const calendar: Translation<typeof english> = {};
