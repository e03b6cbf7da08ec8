import type { search as english } from '@/constants/strings/en/search';
import type { Translation } from '@/constants/strings/translation';

export const search: Translation<typeof english> = {
  placeholder: '标题、备注和回忆',
  clear: '清除搜索',
  idleTitle: '想找什么？',
  idleMessage: '输入文字，即可搜索日子、时刻、回忆和目标。',
  noneTitle: '没有找到',
  noneMessage: '请减少或更换关键词。归档和回收站不在搜索范围内。',
  goalSince: '始于 {{date}}',
  more: { day: '更多日子', moment: '更多时刻', entry: '更多回忆', goal: '更多目标' },
};
