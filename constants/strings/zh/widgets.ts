import type { widgets as english } from '@/constants/strings/en/widgets';
import type { Translation } from '@/constants/strings/translation';

export const widgets: Translation<typeof english> = {};
