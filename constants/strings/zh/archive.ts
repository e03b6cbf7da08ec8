import type { archive as english } from '@/constants/strings/en/archive';
import type { Translation } from '@/constants/strings/translation';

export const archive: Translation<typeof english> = {
  emptyTitle: '还没有归档',
  emptyMessage: '归档的日子、时刻、回忆和目标会保存在这里，不再出现在列表、小组件和提醒中。',
  filter: '显示',
  allKinds: '全部',
  unarchiveItem: '取消归档 {{title}}',
};
