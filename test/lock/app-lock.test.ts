import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS } from '@/constants/time';
import { createServices } from '@/services';
import { pickDirectory } from '@/services/documents';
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

test('setting the clock back into the delay does not unlock the app', async () => {
  const phone = await createPhoneWithAppLock(60);
  const { clock, lifecycle } = phone.ports;
  lifecycle.become('background');
  await clock.advanceTo('2027-01-07T15:00:00Z');
  clock.set('2027-01-07T12:30:00Z');
  lifecycle.become('active');
  expect(phone.appLock.isLocked()).toBe(true);
});

describe('a prompt that succeeds in the background', () => {
  function succeedAfter({ ports }, presences) {
    ports.deviceLock.authenticate = async () => {
      for (const presence of presences) ports.lifecycle.become(presence);
      return 'authenticated';
    };
  }

  async function returnAfter({ ports }, elapsedMs) {
    await ports.clock.advance(elapsedMs);
    ports.lifecycle.become('active');
  }

  test.each([
    ['the user left on iOS', ['inactive', 'background'], 1, true],
    ["Android's passcode activity closed", ['background'], 1, false],
    ['the user left on Android', ['background'], SYSTEM_PROMPT_TIMEOUT_MS, true],
  ])('applies the delay to the next return if %s', async (_, presences, elapsedMs, isLocked) => {
    const phone = await relaunch(await createPhoneWithAppLock());
    succeedAfter(phone, presences);
    await phone.appLock.unlock();
    await returnAfter(phone, elapsedMs);
    expect(phone.appLock.isLocked()).toBe(isLocked);
  });

  test('locks on the first return after it turned App Lock on', async () => {
    const phone = await createPhone();
    succeedAfter(phone, ['inactive', 'background']);
    await phone.appLock.setDelayMinutes(0);
    await returnAfter(phone, 1);
    expect(phone.appLock.isLocked()).toBe(true);
  });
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

test.each([
  ['iOS', ['inactive', 'background', 'active']],
  ['Android', ['background']],
])('an abandoned %s directory picker resolves only after the unlock', async (_, presences) => {
  const phone = await createPhoneWithAppLock();
  const { clock, documents, lifecycle } = phone.ports;
  documents.pickDirectory = async () => {
    for (const presence of presences) lifecycle.become(presence);
    jest.spyOn(clock, 'now').mockReturnValue(Date.parse('2027-01-07T13:00:00Z'));
    return 'directory';
  };
  const startExport = jest.fn();
  const pendingExport = pickDirectory(phone).then(startExport);
  await setImmediate();
  lifecycle.become('active');
  expect(startExport).not.toHaveBeenCalled();
  await Promise.all([phone.appLock.unlock(), pendingExport]);
  expect(startExport).toHaveBeenCalledWith('directory');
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
