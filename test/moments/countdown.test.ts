import { countMoment, getElapsedFraction, soundOf } from '@/domain/moments/countdown';
import { countPastMoments, orderMoments } from '@/domain/moments/list-order';
import { formatDuration, formatRelativeTarget } from '@/services/moments/format';
import { readMomentSummaries } from '@/services/moments/list';
import { createPhone } from '@/test/support/phone';
import { shelvedItems } from '@/test/support/shelved-items';

const targetAt = '2027-01-07T12:00:00.000Z';

test.each([
  ['2027-01-06T12:00:00.000Z', false, 1, '00:00:00'],
  ['2027-01-06T12:00:01.000Z', false, 0, '23:59:59'],
  ['2027-01-07T11:58:30.000Z', false, 0, '00:01:30'],
  ['2027-01-07T11:59:59.999Z', false, 0, '00:00:01'],
  ['2027-01-07T12:00:00.000Z', true, 0, '00:00:00'],
  ['2027-01-07T12:00:00.999Z', true, 0, '00:00:00'],
  ['2027-01-09T14:41:03.000Z', true, 2, '02:41:03'],
])('the countdown to noon on 7 January at %s', (now, reached, days, clock) => {
  expect(countMoment({ targetAt }, Date.parse(now))).toEqual({ reached, days, clock });
});

test.each([
  ['before startedAt', '2027-01-07T11:00:00Z', '2027-01-07T10:00:00Z', 0],
  ['between startedAt and targetAt', '2027-01-07T11:00:00Z', '2027-01-07T11:15:00Z', 0.25],
  ['after targetAt', '2027-01-07T11:00:00Z', '2027-01-07T13:00:00Z', 1],
  ['of an empty interval', targetAt, targetAt, 1],
])('progress %s', (_, startedAt, now, expected) => {
  expect(getElapsedFraction({ startedAt, targetAt }, Date.parse(now))).toBe(expected);
});

test('an unknown sound falls back to the default', () => {
  expect(soundOf({ sound: 'gong' })).toBe('chime');
});

describe('list order', () => {
  async function listTitles(records, now) {
    const phone = await createPhone();
    await phone.seed(records);
    const moments = await readMomentSummaries(phone.library);
    return orderMoments(moments, countPastMoments(moments, Date.parse(now))).map(
      ({ title }) => title,
    );
  }

  const moments = ['14:00', '10:00', '12:00', '11:00'].map((time) => ({
    title: time,
    targetAt: `2027-01-07T${time}:00.000Z`,
  }));

  test.each([
    ['upcoming Moments precede reached ones', '11:30:00', ['12:00', '14:00', '11:00', '10:00']],
    [
      'a reached Moment keeps its index for a minute',
      '12:00:59',
      ['12:00', '14:00', '11:00', '10:00'],
    ],
    ['a reached Moment moves after a minute', '12:01:00', ['14:00', '12:00', '11:00', '10:00']],
    ['reached Moments are listed latest first', '15:00:00', ['14:00', '12:00', '11:00', '10:00']],
  ])('%s', async (_, time, expected) => {
    expect(await listTitles({ moments }, `2027-01-07T${time}Z`)).toEqual(expected);
  });

  test('archived and trashed Moments are excluded', async () => {
    expect(await listTitles(shelvedItems('Hidden', '2027-01-08'), targetAt)).toEqual([]);
  });
});

describe('formatting', () => {
  let language;
  beforeAll(async () => {
    language = (await createPhone()).language();
  });

  test.each([
    ['2027-01-06', /^Yesterday 18:42:30$/],
    ['2027-01-07', /^Today 18:42:30$/],
    ['2027-01-08', /^Tomorrow 18:42:30$/],
    ['2027-01-17', /^Sun,? 17 Jan 18:42:30$/],
    ['2028-01-17', /^Mon,? 17 Jan 2028 18:42:30$/],
  ])('a target on %s', (date, expected) => {
    expect(formatRelativeTarget(language, { date, time: '18:42:30' }, '2027-01-07')).toMatch(
      expected,
    );
  });

  test.each([
    [0, 'less than a minute'],
    [1, '1 minute'],
    [120, '2 hours'],
    [1505, '1 day 1 hour 5 minutes'],
  ])('a duration of %i minutes', (totalMinutes, expected) => {
    expect(formatDuration(language, totalMinutes)).toBe(expected);
  });
});
