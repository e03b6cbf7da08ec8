import type { backup as english } from '@/constants/strings/en/backup';
import type { Translation } from '@/constants/strings/translation';

export const backup: Translation<typeof english> = {
  cleanupFailed: '有一个临时文件未能删除，将在下次启动应用时清理。',
  progress: {
    percent: '{{percent}}%',
    keepOpen: '完成前请保持应用打开。',
  },
  zip: {
    notZip: '这不是 zip 文件。',
    truncated: '文件不完整，请重新下载或复制。',
    corrupt: '文件已损坏，请换一份副本再试。',
    encrypted: '文件设有密码，请去掉密码后重新压缩。',
    unsupportedMethod: '文件使用了不常见的压缩方式，请用标准设置重新压缩。',
    tooManyEntries: '其中的文件超过 {{limit, number}} 个。',
    entryTooLarge: '其中有文件大于 {{limit, number}} MB。',
  },
};
