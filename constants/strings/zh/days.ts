import type { days as english } from '@/constants/strings/en/days';
import type { Translation } from '@/constants/strings/translation';

export const days: Translation<typeof english> = {
  units: { years_other: '年', months_other: '个月', days_other: '天' },
};
