import type { fromPhotos as english } from '@/constants/strings/en/from-photos';
import type { Translation } from '@/constants/strings/translation';

export const fromPhotos: Translation<typeof english> = {
  title: '从照片添加',
  startTitle: '把照片变成回忆',
  startMessage: '最多选择 {{limit}} 张照片，每个拍摄日都会成为一段回忆。',
  choose: '选择照片',
  chooseMore: '选择更多照片',
  reading: '正在读取照片',
  failed: '无法载入照片。',
  summary_other: '{{count}} 张照片，已按拍摄日期分组。',
  parts: '{{photoCount}}，分 {{partCount}} 段',
  noDate: '照片中没有日期',
  pickDate: '选择日期',
  changeDate: '更改日期',
  dateTitle: '这是哪一天？',
  unreadable_other: '有 {{count}} 张照片无法读取',
  unnamed: '未命名的照片',
  add: '添加 {{total}} 段',
  added_other: '已添加 {{count}} 段回忆',
};
