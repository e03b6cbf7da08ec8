import { parseTypedDate } from '@/domain/calendar/typed-date';
import { createFormat } from '@/services/language/format';

const TODAY = '2027-06-01';

test.each([
  ['pt-BR', 'dayFirst'],
  ['es-MX', 'dayFirst'],
  ['tr-TR', 'dayFirst'],
  ['ru-RU', 'dayFirst'],
  ['th-TH', 'dayFirst'],
  ['ar-EG', 'dayFirst'],
  ['en-GB', 'dayFirst'],
  ['en-US', 'monthFirst'],
  ['zh-Hans-CN', 'monthFirst'],
])('a %s device types %s in both app languages', (tag, order) => {
  const region = tag.slice(-2);
  for (const code of ['en', 'zh']) {
    const format = createFormat(`${code}-${region}`, { languages: [tag], region });
    expect(format.getDateInputFormat().order).toBe(order);
  }
});

test.each(['٠٣/٠٤/٢٠٢٧', '۰۳/۰۴/۲۰۲۷', '०३/०४/२०२७', '๐๓/๐๔/๒๐๒๗'])('%s is 3 April', (text) => {
  expect(parseTypedDate(text, 'dayFirst', TODAY)).toEqual({
    date: '2027-04-03',
    isYearless: false,
  });
});

test.each([
  ['9 May', '2028-05-09'],
  ['June 1st', '2027-06-01'],
  ['9/7', '2027-07-09'],
  ['9月7日', '2027-09-07'],
  ['29 Feb', '2028-02-29'],
])('%s has no year, and is next on %s', (text, date) => {
  expect(parseTypedDate(text, 'dayFirst', TODAY)).toEqual({ date, isYearless: true });
});

test.each(['31 April', 'May 2027', '2027-05', '15/6/19', '9'])('%s is no date', (text) => {
  expect(parseTypedDate(text, 'dayFirst', TODAY)).toBeNull();
});
