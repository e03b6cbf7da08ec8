import { createCloudAccount, describeEachPlatform, launchApp } from './rig';
import { readPhotoFiles } from './support';

describeEachPlatform((platform) => {
  test('a memory and its photo reach a second device on the same account', async () => {
    const cloudAccount = createCloudAccount(platform);
    const phone = await launchApp(platform, 'entries/new', { cloudAccount });
    phone.device.photoLibrary.selection = [{ subject: 'lake' }];
    phone.type('Memory', 'Picnic');
    phone.tap(/^Add photos/);
    phone.tap('Save');
    phone.wait(5000);

    const tablet = await launchApp(platform, 'timeline', { cloudAccount });
    tablet.tap(/^Default Timeline,/);
    expect(tablet.readTexts()).toContain('Picnic');
    expect(Object.keys(readPhotoFiles(tablet))).toHaveLength(1);
    expect(readPhotoFiles(tablet)).toEqual(readPhotoFiles(phone));
  });
});
