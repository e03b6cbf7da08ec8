import { createMomentFormSchema } from '@/domain/moments/form-schema';
import { createTargetInput, parseTargetFields } from '@/domain/moments/target-input';
import { DEFAULT_MOMENT } from '@/domain/records/defaults';
import { saveMoment } from '@/services/moments/save';
import { zoneNamed } from '@/test/support/arbitraries';
import { createPhone } from '@/test/support/phone';

const NEW_YORK = zoneNamed('America/New_York');
const NOON = { date: '2027-01-07', time: '12:00', seconds: '00' };
const NOON_INSTANT = Date.parse('2027-01-07T17:00:00Z');

const parseTarget = (fields) => parseTargetFields({ ...NOON, ...fields }, NEW_YORK);

describe('target fields', () => {
  test.each([
    ['59', 59],
    ['7', 7],
    [' 07 ', 7],
    ['', 0],
  ])('seconds "%s" parse as %i', (seconds, expectedSeconds) => {
    expect(parseTarget({ seconds }).instant).toBe(NOON_INSTANT + expectedSeconds * 1000);
  });

  test('an instant in the repeated daylight saving hour is preserved', () => {
    const instant = Date.parse('2026-11-01T06:30:15Z');
    expect(createTargetInput(instant, NEW_YORK)).toEqual({
      date: '2026-11-01',
      time: '01:30',
      seconds: '15',
      instant,
    });
  });
});

describe('validation at noon', () => {
  function validateTarget(fields, savedInstant = null) {
    const values = { ...DEFAULT_MOMENT, title: 'Tea', target: parseTarget(fields) };
    return createMomentFormSchema(savedInstant, () => NOON_INSTANT).validateSync(values).target;
  }

  test.each(['60', '-1', '1.5', '123', 'x'])('seconds "%s" are rejected', (seconds) => {
    expect(() => validateTarget({ seconds })).toThrow('seconds');
  });

  test('an empty date is rejected', () => {
    expect(() => validateTarget({ date: '' })).toThrow('date');
  });

  test('a new target at the current instant is rejected', () => {
    expect(() => validateTarget({})).toThrow('ahead');
  });

  test('a target one second ahead is accepted', () => {
    expect(validateTarget({ seconds: '1' }).instant).toBe(NOON_INSTANT + 1000);
  });

  test('a reached target is accepted while unchanged', () => {
    expect(validateTarget({}, NOON_INSTANT).instant).toBe(NOON_INSTANT);
  });

  test('a target changed to a past instant is rejected', () => {
    expect(() => validateTarget({ time: '11:00' }, NOON_INSTANT)).toThrow('ahead');
  });
});

describe('saving', () => {
  const startedAt = '2027-01-01T00:00:00.000Z';

  async function editMoment(changes) {
    const phone = await createPhone();
    const {
      moment: [moment],
    } = await phone.seed({
      moments: [{ title: 'Tea', targetAt: '2027-01-08T12:00:00.000Z', startedAt }],
    });
    await saveMoment(phone, moment, { ...moment, ...changes });
    return phone.library.get('moment', moment.id);
  }

  test('a changed target resets startedAt', async () => {
    const saved = await editMoment({ targetAt: '2027-01-09T12:00:00.000Z' });
    expect(saved.startedAt).toBe('2027-01-07T12:00:00.000Z');
  });

  test('a changed title keeps startedAt', async () => {
    expect(await editMoment({ title: 'Coffee' })).toMatchObject({ title: 'Coffee', startedAt });
  });
});
