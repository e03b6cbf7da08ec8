import type { calculator as english } from '@/constants/strings/en/calculator';
import type { Translation } from '@/constants/strings/translation';

export const calculator: Translation<typeof english> = {
  mode: '计算方式',
  between: '日期间隔',
  shift: '日期 ± N 天',
  start: '开始日期',
  end: '结束日期',
  pickStart: '选择开始日期',
  pickEnd: '选择结束日期',
  direction: '方向',
  after: '+ 之后',
  before: '− 之前',
  numberOfDays: '天数',
  numberExample: '例如 100',
  notWhole: '请输入整数天数',
  outOfRange: '日期范围为公元 1 年至 9999 年，最多可输入 {{maxDays, number}} 天',
  result: '结果',
  later_other: '天后',
  earlier_other: '天前',
  weekday: '星期',
  inWeeks: '按周计',
  weeks_other: '{{count, number}} 周',
  workingDays: '工作日',
  workingDaysHint: '周一至周五，未扣除节假日',
  lunar: '农历',
  saveAsDay: '保存为日子',
};
