import { chunks } from '@/domain/chunks';

import { createCloudAccount, describeEachPlatform, launchApp } from './rig';
import { readPhotoFiles } from './support';

const PHOTO_COUNT = 2000;
const PHOTOS_PER_ENTRY = 8;
/** An allowance for the files that are not photos. */
const MAX_FIXED_PATH_COUNT = 30;

const photoIds = Array.from({ length: PHOTO_COUNT }, (_, index) => `photo-${index}`);
const seed = {
  goals: [{ title: 'Read' }],
  photos: photoIds.map((id) => ({ id })),
  entries: chunks(photoIds, PHOTOS_PER_ENTRY).map((ids) => ({ date: '2026-06-01', photoIds: ids })),
};

/** Each `File` or `Directory` object parses a URL in JavaScript, which blocks the UI. */
function countCreatedPaths({ device: { fileSystem } }, action) {
  const initialCount = fileSystem.createdPathCount;
  action();
  return fileSystem.createdPathCount - initialCount;
}

describeEachPlatform((platform) => {
  test('a launch parses no URL per photo', async () => {
    const app = await launchApp(platform, undefined, { seed });
    app.wait(10_000);
    expect(Object.keys(readPhotoFiles(app))).toHaveLength(PHOTO_COUNT);
    expect(app.device.fileSystem.createdPathCount).toBeLessThan(MAX_FIXED_PATH_COUNT);
  });

  test('a check-in parses no URL per photo that is waiting to upload', async () => {
    const cloudAccount = createCloudAccount(platform);
    const app = await launchApp(platform, 'goals', { seed, cloudAccount });
    app.device.network.isOffline = true;
    app.wait(1000);
    const pathCount = countCreatedPaths(app, () => {
      app.tap('Check in: Read');
      app.wait(5000);
    });
    expect(pathCount).toBeLessThan(MAX_FIXED_PATH_COUNT);
  });

  test('export and import each parse one URL per photo', async () => {
    const original = await launchApp(platform, 'backup', { seed });
    const exportPathCount = countCreatedPaths(original, () => {
      original.tap('Export Backup');
      original.wait(10_000);
    });
    expect(exportPathCount).toBeLessThan(PHOTO_COUNT + MAX_FIXED_PATH_COUNT);

    const reinstalled = await launchApp(platform, 'backup');
    [reinstalled.device.documents.selection] = original.device.documents.readSavedFiles();
    const importPathCount = countCreatedPaths(reinstalled, () => {
      reinstalled.tap('Import Backup');
      reinstalled.wait(10_000);
      reinstalled.tap('Import');
      reinstalled.wait(10_000);
    });
    expect(importPathCount).toBeLessThan(PHOTO_COUNT + MAX_FIXED_PATH_COUNT);
    expect(Object.keys(readPhotoFiles(reinstalled))).toHaveLength(PHOTO_COUNT);
  });
});
