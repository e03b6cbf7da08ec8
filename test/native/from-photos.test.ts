import { describeEachPlatform, launchApp } from './rig';
import { readPhotoFiles } from './support';

const takePhotos = (date, count) =>
  Array.from({ length: count }, (_, index) => ({
    exif: {
      DateTimeOriginal: `${date.replaceAll('-', ':')} ${index % 2 ? '23:59:59' : '00:00:01'}`,
      GPSLatitude: 35.01,
    },
  }));

const HOLIDAY_PHOTOS = [
  ...takePhotos('2026-08-14', 3),
  ...takePhotos('2026-08-08', 2),
  ...takePhotos('2026-08-09', 12),
  ...takePhotos('2026-08-10', 9),
  ...takePhotos('2026-08-11', 1),
  ...takePhotos('2026-08-12', 6),
  ...takePhotos('2026-08-13', 4),
  ...takePhotos('2026-08-08', 3),
];

const readEntries = (app) =>
  app.device.sqlite
    .query('SELECT date, json_array_length(photoIds) AS photoCount FROM entries ORDER BY date, id')
    .map(({ date, photoCount }) => `${date}: ${photoCount}`);

function listFilesWithLocation({ device: { disk } }) {
  const directories = [
    `${disk.documentDirectory}photos/`,
    `${disk.cacheDirectory}thumbnails/`,
    `${disk.cacheDirectory}ImagePicker/`,
  ];
  return directories
    .filter(disk.exists)
    .flatMap((directory) => disk.list(directory).map((name) => directory + name))
    .filter((uri) => disk.read(uri).includes('GPSLatitude'));
}

describeEachPlatform((platform) => {
  async function choosePhotos(selection, libraryState = {}) {
    const app = await launchApp(platform, 'timeline');
    Object.assign(app.device.photoLibrary, { selection, ...libraryState });
    app.tap('From photos');
    app.tap('Choose photos');
    app.wait(2000);
    return app;
  }

  test('40 photos from seven days become their memories in three taps', async () => {
    const app = await choosePhotos(HOLIDAY_PHOTOS);
    expect(app).toShow('40 photos, grouped by the day they were taken.');
    app.tap('Add 8');

    expect(app).toShow(/^Default Timeline, 8 memories/);
    expect(readEntries(app)).toEqual([
      '2026-08-08: 5',
      '2026-08-09: 9',
      '2026-08-09: 3',
      '2026-08-10: 9',
      '2026-08-11: 1',
      '2026-08-12: 6',
      '2026-08-13: 4',
      '2026-08-14: 3',
    ]);
    expect(Object.keys(readPhotoFiles(app))).toHaveLength(40);
  });

  test('a double tap on Add adds the memories once', async () => {
    const app = await choosePhotos(takePhotos('2026-08-08', 2));
    app.device.sqlite.latencyMs = 100;
    app.doubleTap('Add 1');
    app.wait(10_000);

    expect(readEntries(app)).toEqual(['2026-08-08: 2']);
  });

  test('no file keeps the location', async () => {
    const app = await choosePhotos(takePhotos('2026-08-08', 2));
    app.tap('Add 1');

    expect(listFilesWithLocation(app)).toEqual([]);
  });

  test('Undo removes the memories and their files', async () => {
    const app = await choosePhotos(takePhotos('2026-08-08', 2));
    for (const label of ['Add 1', 'Undo']) app.tap(label);

    expect(readEntries(app)).toEqual([]);
    expect(readPhotoFiles(app)).toEqual({});
  });

  test('an unchecked day and an undated photo are left out', async () => {
    const app = await choosePhotos([...HOLIDAY_PHOTOS.slice(0, 5), {}]);
    for (const label of [/14 Aug 2026, 3 photos/, 'Add 1']) app.tap(label);

    expect(readEntries(app)).toEqual(['2026-08-08: 2']);
    expect(Object.keys(readPhotoFiles(app))).toHaveLength(2);
  });

  test('an undated photo joins the day that is picked for it', async () => {
    const app = await choosePhotos([...takePhotos('2026-08-08', 2), {}]);
    app.tap('Pick a date');
    app.type('Or type a date', '2026-08-08');
    for (const label of ['Done', 'Add 1']) app.tap(label);

    expect(readEntries(app)).toEqual(['2026-08-08: 3']);
  });

  test('a second pick adds to the first', async () => {
    const app = await choosePhotos(takePhotos('2026-08-08', 2));
    app.device.photoLibrary.selection = takePhotos('2026-08-09', 1);
    for (const label of ['Choose more photos', 'Add 2']) app.tap(label);

    expect(readEntries(app)).toEqual(['2026-08-08: 2', '2026-08-09: 1']);
  });

  test('an unreadable photo is listed, and the others are added', async () => {
    const app = await choosePhotos([
      { fileName: 'IMG_0042.HEIC', isTruncated: true },
      ...takePhotos('2026-08-08', 2),
    ]);
    expect(app).toShow('IMG_0042.HEIC');
    app.tap('Add 1');

    expect(readEntries(app)).toEqual(['2026-08-08: 2']);
  });

  test('Cancel deletes the originals that arrive afterwards', async () => {
    const app = await choosePhotos(takePhotos('2026-08-08', 2), { fetchDelayMs: 8000 });
    expect(app).toShow('Reading your photos');
    app.tap('Cancel');
    app.wait(8000);

    expect(app).toShow('Choose photos');
    expect(listFilesWithLocation(app)).toEqual([]);
  });

  test('closing without adding leaves no file', async () => {
    const app = await choosePhotos(takePhotos('2026-08-08', 2));
    for (const label of ['Close', 'Discard']) app.tap(label);

    expect(readPhotoFiles(app)).toEqual({});
  });
});
