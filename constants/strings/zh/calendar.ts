import type { calendar as english } from '@/constants/strings/en/calendar';
import type { Translation } from '@/constants/strings/translation';

export const calendar: Translation<typeof english> = {
  nothing: '这一天没有内容',
  checkedIn: '已打卡',
  addDay: '添加日子',
  addMemory: '添加回忆',
  mode: '视图',
  modes: { month: '月', year: '年' },
  lunarDates: '农历',
  year: '{{year}}年',
  chooseYear: '{{year}}年，选择年份',
  previousYear: '上一年',
  nextYear: '下一年',
  markedDates_other: '{{count}} 天有标记',
  daysIn: '{{period}}的日子',
  wholeYear: '全年',
  noDays: '还没有日子',
  moreTimes_other: '之后还有 {{count}} 次',
};
