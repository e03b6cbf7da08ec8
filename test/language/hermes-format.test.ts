import { DAY_MS } from '@/constants/time';
import { createFormat } from '@/services/language/format';

const NodeDateTimeFormat = Intl.DateTimeFormat;
const GREGORIAN_START = Date.parse('1582-10-15');
const JULIAN_OFFSET_MS = 10 * DAY_MS;

/** Reproduces where Hermes, which calls the platform's formatter, differs from Node. */
function createHermesFormatter(locale, options) {
  const hourCycle = options.hourCycle === 'h23' ? 'h24' : options.hourCycle;
  const formatter = new NodeDateTimeFormat(locale, { ...options, hourCycle });
  return {
    format: (instant) =>
      formatter.format(instant < GREGORIAN_START ? instant - JULIAN_OFFSET_MS : instant),
  };
}

beforeEach(() => jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createHermesFormatter));
afterEach(() => jest.restoreAllMocks());

test('a 24-hour time after midnight starts with 00', () => {
  expect(createFormat('en-GB', { uses24Hours: true }).time('00:30')).toBe('00:30');
});

test('a 12-hour time after midnight starts with 12', () => {
  expect(createFormat('en-US', { uses24Hours: false }).time('00:30:05')).toMatch(/^12:30:05\sAM$/);
});

test('a date before October 1582 keeps its day', () => {
  expect(createFormat('en-US', {}).date('1564-04-23', 'full')).toBe('Thu, Apr 23, 1564');
});
