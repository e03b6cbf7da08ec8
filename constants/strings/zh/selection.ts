import type { selection as english } from '@/constants/strings/en/selection';
import type { Translation } from '@/constants/strings/translation';

export const selection: Translation<typeof english> = {
  start: '批量选择',
  select: '多选',
  selectAll: '全选',
  selectNone: '取消全选',
  end: '退出多选',
  count: '已选 {{count, number}} 个',
  remindersHint: '将替换所有已选日子的提醒。全部不选即可关闭提醒。',
  progress: { edit: '正在修改…', archive: '正在归档…', trash: '正在移到回收站…' },
  done: {
    edit_other: '已修改 {{count, number}} 个日子',
    archive_other: '已归档 {{count, number}} 个日子',
    trash_other: '已将 {{count, number}} 个日子移到回收站',
  },
};
