import { createTranslate } from '@/services/language/translate';

test('a cached template follows the plural form of each count', () => {
  const t = createTranslate('en');
  const texts = [1, 2, 0, 1].map((count) => t('fromPhotos.added', { count }));
  expect(texts).toEqual([
    '1 memory added',
    '2 memories added',
    '0 memories added',
    '1 memory added',
  ]);
});

test.each(['{{amountText}}', '$t(common.save)', "$& $' $$"])('the value %s stays text', (title) => {
  const t = createTranslate('en');
  expect(t('goals.addOne', { title, amountText: '1 of 8' })).toBe(`Add one: ${title}, 1 of 8`);
});
