import type { reminders as english } from '@/constants/strings/en/reminders';
import type { Translation } from '@/constants/strings/translation';

export const reminders: Translation<typeof english> = {
  body: {
    moment: { now: '时间到了。', today: '已于 {{time}} 到点', yesterday: '已于昨天 {{time}} 到点' },
    goal: {
      today: '今天还没有打卡。',
      yesterday: '昨天还没有打卡。',
      last: '{{body}}请打开应用，以便继续收到提醒。',
    },
    milestone: {
      today: { days: '今天满 {{count, number}} 天', years_other: '今天满 {{count, number}} 周年' },
      yesterday: {
        days: '昨天已满 {{count, number}} 天',
        years_other: '昨天已满 {{count, number}} 周年',
      },
    },
  },
  momentChannel: '时刻（{{sound}}）',
  checkIn: '打卡',
  checkedIn: '已为{{date}}打卡',
  scheduleFailed: '无法更新提醒。',
  notice: {
    denied: '通知已关闭 — 打开设置',
    undetermined: '允许通知以接收提醒',
    switchedOff: '提醒已关闭 — 点按开启',
    inexact: '精确闹钟已关闭 — 打开设置',
    inexactHint: '提醒最多可能晚到一小时。',
    moved: '勿扰时段会将此提醒推迟到 {{time}}。',
  },
  status: { off: '通知已关闭', none: '不会提醒' },
  notifications: '通知',
  dayReminderTime: '日子提醒时间',
  doNotDisturb: {
    title: '勿扰时段',
    start: '开始',
    end: '结束',
    hint: '提醒将推迟到 {{time}}',
    emptyWindow: '请选择两个不同的时间',
  },
  upcoming: {
    title: '即将到来的提醒',
    preview: '“{{body}}”',
    moved: '原定 {{time}}，因勿扰时段推迟',
    limit: '已安排最近的 {{limit}} 条提醒。之后的提醒会陆续补上。',
    emptyTitle: '还没有提醒',
    emptyMessage: '添加一个时刻，或为日子、目标设置提醒，它就会显示在这里。',
    offTitle: '没有已安排的提醒',
    offMessage: '开启通知后，提醒会立即恢复。',
    helpTitle: '提醒迟到或没有收到？',
    helpAndroid: '请在系统设置中将此应用的电池用量设为“无限制”。',
    helpIos: '请在系统设置中让专注模式允许此应用，并选择“立即推送”。',
  },
  test: { send: '发送测试提醒', title: '测试提醒', body: '你的提醒会像这样送达。' },
};
