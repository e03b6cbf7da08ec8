import { createFormat } from '@/services/language/format';

const NodeDateTimeFormat = Intl.DateTimeFormat;

/** Reproduces where Hermes, which calls the platform's formatter, differs from Node. */
function createHermesFormatter(locale, options) {
  const hourCycle = options.hourCycle === 'h23' ? 'h24' : options.hourCycle;
  return new NodeDateTimeFormat(locale, { ...options, hourCycle });
}

beforeEach(() => jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createHermesFormatter));
afterEach(() => jest.restoreAllMocks());

test('a 24-hour time after midnight starts with 00', () => {
  expect(createFormat('en-GB', { uses24Hours: true }).time('00:30')).toBe('00:30');
});

test('a 12-hour time after midnight starts with 12', () => {
  expect(createFormat('en-US', { uses24Hours: false }).time('00:30:05')).toMatch(/^12:30:05\sAM$/);
});
