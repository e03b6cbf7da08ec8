import { describeEachPlatform, launchApp } from './rig';

const PASSWORD = 'correct horse';
const seed = {
  photos: [{ id: 'lake' }],
  entries: [{ id: 'picnic', date: '2026-06-01', text: 'Picnic 野餐', photoIds: ['lake'] }],
};

async function submitNewPassword(platform, password, confirmation) {
  const app = await launchApp(platform, 'backup', { seed });
  app.tap('Protect with a password');
  app.tap('Export Backup');
  app.type('Password', password);
  app.type('Repeat password', confirmation);
  app.tap('Continue');
  return app;
}

const readPhotoFile = ({ device: { disk } }) =>
  disk.read(`${disk.documentDirectory}photos/lake.jpg`);

describeEachPlatform((platform) => {
  test('a backup with a password opens on the other platform, at the second attempt', async () => {
    const source = await submitNewPassword(platform, PASSWORD, PASSWORD);
    const target = await launchApp(platform === 'ios' ? 'android' : 'ios', 'days');
    target.openFile(source.device.documents.readSavedFiles()[0]);
    target.type('Password', 'wrong');
    target.tap('Continue');
    expect(target).toShow("That isn't this backup's password");

    target.type('Password', PASSWORD);
    target.tap('Continue');
    target.tap('Import');
    target.open('entries/picnic');
    expect(target).toShow('Picnic 野餐');
    expect(readPhotoFile(target)).toEqual(readPhotoFile(source));
  });
});

test.each([
  ['short', 'short', 'Use at least 8 characters'],
  [PASSWORD, 'correct house', "The passwords don't match"],
])('the passwords "%s" and "%s" are refused', async (password, confirmation, message) => {
  const app = await submitNewPassword('android', password, confirmation);
  expect(app).toShow(message);
  expect(app.device.documents.directoryPickerCount).toBe(0);
});
