import { loadSample } from '@/dev/sample/load';
import { DEFAULT_CARD_STYLE } from '@/domain/records/defaults';
import { KINDS } from '@/domain/records/kinds';
import { DEPENDENT_FIELDS, SCHEMAS } from '@/domain/records/schemas';
import { isValidRecord } from '@/domain/records/validator';
import { createPhone } from '@/test/support/phone';

const REPLACEMENTS = [
  undefined,
  null,
  true,
  0,
  1.5,
  '',
  'text',
  '1900-01-01',
  '2100-01-01',
  [],
  {},
];

const recordByKind = {};

beforeAll(async () => {
  const phone = await createPhone();
  await loadSample(phone, 'small');
  await phone.library.write(async (tx) => {
    await tx.save('lockRequest', { id: 'request' });
    await tx.save('cardStyle', {
      ...DEFAULT_CARD_STYLE,
      id: 'trip',
      layout: 'left',
      textColor: '#FFFFFF',
    });
  }, 'sync');
  for (const kind of KINDS) [recordByKind[kind]] = await phone.library.select(kind);
});

/** The other fields of `record` that the rules of the field `name` read. */
function listDependencies(schema, record, name) {
  const readNames = new Set();
  const spy = new Proxy(record, {
    get(target, key) {
      readNames.add(key);
      return target[key];
    },
  });
  schema.pick([name]).isValidSync(spy, { strict: true });
  return Object.keys(record).filter((other) => other !== name && readNames.has(other));
}

describe.each(KINDS)('a %s', (kind) => {
  test('that differs from a valid one in one field gets the verdict of its schema', () => {
    const valid = recordByKind[kind];
    for (const name in valid) {
      for (const value of REPLACEMENTS) {
        const record = { ...valid, [name]: value };
        const isValid = SCHEMAS[kind].isValidSync(record, { strict: true });
        expect(isValidRecord(kind, valid)).toBe(true);
        expect([name, value, isValidRecord(kind, record)]).toEqual([name, value, isValid]);
      }
    }
  });

  test('has every cross-field rule listed in DEPENDENT_FIELDS', () => {
    const valid = recordByKind[kind];
    const dependentFields = Object.keys(valid).filter((name) =>
      [valid[name], ...REPLACEMENTS].some(
        (value) => listDependencies(SCHEMAS[kind], { ...valid, [name]: value }, name).length > 0,
      ),
    );
    expect(new Set(dependentFields)).toEqual(new Set(DEPENDENT_FIELDS[kind]));
  });
});
