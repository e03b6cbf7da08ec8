import { MINUTE_MS } from '@/constants/time';
import { moveItem } from '@/services/items/move';
import { saveMoment } from '@/services/moments/save';
import { extendTimer, restartTimer, startTimer } from '@/services/moments/timers';
import { createPhone } from '@/test/support/phone';

let phone;
let timer;
const readTimer = () => phone.library.get('moment', timer.id);

beforeEach(async () => {
  phone = await createPhone();
  await startTimer(phone, 5);
  [timer] = await phone.library.select('moment');
});

test('starting a length again leaves its running timer unchanged', async () => {
  await phone.ports.clock.advance(MINUTE_MS);
  await startTimer(phone, 5);
  expect(await readTimer()).toEqual(timer);
});

test.each(['archive', 'trash'])('a reached timer is not reused after %s', async (move) => {
  await moveItem(phone, { kind: 'moment', id: timer.id }, move);
  await phone.ports.clock.advance(10 * MINUTE_MS);
  await startTimer(phone, 5);
  expect(await phone.library.count('moment')).toBe(2);
});

test('extending a reached timer leaves one minute', async () => {
  await phone.ports.clock.advance(10 * MINUTE_MS);
  await extendTimer(phone, timer.id);
  expect((await readTimer()).targetAt).toBe('2027-01-07T12:11:00.000Z');
});

test('restarting an extended timer uses its first length', async () => {
  await extendTimer(phone, timer.id);
  await phone.ports.clock.advance(10 * MINUTE_MS);
  await restartTimer(phone, timer.id);
  expect((await readTimer()).targetAt).toBe('2027-01-07T12:15:00.000Z');
});

test.each([
  ['a new title keeps the timer', { title: 'Tea' }, 300],
  ['a new target makes it a plain Moment', { targetAt: '2027-02-01T12:00:00.000Z' }, null],
])('%s', async (_title, changes, timerSeconds) => {
  await saveMoment(phone, timer, { ...timer, ...changes });
  expect((await readTimer()).timerSeconds).toBe(timerSeconds);
});
