import { splitWebAddresses } from '@/domain/web-addresses';

describe.each([
  ['See https://example.com/a?b=1&c=2#d.', ['https://example.com/a?b=1&c=2#d']],
  [
    '(http://example.com), then https://example.org!',
    ['http://example.com', 'https://example.org'],
  ],
  ['(https://example.com/Kyoto_(city))', ['https://example.com/Kyoto_(city)']],
  ['看https://example.com/a很好。', ['https://example.com/a']],
  ['Https://example.com/Łódź', ['https://example.com/Łódź']],
  ['javascript:alert(1) file:///notes tel:123 countdownmemory://trash https:// example.com', []],
])('%s', (text, urls) => {
  const segments = splitWebAddresses(text);

  test('links only its web addresses', () => {
    expect(segments.flatMap(({ url }) => url ?? [])).toEqual(urls);
  });

  test('keeps its text', () => {
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
});
