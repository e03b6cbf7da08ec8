import type { trash as english } from '@/constants/strings/en/trash';
import type { Translation } from '@/constants/strings/translation';

export const trash: Translation<typeof english> = {
  emptyTitle: '回收站是空的',
  retention: '删除的项目会在这里保留 {{days}} 天。',
  remainingDays_other: '{{count}} 天后永久删除',
  restore: '恢复',
  restoredToArchive: '已恢复到归档',
  deleteForever: '永久删除',
  deleteTitle: '永久删除此项目？',
  deleteMessage: '它将从你的所有设备上删除，且无法撤销。',
  emptyAction: '清空',
  emptyConfirmTitle: '清空回收站？',
  emptyConfirmLabel: '清空回收站',
  emptyConfirmMessage_other: '{{count, number}} 个项目将从你的所有设备上删除，且无法撤销。',
  lockedItemsKept: '已锁定的项目会留在回收站。',
  lockedItems_other: '{{count, number}} 个已锁定的项目',
  lockedHint: '从归档中删除。点按即可解锁。',
  itemTrashedTitle: '此项目在回收站中',
  itemTrashedMessage: '恢复后即可再次查看。',
  checkIns_other: '{{count, number}} 次打卡',
  conflict: {
    mark: '另一个版本 · 点按查看',
    explanation: '此版本被另一个版本替换时保留了下来。恢复后，它会成为一个单独的项目。',
    quotedTitle: '“{{title}}”',
    separator: '、',
    named_other: '{{names}}在两处都被修改过，另一个版本已放入回收站。',
    partlyNamed:
      '{{names}}和另外 {{otherCount, number}} 项内容在两处都被修改过，其他版本已放入回收站。',
  },
  cleanupFailed: '无法从本机清除已删除的项目。',
};
