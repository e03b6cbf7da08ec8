import type { studio as english } from '@/constants/strings/en/studio';
import type { Translation } from '@/constants/strings/translation';

export const studio: Translation<typeof english> = {
  title: '卡片工坊',
  preview: '卡片预览：{{description}}',
  layout: '版式',
  layouts: { centered: '居中', left: '靠左', split: '分栏' },
  format: '尺寸',
  formats: { post: '标准 4:5', story: '全屏 9:16' },
  message: {
    title: '我的寄语',
    add: '写一句寄语',
    label: '显示在卡片上',
    placeholder: '一直惦记着你',
  },
  darkTextColors: '深色文字',
  lightTextColors: '浅色文字',
  textColor: '文字颜色',
  black: '黑色',
  white: '白色',
  lightColor: '浅{{color}}',
  photo: '照片 {{number}}',
  cover: '封面图片',
  save: '保存到相册',
  saved: '已保存到相册',
  share: '分享',
  send: {
    title: '作为日程发送',
    withoutNote: '发送，不带备注',
    withNote: '连同备注一起发送',
    archived: '已归档的内容不会被发送。请先取消归档。',
  },
  memorialCaption_other: '天后',
  goalTotals_other: '最长连续 {{bestStreak, number}} 天 · 累计打卡 {{count, number}} 次',
  photoMissing: '这张卡片的照片还不在本机上。请稍后再试，或在卡片工坊中选一个背景。',
  captureFailed: '卡片未能生成。请重试，或在卡片工坊中换一个背景。',
};
