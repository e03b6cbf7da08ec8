import type { calendar as english } from '@/constants/strings/en/calendar';
import type { Translation } from '@/constants/strings/translation';

export const calendar: Translation<typeof english> = {
  nothing: '这一天没有内容',
  checkedIn: '已打卡',
  addDay: '添加日子',
  addMemory: '添加回忆',
};
