import type { lock as english } from '@/constants/strings/en/lock';
import type { Translation } from '@/constants/strings/translation';

export const lock: Translation<typeof english> = {
  title: '归档锁',
  hint: '需要验证面容、指纹或密码',
  prompt: '解锁你的归档',
  unlock: '解锁归档',
  archiveLocked: '归档已锁定',
  itemLocked: '此项目已锁定',
  lockedMessage: '验证面容、指纹或密码后即可查看。',
  editsKept: '解锁后可继续编辑，你的更改仍然保留。',
  passcodeRequired: '归档锁使用本机的锁屏密码。请在系统设置中设好密码后再试。',
  passcodeMissing: '本机没有锁屏密码，因此无需验证即可打开归档。在系统设置中设好密码后会重新锁定。',
  authenticationFailed: '设备无法确认是你本人，请稍后再试。',
  editRefused: '归档已锁定，请解锁后再试。',
  refreshFailed: '无法更新归档锁的状态。',
  app: {
    title: '应用锁',
    hint: '打开应用需要验证面容、指纹或密码。提醒和小组件仍会显示标题和封面。',
    delay: '离开应用后锁定',
    immediately: '立即',
    afterMinutes_other: '{{count, number}} 分钟',
    prompt: '解锁 Countdown Memory',
    changePrompt: '更改应用锁',
    locked: '应用已锁定',
    lockedMessage: '验证面容、指纹或密码后即可打开。',
    unlock: '解锁',
    passcodeRequired: '应用锁使用本机的锁屏密码。请在系统设置中设好密码后再试。',
    passcodeMissing:
      '本机没有锁屏密码，因此无需验证即可打开应用。在系统设置中设好密码后会重新锁定。',
    protectionFailed: '应用锁未能在多任务界面中隐藏应用内容。',
  },
};
