import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { describeEachPlatform, installApp, launchApp } from './rig';

const FIXTURES = 'test/fixtures/version-1';
const expected = JSON.parse(readFileSync(`${FIXTURES}/expected.json`, 'utf8'));
const activeDay = expected.records.day.find(({ state }) => state === 'active');

describeEachPlatform((platform) => {
  test('a version 1 database opens with its Days', async () => {
    const app = await installApp(platform);
    app.device.disk.write(app.device.sqlite.databaseUri, readFileSync(`${FIXTURES}/library.db`));
    app.open('days');

    expect(app.readTexts()).toContain(activeDay.title);
  });

  test('a backup with the time 25:61 is refused, although Hermes parses it', async () => {
    const zip = await JSZip.loadAsync(readFileSync(`${FIXTURES}/backup.daymark`));
    const data = JSON.parse(await zip.file('data.json').async('string'));
    data.moments[0].targetAt = '2027-01-07T25:61:00Z';
    zip.file('data.json', JSON.stringify(data));
    const app = await launchApp(platform, 'days');
    app.openFile({ name: 'a.daymark', content: await zip.generateAsync({ type: 'nodebuffer' }) });
    app.wait(1000);

    expect(app.readTexts()).toContain("This backup can't be read");
  });
});
