import type { today as english } from '@/constants/strings/en/today';
import type { Translation } from '@/constants/strings/translation';

export const today: Translation<typeof english> = {
  setting: '显示“今天”',
  settingHint: '在日子列表顶部显示今天的日子、时刻和目标',
  loadFailed: '无法加载今天的内容',
  arrival: '今天：{{headline}}',
  moment: '即将到来：{{title}}，{{statusLabel}}',
  goalProgress: '{{checkedCount}}/{{goalCount}}',
  openGoal: '打开{{title}}',
  openGoals: '今天的目标：{{progress}}',
  showMore: '显示更多',
  showLess: '收起',
  throughTheYears: '这些年',
  showEarlier: '显示更早的回忆',
  offer: {
    today: '记下今天的回忆',
    weekday: '补记{{weekday}}的回忆',
    named: '补记回忆：{{title}}',
    dismiss: '这次不记了：{{title}}',
  },
  link: {
    title: '关联日子',
    none: '不关联',
    search: '搜索日子',
    noMatch: '没有找到这个日子',
    more: '还有 {{hiddenCount, number}} 个，可搜索查找',
    before_other: '还有 {{count, number}} 天',
    after_other: '过后 {{count, number}} 天',
  },
};
