import type { reminders as english } from '@/constants/strings/en/reminders';
import type { Translation } from '@/constants/strings/translation';

export const reminders: Translation<typeof english> = {};
