import { moveItem } from '@/services/items/move';
import { SYSTEM_PROMPT_TIMEOUT_MS } from '@/services/lock/device-security';

import { createLockedPhone } from './support';

let phone;

beforeEach(async () => {
  phone = await createLockedPhone();
  await phone.lock.unlock();
});

const drainQueue = () => phone.library.read(async () => undefined);

function showPicker(durationMs) {
  return phone.lock.duringSystemPrompt(async () => {
    phone.ports.lifecycle.become('background');
    await phone.ports.clock.advance(durationMs);
    phone.ports.lifecycle.become('active');
  });
}

test.each(['inactive', 'background'])('the %s state relocks', (presence) => {
  phone.ports.lifecycle.become(presence);
  expect(phone.lock.isLocked()).toBe(true);
});

test('a picker that the app opened does not relock', async () => {
  await showPicker(SYSTEM_PROMPT_TIMEOUT_MS);
  expect(phone.lock.isLocked()).toBe(false);
});

test('a picker that stays open past the timeout relocks', async () => {
  await showPicker(SYSTEM_PROMPT_TIMEOUT_MS + 1);
  expect(phone.lock.isLocked()).toBe(true);
});

test('relocking resumes after a picker rejects', async () => {
  const openPicker = () => Promise.reject(new Error('picker failed'));
  await expect(phone.lock.duringSystemPrompt(openPicker)).rejects.toThrow('picker failed');
  phone.ports.lifecycle.become('background');
  expect(phone.lock.isLocked()).toBe(true);
});

test('releasing the last screen relocks', async () => {
  const releaseSession = phone.lock.retainSession();
  releaseSession();
  await drainQueue();
  expect(phone.lock.isLocked()).toBe(true);
});

test('moving from one Archive screen to another does not relock', async () => {
  const releaseSession = phone.lock.retainSession();
  releaseSession();
  phone.lock.retainSession();
  await drainQueue();
  expect(phone.lock.isLocked()).toBe(false);
});

test('a write that started before the last screen closed commits', async () => {
  const releaseSession = phone.lock.retainSession();
  const pendingMove = moveItem(phone, { kind: 'day', id: 'day' }, 'unarchive');
  releaseSession();
  await pendingMove;
  expect(await phone.library.get('day', 'day')).toMatchObject({ state: 'active' });
});

test('the app switcher preview stays protected after the relock', () => {
  phone.ports.lifecycle.become('inactive');
  phone.ports.lifecycle.become('background');
  expect(phone.ports.deviceLock.isScreenProtected).toBe(true);
});

test('screen protection ends when the relocked app is active again', () => {
  phone.ports.lifecycle.become('background');
  phone.ports.lifecycle.become('active');
  expect(phone.ports.deviceLock.isScreenProtected).toBe(false);
});
