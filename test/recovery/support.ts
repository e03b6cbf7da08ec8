import fs from 'node:fs';

import { createServices } from '@/services';
import { takeSnapshot } from '@/services/recovery/snapshot';
import { createPhone } from '@/test/support/phone';
import { LIBRARY, PHOTO_BYTES } from '@/test/sync/support/devices';

export const PAGE_SIZE = 4096;

export const deleteFile = (path) => fs.rmSync(path);
export const truncateFile = (path) => fs.truncateSync(path);

export function overwritePage(path, pageIndex = 0, byte = 0xff) {
  const start = pageIndex * PAGE_SIZE;
  fs.writeFileSync(path, fs.readFileSync(path).fill(byte, start, start + PAGE_SIZE));
}

export function overwritePageWithText(path, text) {
  overwritePage(path, Math.floor(fs.readFileSync(path).indexOf(text) / PAGE_SIZE));
}

export async function createPhoneWithPhoto(records = LIBRARY) {
  const phone = await createPhone();
  await phone.seed(records, [PHOTO_BYTES]);
  return phone;
}

export async function createPhoneWithSnapshot(records = LIBRARY) {
  const phone = await createPhoneWithPhoto(records);
  await takeSnapshot(phone);
  return phone;
}

/** Kills the app, applies `damageFile` to its database and launches it, whether or not it opens. */
export async function relaunchDamaged({ ports }, damageFile: (path) => void = overwritePage) {
  ports.database.kill();
  damageFile(ports.database.path);
  const services = createServices(ports);
  await services.open().catch(() => undefined);
  return { ...services, ports };
}
