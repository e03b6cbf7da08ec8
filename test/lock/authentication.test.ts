import { createPhone } from '@/test/support/phone';

import { createLockedPhone } from './support';

test('unlock does not prompt while the lock is off', async () => {
  const { lock, ports } = await createPhone();
  expect(await lock.unlock()).toBe(true);
  expect(ports.deviceLock.promptCount).toBe(0);
});

test('authenticating unlocks the Archive', async () => {
  const { lock } = await createLockedPhone();
  expect(await lock.unlock()).toBe(true);
  expect(lock.isLocked()).toBe(false);
});

test('a cancelled prompt leaves the Archive locked', async () => {
  const { lock, ports } = await createLockedPhone();
  ports.deviceLock.nextResult = 'cancelled';
  expect(await lock.unlock()).toBe(false);
  expect(lock.isLocked()).toBe(true);
});

test('a failed prompt rejects and leaves the Archive locked', async () => {
  const { lock, ports } = await createLockedPhone();
  ports.deviceLock.nextResult = 'failed';
  await expect(lock.unlock()).rejects.toThrow('lock.authenticationFailed');
  expect(lock.isLocked()).toBe(true);
});

test('concurrent unlock calls share one prompt', async () => {
  const { lock, ports } = await createLockedPhone();
  await Promise.all([lock.unlock(), lock.unlock()]);
  expect(ports.deviceLock.promptCount).toBe(1);
});

test('a relaunch starts locked', async () => {
  const phone = await createLockedPhone();
  await phone.lock.unlock();
  expect((await phone.relaunch()).lock.isLocked()).toBe(true);
});

test('runAuthenticated keeps the screens locked during its job', async () => {
  const { lock } = await createLockedPhone();
  expect(await lock.runAuthenticated(async () => lock.isLocked())).toBe(true);
});

test('runAuthenticated skips its job after a cancel', async () => {
  const { lock, ports } = await createLockedPhone();
  ports.deviceLock.nextResult = 'cancelled';
  const job = jest.fn();
  expect(await lock.runAuthenticated(job)).toBe('cancelled');
  expect(job).not.toHaveBeenCalled();
});

test('the lock stays on when the prompt to turn it off is cancelled', async () => {
  const { lock, ports, settings } = await createLockedPhone();
  ports.deviceLock.nextResult = 'cancelled';
  expect(await lock.disable()).toBe(false);
  expect(settings.current().archiveLock).toBe(true);
});

test('the lock cannot be turned on without a device passcode', async () => {
  const { lock, ports, settings } = await createPhone();
  ports.deviceLock.isPasscodeSet = false;
  expect(await lock.enable()).toBe(false);
  expect(settings.current().archiveLock).toBe(false);
});

test('unlock succeeds without a prompt after the device passcode is removed', async () => {
  const { lock, ports } = await createLockedPhone();
  ports.deviceLock.isPasscodeSet = false;
  expect(await lock.unlock()).toBe(true);
  expect(ports.deviceLock.promptCount).toBe(0);
});
