import type { sync as english } from '@/constants/strings/en/sync';
import type { Translation } from '@/constants/strings/translation';

export const sync: Translation<typeof english> = {
  title: '云同步',
  states: {
    checking: '正在检查…',
    localOnly: '仅本机',
    waiting: '等待同步',
    syncing: '正在同步…',
    upToDate: '已是最新',
  },
  errors: {
    offline: '没有网络连接',
    unavailable: '{{provider}} 暂无响应',
    signedOut: '未登录 {{provider}}',
    quotaExceeded: '{{provider}} 存储空间已满',
  },
  dateAndTime: '{{date}} {{time}}',
  pendingChanges_other: '{{count, number}} 项更改',
  pendingUploads_other: '{{count, number}} 张照片待上传',
  pendingDownloads_other: '{{count, number}} 张照片待下载',
  lastSynced: '上次同步',
  syncNow: '立即同步',
  connect: '连接 {{provider}}',
  connectHint: '所有内容都已保存在本机。连接后，你的其他设备也能看到。',
  signInHint: '所有内容都已保存在本机。如需同步，请在系统设置中登录 {{provider}}。',
  waitingHint: '更改已保存在本机，稍后会自动同步。',
  accountChanged: {
    reason: '当前登录的是另一个 {{provider}} 账户',
    question: '要与此账户同步吗？',
    explanation:
      '本机上次同步的是另一个 {{provider}} 账户。同步会上传本机的全部内容（包括归档），并与此账户中的内容合并。',
  },
  cloudWiped: {
    reason: '{{provider}} 中的数据已被删除',
    question: '要重新上传全部内容吗？',
    explanation: '本应用在 {{provider}} 中的数据已被删除。所有内容仍在本机，未经你同意不会上传。',
  },
  confirmUpload: '上传并同步',
  declineUpload: '仅保留在本机',
  conflicts_other: '有 {{count, number}} 项内容在两台设备上都被修改过，另一个版本已放入回收站。',
  openTrash: '打开回收站',
  skippedRecords: '部分内容无法在本机读取',
  skippedRecordsHint: '它们仍保存在 {{provider}} 中，更新应用后即可查看。',
  about: {
    title: '同步说明',
    content: '你添加的内容都会同步',
    contentHint: '包括日子、时刻、时间线、目标和照片。设置只保存在各自的设备上。',
    privacy: '只存放在你自己的账户中',
    privacyHint: '数据直接存入 {{provider}}。我们没有服务器，也看不到你的数据。',
    platforms: 'Apple 与 Android 之间',
    platformsHint: '两者不能互相同步，请用备份文件迁移数据。',
  },
};
