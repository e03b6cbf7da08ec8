import { en } from '@/constants/strings/en';
import { zh } from '@/constants/strings/zh';

function listMessages(catalogue, keyPrefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listMessages(value, `${keyPrefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/(?<={{)\w+/g))].sort();
}

function mapPlaceholdersByKey(messages) {
  return Object.fromEntries(messages.map(([key, message]) => [key, listPlaceholders(message)]));
}

const listKeys = (messages) => messages.map(([key]) => key).sort();
const isSingularKey = (key) => key.endsWith('_one');

// Chinese has no singular form.
const englishMessages = listMessages(en).filter(([key]) => !isSingularKey(key));
const chineseMessages = listMessages(zh);

test('both catalogues have the same keys', () => {
  expect(listKeys(chineseMessages)).toEqual(listKeys(englishMessages));
});

test('each message has the same placeholders in both catalogues', () => {
  expect(mapPlaceholdersByKey(chineseMessages)).toEqual(mapPlaceholdersByKey(englishMessages));
});

test('each English plural message has both forms', () => {
  const keys = listKeys(listMessages(en));
  const expectedPluralKeys = keys
    .filter(isSingularKey)
    .map((key) => key.replace(/_one$/, '_other'));
  expect(keys.filter((key) => key.endsWith('_other'))).toEqual(expectedPluralKeys);
});
