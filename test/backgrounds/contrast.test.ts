import { BACKDROP_COLORS } from '@/constants/backdrops';
import { PALETTES } from '@/constants/tokens';
import { BACKGROUNDS } from '@/domain/settings';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  test.each(BACKGROUNDS)('muted text has a contrast of 4.5 on the %s gradient', (background) => {
    for (const stopColor of BACKDROP_COLORS[background][scheme].gradient) {
      expect(getContrastRatio(PALETTES[scheme].muted, stopColor)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
