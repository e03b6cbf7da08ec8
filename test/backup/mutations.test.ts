import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import JSZip from 'jszip';

import { BACKUP_KINDS } from '@/domain/backup/format';
import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { isUnreadableBackup } from '@/services/backup/errors';
import { TABLES } from '@/services/library/tables';
import { createMemorySource } from '@/test/support/bytes';
import { createPhone } from '@/test/support/phone';

import { createSamplePhone, generatePhoto, PHOTO_IDS } from './sample-library';
import { exportToFile, importFile, loadBackup, readState } from './support';

/** Uniform, because fast-check otherwise favours values near 0. Reduced modulo a length. */
const anyIndex = fc.noBias(fc.nat());
const anyJsonValue = fc.constantFrom('text', '', 0, 7.5, true, false, [], [1], {}, { toString: 1 });

let archive;
let dataJson;
let exportedState;
let phone;

beforeAll(async () => {
  const sourcePhone = await createSamplePhone();
  exportedState = await readState(sourcePhone);
  const path = await exportToFile(sourcePhone);
  archive = readFileSync(path);
  dataJson = JSON.stringify((await loadBackup(path)).data);
  phone = await createPhone();
  phone.ports.files.beforeWrite = (path) => expect(path).toMatch(/^\w+\/[\w-]+(\.jpg)?$/);
});

async function resetPhone() {
  await phone.library.write(async (tx) => {
    for (const kind of BACKUP_KINDS) {
      await tx.run(`DELETE FROM ${TABLES[kind]} WHERE id != ?`, [DEFAULT_TIMELINE_ID]);
    }
  });
  for (const id of PHOTO_IDS) await phone.ports.files.remove(`photos/${id}.jpg`);
  await phone.settings.update(DEFAULT_SETTINGS);
}

/** Cheaper than `readState`, and changes with any write. */
async function readFingerprint() {
  return JSON.stringify([
    await phone.library.all('SELECT total_changes()'),
    await phone.ports.files.list('photos'),
    await phone.ports.files.list('scratch'),
    phone.settings.current(),
  ]);
}

async function expectRejectedOrExact(bytes) {
  const fingerprint = await readFingerprint();
  phone.ports.documents.open = async () => createMemorySource(bytes);
  try {
    await importFile(phone, 'mutated.daymark');
  } catch (error) {
    if (!isUnreadableBackup(error)) throw error;
    expect(await readFingerprint()).toBe(fingerprint);
    return;
  }
  const importedState = await readState(phone);
  await resetPhone();
  expect(importedState).toEqual(exportedState);
}

function buildArchive(json, getPhotoName = (id) => `photos/${id}.jpg`) {
  const zip = new JSZip().file('data.json', Buffer.from(json));
  for (const id of PHOTO_IDS)
    zip.file(getPhotoName(id), generatePhoto(id), { createFolders: false });
  return zip.generateAsync({ type: 'uint8array' });
}

function truncateArchive(index) {
  return archive.subarray(0, index % archive.length);
}

function deleteBytes([index, length]) {
  const offset = index % archive.length;
  return Buffer.concat([archive.subarray(0, offset), archive.subarray(offset + length)]);
}

function flipBits(flips) {
  const bytes = Buffer.from(archive);
  for (const [index, mask] of flips) bytes[index % bytes.length] ^= mask;
  return bytes;
}

function falsifySizes([name, fieldOffsets, size]) {
  const bytes = Buffer.from(archive);
  const centralHeaderOffset = bytes.lastIndexOf('PK\x01\x02', bytes.lastIndexOf(name));
  for (const offset of fieldOffsets) bytes.writeUInt32LE(size, centralHeaderOffset + offset);
  return bytes;
}

function getJsonType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Skips null values: they have no type, and replacing one can give valid data. */
function listProperties(parent) {
  return Object.entries(parent)
    .filter(([, value]) => value !== null)
    .flatMap(([key, value]) => [
      { parent, key },
      ...(typeof value === 'object' ? listProperties(value) : []),
    ]);
}

function changeType([index, replacement]) {
  const data = JSON.parse(dataJson);
  const properties = listProperties(data).filter(
    ({ parent, key }) => getJsonType(parent[key]) !== getJsonType(replacement),
  );
  const { parent, key } = properties[index % properties.length];
  parent[key] = replacement;
  return buildArchive(JSON.stringify(data));
}

function omitPhotos([omittedIds, omitsRecords]) {
  const data = JSON.parse(dataJson);
  if (omitsRecords) data.photos = data.photos.filter(({ id }) => !omittedIds.includes(id));
  return buildArchive(JSON.stringify(data), (id) =>
    omittedIds.includes(id) ? 'unrelated.bin' : `photos/${id}.jpg`,
  );
}

function addPathTraversal([photoId, segments, targets]) {
  const path = segments.join('') + photoId;
  let json = dataJson;
  if (targets.includes('id')) json = json.replaceAll(`"${photoId}"`, JSON.stringify(path));
  if (targets.includes('localUri')) json = json.replace(`"${photoId}.jpg"`, JSON.stringify(path));
  return buildArchive(
    json,
    (id) => `photos/${id === photoId && targets.includes('entryName') ? path : id}.jpg`,
  );
}

const MUTATIONS = [
  [200, 'truncations', truncateArchive, anyIndex],
  [150, 'deleted byte ranges', deleteBytes, fc.tuple(anyIndex, fc.integer({ min: 1, max: 400 }))],
  [
    700,
    'bit flips',
    flipBits,
    fc.array(fc.tuple(anyIndex, fc.integer({ min: 1, max: 255 })), { minLength: 1, maxLength: 3 }),
  ],
  [
    250,
    'false sizes',
    falsifySizes,
    fc.tuple(
      fc.constantFrom('data.json', ...PHOTO_IDS),
      fc.subarray([20, 24], { minLength: 1 }),
      fc.oneof(fc.nat(8000), fc.nat(0xffffffff)),
    ),
  ],
  [600, 'wrong types', changeType, fc.tuple(anyIndex, anyJsonValue)],
  [
    20,
    'undeclared missing photos',
    omitPhotos,
    fc.tuple(fc.subarray(PHOTO_IDS, { minLength: 1 }), fc.boolean()),
  ],
  [
    80,
    'path traversals',
    addPathTraversal,
    fc.tuple(
      fc.constantFrom(...PHOTO_IDS),
      fc.array(fc.constantFrom('../', '..\\', '/', '%2e%2e/'), { minLength: 1, maxLength: 3 }),
      fc.subarray(['id', 'localUri', 'entryName'], { minLength: 1 }),
    ),
  ],
];

test.each(MUTATIONS)(
  '%i %s are rejected without a change, or import exactly',
  (numRuns, _, mutate, arbitrary) =>
    fc.assert(
      fc.asyncProperty(arbitrary, async (parameters) =>
        expectRejectedOrExact(await mutate(parameters)),
      ),
      { numRuns },
    ),
);
