import type { calculator as english } from '@/constants/strings/en/calculator';
import type { Translation } from '@/constants/strings/translation';

export const calculator: Translation<typeof english> = {};
