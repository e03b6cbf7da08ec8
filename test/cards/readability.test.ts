import fc from 'fast-check';

import { BACKDROP_COLORS } from '@/constants/backdrops';
import { CARD_TEXT_COLORS } from '@/constants/cards';
import { PALETTES } from '@/constants/tokens';
import { getCardScheme, getContrastRatio, getScrimColor } from '@/domain/cards/contrast';
import { fitFontSize, truncateText } from '@/domain/cards/text-fit';

const TEXT_COLORS = CARD_TEXT_COLORS.flatMap(({ light, dark }) => [light, dark]);

const formatColor = (channels) => `#${Buffer.from(channels).toString('hex')}`;

function blendScrim(scrimColor, pixel) {
  const scrim = Buffer.from(scrimColor.slice(1), 'hex');
  const opacity = scrim[3] / 255;
  return formatColor(
    pixel.map((channel, index) => Math.round(scrim[index] * opacity + channel * (1 - opacity))),
  );
}

describe('contrast', () => {
  test.each([
    ['#000000', 21],
    ['#767676', 4.54],
  ])('%s on white has the WCAG ratio %d', (color, expected) => {
    expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected);
  });

  test.each(TEXT_COLORS)('%s has a ratio of 4.5 on the page and on every gradient', (textColor) => {
    const scheme = getCardScheme(textColor);
    const stopColors = Object.values(BACKDROP_COLORS).flatMap((colors) => colors[scheme].gradient);
    for (const color of [PALETTES[scheme].page, ...stopColors]) {
      expect(getContrastRatio(textColor, color)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('the scrim gives any text colour a ratio of 3 on any photo pixel', () => {
    const channels = fc.uint8Array({ minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(channels.map(formatColor), channels, (textColor, pixel) => {
        const blendedColor = blendScrim(getScrimColor(textColor), pixel);
        expect(getContrastRatio(textColor, blendedColor)).toBeGreaterThanOrEqual(3);
      }),
      { seed: 12, numRuns: 200 },
    );
  });
});

describe('truncateText', () => {
  const BOX = { lineWidth: 100, lineCount: 2, fontSize: 10 };

  test.each([
    ['returns text that fits unchanged', 'First snow.', /^First snow\.$/],
    ['ends on a whole word', 'remember '.repeat(555), /^(remember )+remember…$/],
    ['counts a Chinese character as one em', '雪'.repeat(5000), /^雪{18}…$/],
    ['never splits an emoji', '👨‍👩‍👧'.repeat(100), /^(👨‍👩‍👧)+…$/u],
    ['counts explicit line breaks', 'one\ntwo\nthree', /^one\ntwo…$/],
    ['cuts a word longer than the box', 'a'.repeat(5000), /^a{20,40}…$/],
  ])('%s', (_, text, expected) => {
    expect(truncateText(text, BOX)).toMatch(expected);
  });
});

test('fitFontSize halves the size for text twice as long', () => {
  expect([fitFontSize('今天', 200), fitFontSize('今天今天', 200)]).toEqual([90, 45]);
});
