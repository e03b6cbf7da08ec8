import type { widgets as english } from '@/constants/strings/en/widgets';
import type { Translation } from '@/constants/strings/translation';

export const widgets: Translation<typeof english> = {
  titles: {
    DaysWidget: '日子',
    MomentsWidget: '时刻',
    GoalsWidget: '目标',
    OverviewWidget: '全部总览',
  },
  empty: {
    DaysWidget: '添加第一个日子',
    MomentsWidget: '添加第一个时刻',
    GoalsWidget: '添加第一个目标',
    OverviewWidget: '添加一个值得期待的日子',
  },
  more: '还有 {{hiddenCount}} 项',
  toDo: '待打卡',
  checkIn: '打卡',
  undoCheckIn: '撤销打卡',
  done: '已完成',
  noMatch: '未找到。请在“编辑小组件”中选择项目。',
  unavailable: '此项目已归档或删除',
  updateFailed: '无法更新小组件。',
  picker: {
    title: '选择显示内容',
    hint: '小尺寸的小组件显示一个项目。在主屏幕上将它拉宽即可显示列表。',
    automatic: '自动',
    automaticHint: '置顶或最近的一项',
    noResults: '没有匹配的标题',
  },
};
