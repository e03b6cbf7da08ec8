import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS } from '@/constants/time';
import { createServices } from '@/services';
import { SYSTEM_PROMPT_TIMEOUT_MS } from '@/services/lock/device-security';
import { exportToFile, importFile } from '@/test/backup/support';
import { createPhone } from '@/test/support/phone';

async function createPhoneWithAppLock(delayMinutes = 0) {
  const phone = await createPhone();
  await phone.appLock.setDelayMinutes(delayMinutes);
  return phone;
}

async function relaunch({ ports }) {
  ports.database.kill();
  const services = createServices(ports);
  await services.open();
  return services;
}

function leaveAndReturn({ ports: { clock, lifecycle } }, elapsedMs) {
  const returnedAt = clock.now() + elapsedMs;
  lifecycle.become('background');
  jest.spyOn(clock, 'now').mockReturnValue(returnedAt);
  lifecycle.become('active');
}

test.each([
  [0, 0, true],
  [5, 5 * MINUTE_MS - 1, false],
  [5, 5 * MINUTE_MS, true],
  [5, -1, true],
])(
  'with a delay of %i min, after %i ms away, isLocked is %s',
  async (delay, elapsedMs, isLocked) => {
    const phone = await createPhoneWithAppLock(delay);
    leaveAndReturn(phone, elapsedMs);
    expect(phone.appLock.isLocked()).toBe(isLocked);
  },
);

test('a short absence does not unlock an app that was locked', async () => {
  const phone = await relaunch(await createPhoneWithAppLock(5));
  leaveAndReturn(phone, 1);
  expect(phone.appLock.isLocked()).toBe(true);
});

test.each([
  [SYSTEM_PROMPT_TIMEOUT_MS - 1, false],
  [SYSTEM_PROMPT_TIMEOUT_MS, true],
])('after %i ms in an Android picker, isLocked is %s', async (elapsedMs, isLocked) => {
  const phone = await createPhoneWithAppLock();
  await phone.lock.duringSystemPrompt(async () => leaveAndReturn(phone, elapsedMs));
  expect(phone.appLock.isLocked()).toBe(isLocked);
});

test('leaving the app from an iOS picker locks it', async () => {
  const phone = await createPhoneWithAppLock();
  await phone.lock.duringSystemPrompt(async () => {
    phone.ports.lifecycle.become('inactive');
    leaveAndReturn(phone, 1);
  });
  expect(phone.appLock.isLocked()).toBe(true);
});

test('a share sheet waits for the unlock', async () => {
  const phone = await relaunch(await createPhoneWithAppLock());
  const openSheet = jest.fn();
  const pendingSheet = phone.lock.duringSystemPrompt(openSheet);
  await setImmediate();
  expect(openSheet).not.toHaveBeenCalled();
  await Promise.all([phone.appLock.unlock(), pendingSheet]);
  expect(openSheet).toHaveBeenCalled();
});

test.each(['settings', 'appLock.delayMinutes'])(
  'a corrupt %s value leaves the lock on',
  async (key) => {
    const phone = await createPhoneWithAppLock();
    await phone.ports.keyValue.set(key, '');
    expect((await relaunch(phone)).appLock.isLocked()).toBe(true);
  },
);

test('importing a backup leaves the lock on', async () => {
  const phone = await createPhoneWithAppLock();
  await importFile(phone, await exportToFile(await createPhone()));
  expect((await relaunch(phone)).appLock.isLocked()).toBe(true);
});

test('a backup does not carry the lock to another device', async () => {
  const phone = await createPhone();
  await importFile(phone, await exportToFile(await createPhoneWithAppLock()));
  expect((await relaunch(phone)).appLock.isLocked()).toBe(false);
});

test('the app opens once the device passcode has been removed', async () => {
  const phone = await relaunch(await createPhoneWithAppLock());
  Object.assign(phone.ports.deviceLock, { isPasscodeSet: false, nextResult: 'failed' });
  await phone.appLock.unlock();
  expect(phone.appLock.isLocked()).toBe(false);
});
