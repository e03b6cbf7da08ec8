import type { Scheme } from './tokens';

export interface BackdropColors {
  /** Top to bottom. Muted text keeps a contrast of 4.5 on every stop. */
  readonly gradient: readonly [string, string, string];
  /** The colours of the shapes drawn over the gradient. */
  readonly primary: string;
  readonly secondary: string;
  readonly tertiary: string;
}

export const BACKDROP_COLORS = {
  dawn: {
    light: {
      gradient: ['#FCE3CF', '#F5F4F0', '#E6EEF1'],
      primary: '#FFF8E6',
      secondary: '#FFDDE0',
      tertiary: '#D9E5EA',
    },
    dark: {
      gradient: ['#33222B', '#1A1A1A', '#142027'],
      primary: '#5E3630',
      secondary: '#2A2142',
      tertiary: '#1B2C36',
    },
  },
  particles: {
    light: {
      gradient: ['#E2F2E4', '#F4F6EC', '#FBF0D9'],
      primary: '#F2B84B',
      secondary: '#6FBF9A',
      tertiary: '#F29C8A',
    },
    dark: {
      gradient: ['#0D211D', '#131C1A', '#1D2012'],
      primary: '#F5D76B',
      secondary: '#7FE0B0',
      tertiary: '#C6EB7A',
    },
  },
  grid: {
    light: {
      gradient: ['#F8F8F4', '#F5F5F1', '#F1F2EF'],
      primary: '#DEE5E8',
      secondary: '#C5D4DC',
      tertiary: '#DAE9F1',
    },
    dark: {
      gradient: ['#10212F', '#111E2A', '#121B24'],
      primary: '#1B3142',
      secondary: '#27465D',
      tertiary: '#1A3850',
    },
  },
  circles: {
    light: {
      gradient: ['#F6F0FA', '#F7F3F3', '#F0F4FA'],
      primary: '#FFD3DE',
      secondary: '#DDD8FF',
      tertiary: '#C6E9F0',
    },
    dark: {
      gradient: ['#1B1626', '#18171F', '#141A22'],
      primary: '#54264A',
      secondary: '#332F70',
      tertiary: '#15444F',
    },
  },
  starry: {
    light: {
      gradient: ['#DFE6FC', '#EEEBF9', '#FBEFEA'],
      primary: '#8E9AD6',
      secondary: '#E5B552',
      tertiary: '#FFFFFF',
    },
    dark: {
      gradient: ['#0E1733', '#151A29', '#1A1A1A'],
      primary: '#DCE4FF',
      secondary: '#FFE9B0',
      tertiary: '#313C66',
    },
  },
  sundial: {
    light: {
      gradient: ['#FBEDCF', '#F8F1E2', '#F3E7D6'],
      primary: '#DDC69C',
      secondary: '#C4A373',
      tertiary: '#FBD27A',
    },
    dark: {
      gradient: ['#352A1C', '#27211A', '#1C1916'],
      primary: '#56452B',
      secondary: '#000000',
      tertiary: '#6B5226',
    },
  },
} as const satisfies Record<string, Record<Scheme, BackdropColors>>;
