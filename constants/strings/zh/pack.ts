import type { pack as english } from '@/constants/strings/en/pack';
import type { Translation } from '@/constants/strings/translation';

export const pack: Translation<typeof english> = {
  name: '扩展包',
  headline: '每个故事，都有自己的时间线',
  benefits: {
    timelines: '时间线数量不限',
    timelinesHint: '旅行、孩子、花园，分开记录。',
    identity: '各有名称和图标',
    identityHint: '回忆可随时在时间线之间移动。',
    once: '一次付费',
    onceHint: '无需订阅，使用同一商店账户即可恢复。',
  },
  priceCaption: '一次性购买',
  requestedTimeline: '获得扩展包后，将立即创建“{{name}}”。',
  buy: '购买',
  restore: '恢复购买',
  restorePurchases: '恢复购买',
  ownership: { owned: '已拥有', pending: '待处理', none: '未购买' },
  busy: '正在等待商店…',
  outcome: {
    owned: '你已拥有扩展包，谢谢支持！',
    pending: '购买正在处理中。商店批准后，扩展包会自动解锁。',
    none: '此商店账户没有购买记录。',
    incomplete: '恢复购买未完成，可随时重试。',
  },
  buyFailed: '购买未能完成。请检查付款方式后重试。',
  unavailable: '商店暂时不可用。请检查网络后重试。',
  blocked: '目前不允许购买。请检查此设备的购买限制，以及商店账户和付款方式。',
  saveFailed: '无法更新购买状态。',
  required: '更多时间线需要扩展包。',
  readOnly: '只读',
  readOnlyMessage: '没有扩展包时，这条时间线为只读。其中的回忆不受影响。',
  getPack: '获取扩展包',
};
