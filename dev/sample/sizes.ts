export const SAMPLE_SIZES = {
  small: { days: 10, moments: 4, goals: 4, checkIns: 120, entries: 12, photos: 12 },
  'ten years': { days: 300, moments: 50, goals: 12, checkIns: 30_000, entries: 4000, photos: 3000 },
  tenfold: {
    days: 3000,
    moments: 500,
    goals: 120,
    checkIns: 300_000,
    entries: 40_000,
    photos: 3000,
  },
} as const;

export type SampleSize = keyof typeof SAMPLE_SIZES;
