import { describeEachPlatform, installApp, launchApp } from './rig';
import { decodeImage } from './rig/doubles/image-file';
import { readPhotoFiles } from './support';

const seed = { days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }] };

const readPhoto = (app) => decodeImage(Object.values(readPhotoFiles(app))[0]);

function readThumbnail({ device: { disk } }) {
  const directory = `${disk.cacheDirectory}thumbnails/`;
  return decodeImage(disk.read(directory + disk.list(directory)[0]));
}

const getSize = ({ width, height }) => [width, height];

describeEachPlatform((platform) => {
  async function addPhoto(description) {
    const app = await launchApp(platform, 'entries/new');
    app.device.photoLibrary.selection = [description];
    app.tap(/^Add photos/);
    return app;
  }

  test.each([
    { width: 3024, height: 4032, photo: [1920, 2560], thumbnail: [300, 400] },
    { width: 1080, height: 18_000, photo: [543, 9051], thumbnail: [85, 1414] },
    { width: 200, height: 100, photo: [200, 100], thumbnail: [200, 100] },
  ])('stores a $width × $height image as $photo', async ({ width, height, photo, thumbnail }) => {
    const app = await addPhoto({ width, height });
    expect(getSize(readPhoto(app))).toEqual(photo);
    expect(getSize(readThumbnail(app))).toEqual(thumbnail);
  });

  test('paints white behind a transparent image', async () => {
    const app = await addPhoto({ background: 'transparent' });
    expect(readPhoto(app).background).toBe('white');
  });

  test("deletes the picker's copy, which has location data", async () => {
    const { disk } = (await addPhoto({})).device;
    expect(disk.list(`${disk.cacheDirectory}ImagePicker/`)).toEqual([]);
  });

  test('releases every bitmap', async () => {
    const { bitmaps } = (await addPhoto({})).device.images;
    expect(new Set(bitmaps.map(({ isReleased }) => isReleased))).toEqual(new Set([true]));
  });

  test('remakes a thumbnail after the system has purged the cache', async () => {
    const app = await addPhoto({ subject: 'lake' });
    app.device.disk.remove(app.device.disk.cacheDirectory);
    app.relaunch('entries/new');
    app.tap(/^Continue your unsaved memory/);
    expect(readThumbnail(app).subject).toBe('lake');
  });

  test('Save to Photos never asks for read access', async () => {
    const app = await launchApp(platform, 'studio/day/trip', { seed });
    app.tap('Save to Photos');
    const { permissionRequests } = app.device.photoLibrary;
    expect(permissionRequests).toEqual(platform === 'ios' ? [{ writeOnly: true }] : []);
  });
});

describe('android', () => {
  test("never deletes a provider's original", async () => {
    const providerUri = 'content://com.example.files/lake';
    const app = await launchApp('android', 'entries/new');
    Object.assign(app.device.photoLibrary, { selection: [{ subject: 'lake' }], providerUri });
    app.tap(/^Add photos/);
    expect(readPhoto(app).subject).toBe('lake');
    expect(app.device.disk.exists(providerUri)).toBe(true);
  });

  test.each([
    { canSave: true, savedCount: 1 },
    { canSave: false, savedCount: 0 },
  ])(
    'Android 10 asks for write access, and saves $savedCount images if the answer is $canSave',
    async ({ canSave, savedCount }) => {
      const app = await installApp('android', { seed });
      const { photoLibrary, system } = app.device;
      system.androidApiLevel = 29;
      photoLibrary.canSave = canSave;
      app.open('studio/day/trip');
      app.tap('Save to Photos');
      expect(photoLibrary.permissionRequests).toEqual([{ writeOnly: true }]);
      expect(photoLibrary.savedImages).toHaveLength(savedCount);
    },
  );
});
