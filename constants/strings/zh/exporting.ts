import type { exporting as english } from '@/constants/strings/en/exporting';
import type { Translation } from '@/constants/strings/translation';

export const exporting: Translation<typeof english> = {
  title: '年度纪念册与导出',
  hint: '把回忆导出为 PDF 或文本文件。',
  footnote: '不包含归档和回收站中的内容。这些文件未加密，也不能像备份那样用于恢复。',
  saved: '已保存到所选文件夹',
  failed: '未能完成导出',
  missingPhotos_other: '有 {{count, number}} 张照片不在此次导出中',
  missingPhotosAdvice: '其余内容均已导出。不在本机的照片需要从云端获取，请联网同步后重新导出。',
  empty: {
    title: '还没有可导出的回忆',
    message: '写下回忆后，就可以把它们做成纪念册，或保存为文本文件。',
    action: '添加回忆',
  },
  book: {
    title: '年度纪念册',
    description: '把一年做成一份 PDF：这一年的回忆和照片、到来的日子，以及坚持的目标。',
    year: '年份',
    save: '保存 PDF',
    share: '分享 PDF',
    running: '正在生成纪念册',
    noMemories: '这条时间线在该年份没有回忆。',
    volumes: '共 {{total, number}} 册，每册一个 PDF',
    defaultName: '回忆',
    volume: '第 {{number}} 册，共 {{total}} 册',
    date: '{{day}}日 {{weekday}}',
    daysReached: '到来的日子',
    goalsKept: '坚持的目标',
    times_other: '{{count, number}} 次',
    goalTotals_other: '打卡 {{count, number}} 次 · 最长连续 {{bestStreak, number}} 次',
  },
  counts: {
    memories_other: '{{count, number}} 条回忆',
    photos_other: '{{count, number}} 张照片',
    daysReached_other: '{{count, number}} 个到来的日子',
    checkIns_other: '{{count, number}} 次打卡',
  },
  markdown: {
    title: '可阅读的导出',
    description:
      '把全部回忆放进一个随处可打开的压缩包：每年一个 Markdown 文本文件，照片按日期命名。',
    save: '保存压缩包',
    share: '分享压缩包',
    running: '正在导出回忆',
  },
};
