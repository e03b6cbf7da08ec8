import { readdirSync, rmSync } from 'node:fs';

import { Paths } from 'expo-file-system';

import { createFiles } from '@/lib/files';
import { makeScratchFolder } from '@/test/support/scratch';

jest.mock('expo-file-system', () => jest.requireActual('@/test/support/expo-file-system'));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const files = createFiles();

beforeEach(() => {
  Object.assign(Paths, { document: makeScratchFolder(), cache: makeScratchFolder() });
});

test('stores only photos where the system neither purges nor skips them in a backup', async () => {
  for (const directory of ['photos', 'thumbnails', 'cache', 'scratch']) {
    await files.write(`${directory}/a`, BYTES);
  }
  expect(readdirSync(Paths.document)).toEqual(['photos']);
});

test('writes after the system has purged the cache directory', async () => {
  await files.write('scratch/a', BYTES);
  rmSync(Paths.cache, { recursive: true });
  await files.write('scratch/b', BYTES);
  expect(await files.list('scratch')).toEqual(['b']);
});

test('lists a missing directory as empty', async () => {
  expect(await files.list('photos')).toEqual([]);
});

test('removing a missing file succeeds', async () => {
  await expect(files.remove('photos/missing')).resolves.toBeUndefined();
});

test('a move replaces its destination', async () => {
  await files.write('photos/a', Uint8Array.of(9));
  await files.write('scratch/a', BYTES);
  await files.move('scratch/a', 'photos/a');
  expect(await files.read('photos/a')).toEqual(BYTES);
});

test('a sink truncates a longer existing file', async () => {
  await files.write('scratch/a', BYTES);
  const sink = await files.openSink('scratch/a');
  await sink.write(Uint8Array.of(8));
  await sink.write(Uint8Array.of(9));
  await sink.close();
  expect(await files.read('scratch/a')).toEqual(Uint8Array.of(8, 9));
});

test.each([
  [1, [2, 3]],
  [3, [4]],
  [5, []],
])('a source reads up to 2 bytes at offset %i', async (offset, expectedBytes) => {
  await files.write('scratch/a', BYTES);
  const source = await files.openSource('scratch/a');
  expect([...(await source.read(offset, 2))]).toEqual(expectedBytes);
  await source.close();
});
