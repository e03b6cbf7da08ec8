import type { backgrounds as english } from '@/constants/strings/en/backgrounds';
import type { Translation } from '@/constants/strings/translation';

export const backgrounds: Translation<typeof english> = {
  title: '背景',
  styles: {
    dawn: '晨曦渐变',
    particles: '漂浮微粒',
    grid: '极简网格',
    circles: '灵动圆环',
    starry: '星空',
    sundial: '日晷',
  },
};
