import type { welcome as english } from '@/constants/strings/en/welcome';
import type { Translation } from '@/constants/strings/translation';

export const welcome: Translation<typeof english> = {
  start: '开始使用',
  continue: '继续',
  progress: '第 {{step}} 步，共 {{total}} 步',
  intro: { title: 'Countdown Memory', message: '记下你期待的日子，也留住你珍惜的日子。' },
  features: {
    days: { summary: '倒数或正数任何日期', caption: '天后' },
    moments: { summary: '精确到每一秒', caption: '秒' },
    timeline: { summary: '文字和照片', caption: '段回忆' },
    goals: { summary: '每天进步一点', caption: '连续天数' },
  },
  accent: { title: '选一个主题色', message: '页面和数字都会用上它，可随时在设置中更改。' },
  appearance: { title: '浅色还是深色？', message: '选择一种，或让它跟随设备切换。' },
  notifications: {
    title: '不错过重要的日子',
    message: '日子临近、时刻到来或目标还没打卡时，都会提醒你。',
    hint: '接下来，设备会询问是否允许通知。无论是否允许，其他功能都能正常使用。',
  },
  examples: {
    day: { title: '妈妈的生日', body: '还有 3 天' },
    moment: { title: '面包出炉', body: '时间到了' },
    goal: { title: '读 20 页书', body: '打个卡，保持连续记录' },
  },
};
