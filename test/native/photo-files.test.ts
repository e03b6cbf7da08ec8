import { describeEachPlatform, launchApp } from './rig';
import { decodeImage } from './rig/doubles/image-file';
import { readPhotoFiles } from './support';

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

  test('remakes a thumbnail after the system has purged the cache', async () => {
    const app = await addPhoto({ subject: 'lake' });
    app.device.disk.remove(app.device.disk.cacheDirectory);
    app.relaunch('entries/new');
    expect(readThumbnail(app).subject).toBe('lake');
  });

  test('Save to Photos never asks for read access', async () => {
    const seed = { days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }] };
    const app = await launchApp(platform, 'studio/day/trip', { seed });
    app.tap('Save to Photos');
    const { permissionRequests } = app.device.photoLibrary;
    expect(permissionRequests).toEqual(platform === 'ios' ? [{ writeOnly: true }] : []);
  });
});
