import type { goals as english } from '@/constants/strings/en/goals';
import type { Translation } from '@/constants/strings/translation';

export const goals: Translation<typeof english> = {
  new: '新建目标',
  startDate: '开始日期',
  reminder: '提醒',
  reminderTime: '提醒时间',
};
