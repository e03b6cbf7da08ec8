import type { timeline as english } from '@/constants/strings/en/timeline';
import type { Translation } from '@/constants/strings/translation';

export const timeline: Translation<typeof english> = {};
