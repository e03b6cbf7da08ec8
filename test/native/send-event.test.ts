import { describeEachPlatform, launchApp } from './rig';

const SEND = 'Send as a calendar event';
const seed = {
  days: [
    { id: 'trip', title: 'Trip', date: '2027-01-17', note: 'Door code' },
    { id: 'old', title: 'Old flat', date: '2020-01-17', state: 'archived' },
  ],
  moments: [{ id: 'tea', title: 'Tea', targetAt: '2027-01-07T15:30:00.000Z' }],
};

const readSharedText = (app) => Buffer.from(app.device.documents.sharedFiles[0].content).toString();

describeEachPlatform((platform) => {
  test('a Moment without a note is sent with one tap', async () => {
    const app = await launchApp(platform, 'moments/tea', { seed });
    app.tap(SEND);
    expect(readSharedText(app).match(/SUMMARY:.*/g)).toEqual(['SUMMARY:Tea']);
  });

  test.each([
    ['Send without the note', false],
    ['Send with the note', true],
  ])('"%s" decides whether the file has the note', async (choice, includesNote) => {
    const app = await launchApp(platform, 'days/trip', { seed });
    app.tap(SEND);
    app.tap(choice);
    expect(readSharedText(app).includes('Door code')).toBe(includesNote);
  });
});

test('an archived Day has no send action', async () => {
  const app = await launchApp('ios', 'days/old', { seed });
  expect(app).toShow(/Old flat/);
  expect(app).not.toShow(SEND);
});
