import { describeEachPlatform, launchApp } from './rig';
import { DEFAULT_TIMELINE_LINK, readPhotoFiles } from './support';

function pickPhotos(app, photoCount) {
  app.device.photoLibrary.selection = Array.from({ length: photoCount }, (_, id) => ({ id }));
  app.tap(/^Add photos/);
}

test('an empty memory is refused at its field', async () => {
  const app = await launchApp('android', 'entries/new?date=2027-02-30&timelineId=missing');
  app.tap('Save');

  expect(app).toShow(/Write something or add a photo/);
});

describeEachPlatform((platform) => {
  test('the viewer pages through the photos of a memory after a relaunch', async () => {
    const app = await launchApp(platform, DEFAULT_TIMELINE_LINK);
    app.tap('Add a memory');
    app.type('Memory', 'First snow');
    pickPhotos(app, 2);
    expect(app).toShow('2 of 9');
    app.tap('Save');
    expect(app).toShow(/First snow, 2 photos/);

    app.relaunch(DEFAULT_TIMELINE_LINK);
    for (const label of [/First snow, 2 photos/, 'Photo 1 of 2', 'Next photo']) app.tap(label);
    expect(app).toShow('2 of 2');
  });

  test('a new memory offers the date of its first photo', async () => {
    const app = await launchApp(platform, 'entries/new');
    app.device.photoLibrary.selection = [{ exif: { DateTimeOriginal: '2026:08:08 23:30:00' } }];
    app.tap(/^Add photos/);
    expect(app).toShow(/^Date, .*7 Jan 2027/);

    app.tap(/^Use the photo's date, /);
    expect(app).toShow(/^Date, .*8 Aug 2026/);
    expect(app).not.toShow(/^Use the photo's date/);
  });

  test('a draft with a photo survives process death', async () => {
    const app = await launchApp(platform, 'entries/new');
    pickPhotos(app, 1);
    app.type('Memory', 'First snow');

    app.relaunch('timeline');
    app.tap('Continue');
    expect(app.getInputText('Memory')).toBe('First snow');
    app.tap('Save');
    app.tap(/^Default Timeline, /);
    expect(app).toShow(/First snow, 1 photo/);
    expect(Object.keys(readPhotoFiles(app))).toHaveLength(1);
  });
});

test('the picker offers only as many photos as the memory has room for', async () => {
  const app = await launchApp('android', 'entries/new');
  pickPhotos(app, 4);
  pickPhotos(app, 6);

  expect(app).toShow('9 of 9');
  expect(app).not.toShow(/^Add photos|no room/);
});

test.each(['2207-01-07', '0202-01-07'])(
  'a memory dated %s saves only after a question',
  async (date) => {
    const app = await launchApp('android', `entries/new?date=${date}`);
    const readDates = () => app.device.sqlite.query('SELECT date FROM entries');
    app.type('Memory', 'First snow');
    for (const label of ['Save', 'Keep editing']) app.tap(label);
    expect(readDates()).toEqual([]);

    for (const label of ['Save', 'Save anyway']) app.tap(label);
    expect(readDates()).toEqual([{ date }]);
  },
);
