import { BACKDROP_COLORS } from '@/constants/backdrops';
import { ACCENTS, PALETTES } from '@/constants/tokens';
import { getContrastRatio } from '@/domain/cards/contrast';
import { BACKGROUNDS } from '@/domain/settings';

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  test.each(BACKGROUNDS)('muted text has a contrast of 4.5 on the %s gradient', (background) => {
    for (const stopColor of BACKDROP_COLORS[background][scheme].gradient) {
      expect(getContrastRatio(PALETTES[scheme].muted, stopColor)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(BACKGROUNDS)('each accent has a contrast of 4.5 on the %s gradient', (background) => {
    for (const stopColor of BACKDROP_COLORS[background][scheme].gradient) {
      const ratios = ACCENTS.map((accent) => getContrastRatio(accent[scheme], stopColor));
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
