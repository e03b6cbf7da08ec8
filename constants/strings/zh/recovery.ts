import type { recovery as english } from '@/constants/strings/en/recovery';
import type { Translation } from '@/constants/strings/translation';

export const recovery: Translation<typeof english> = {
  title: {
    corrupt: '数据文件已损坏',
    missing: '找不到数据文件',
  },
  snapshot: '本机有一份 {{date}} {{time}} 的安全副本。此后的更改可以从备份或云端补回。',
  noSnapshot: '本机没有安全副本，但可以从备份或云端找回你的项目。',
  choices: {
    snapshot: '恢复安全副本',
    backup: '用备份恢复',
    cloud: '用云端恢复',
    empty: '不恢复，直接继续',
    retry: '再次尝试打开',
  },
  footnote: {
    corrupt: '照片和仍可读取的内容都会保留。损坏的文件将另行存放，直到你在设置中删除。',
    missing: '照片会保留在本机。',
  },
  damagedFile: {
    title: '恢复',
    delete: '删除损坏的文件',
    question: '删除损坏的文件？',
    warning: '其中可能有未能恢复的项目，以及你此后删除的文字。应用已不再使用它。',
  },
  stillDamaged: '无法读取数据文件。',
  snapshotFailed: '今天的安全副本未能保存',
  snapshotUnverified: '副本未通过校验，应用稍后会重试。',
};
