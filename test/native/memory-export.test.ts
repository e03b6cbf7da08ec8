import JSZip from 'jszip';

import { describeEachPlatform, launchApp } from './rig';

const seed = {
  photos: [{ id: 'lake' }],
  entries: [
    { date: '2026-06-01', text: 'Picnic 野餐', photoIds: ['lake'] },
    { date: '2027-01-01', text: 'Fireworks' },
  ],
};

describeEachPlatform((platform) => {
  test("the Timeline tab's menu leads to the book of a chosen year", async () => {
    const app = await launchApp(platform, 'timeline', { seed });
    app.tap('Timeline menu');
    app.tap('Year book and export');
    app.tap('2026');
    expect(app).toShow('1 memory · 1 photo');
    app.tap('Save PDF');

    const [{ name, content }] = app.device.documents.readSavedFiles();
    expect(name).toMatch(/^Countdown-Memory-2026-Book-.*\.pdf$/);
    expect(JSON.parse(content).html).toMatch(/Picnic 野餐.*data:image\/jpeg;base64,[^"]/);
  });

  test('the Backup screen leads to the readable export', async () => {
    const app = await launchApp(platform, 'backup', { seed });
    app.tap('Year book and export');
    app.tap('Share Zip');

    const zip = await JSZip.loadAsync(app.device.documents.sharedFiles[0].content);
    expect(await zip.file('2026.md').async('string')).toContain('Picnic 野餐');
  });
});

test('a full disk is reported', async () => {
  const app = await launchApp('android', 'export', { seed });
  app.device.documents.isDirectoryFull = true;
  app.tap('Save PDF');
  expect(app).toShow("The export couldn't be finished");
});

test('without memories, the screen offers to add one', async () => {
  const app = await launchApp('android', 'export');
  app.tap('Add a Memory');
  expect(app).toShow('New memory');
});
