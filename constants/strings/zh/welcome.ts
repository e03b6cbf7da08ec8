import type { welcome as english } from '@/constants/strings/en/welcome';
import type { Translation } from '@/constants/strings/translation';

export const welcome: Translation<typeof english> = {};
