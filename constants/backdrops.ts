export const DAWN = {
  light: ['#FCE3CF', '#F5F4F0', '#E6EEF1'],
  dark: ['#33222B', '#1A1A1A', '#142027'],
} as const;
