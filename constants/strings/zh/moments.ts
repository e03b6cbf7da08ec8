import type { moments as english } from '@/constants/strings/en/moments';
import type { Translation } from '@/constants/strings/translation';

export const moments: Translation<typeof english> = {
  add: '添加时刻',
  new: '新建时刻',
  edit: '编辑时刻',
  emptyTitle: '添加第一个时刻',
  emptyMessage: '精确到秒的倒计时，时间一到就提醒你。',
  tomorrow: '明天',
  yesterday: '昨天',
  ago: '前',
  remainingCaption: '剩余',
  elapsedCaption: '已过去',
  durationLeft: '还有{{duration}}',
  reachedAgo: '已到，过去了{{duration}}',
  inDuration: '{{duration}}后',
  underOneMinute: '不到 1 分钟',
  hours_other: '{{count}} 小时',
  minutes_other: '{{count}} 分钟',
  titlePlaceholder: '在等什么时刻？',
  time: '时间',
  seconds: '秒',
  sound: '提示音',
  soundHint: '设备静音时，提醒不会发声。',
  sounds: { chime: '风铃', bell: '钟声', marimba: '马林巴', pulse: '脉冲' },
};
