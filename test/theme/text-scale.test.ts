import { getScaledType, limitTextScale } from '@/constants/theme';

test.each([
  { textScale: 2, windowWidth: 320, expected: 2 },
  { textScale: 4, windowWidth: 320, expected: 2 },
  { textScale: 4, windowWidth: 1024, expected: 2.5 },
])(
  'a text scale of $textScale is $expected at $windowWidth points',
  ({ textScale, windowWidth, expected }) => {
    expect(limitTextScale(textScale, windowWidth)).toBe(expected);
  },
);

test('body text doubles at a text scale of 2', () => {
  expect(getScaledType('body', 2).fontSize).toBe(32);
});

test.each([0.9, 1.3, 2, 2.5])(
  'a heading is at least the body size at a text scale of %d',
  (textScale) => {
    const getFontSize = (variant) => Math.round(getScaledType(variant, textScale).fontSize);
    expect(getFontSize('heading')).toBeGreaterThanOrEqual(getFontSize('body'));
  },
);
