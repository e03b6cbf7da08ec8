import { readFileSync } from 'node:fs';

import { describeEachPlatform, launchApp } from './rig';
import { listScratchFiles } from './support';

const BACKUP = {
  name: 'My backup.daymark',
  content: readFileSync('test/fixtures/version-1/backup.daymark'),
};

describeEachPlatform((platform) => {
  let app;
  let documents;
  beforeEach(async () => {
    app = await launchApp(platform, 'backup');
    documents = app.device.documents;
  });

  function readBackupRowAfterRelaunch() {
    app.relaunch('settings');
    return app.getLabel(app.find(/^Backup, /));
  }

  test('a backup saved to a directory is recorded and outlives the next launch', () => {
    app.tap('Export Backup');
    expect(app.readTexts()).toContainEqual(expect.stringMatching(/^Today at/));
    expect(readBackupRowAfterRelaunch()).toBe('Backup, Today');
    expect(documents.readSavedFiles()).toHaveLength(1);
  });

  test('a second backup on the same day keeps the first', () => {
    app.tap('Export Backup');
    app.tap('Export Backup');
    expect(documents.readSavedFiles()).toHaveLength(2);
  });

  test('a double tap exports one backup', () => {
    app.doubleTap('Export Backup', { intervalMs: 100 });
    expect(documents.directoryPickerCount).toBe(1);
    expect(documents.readSavedFiles()).toHaveLength(1);
  });

  test('cancelling the directory picker changes nothing', () => {
    const initialTexts = app.readTexts();
    documents.cancelsDirectoryPicker = true;
    app.tap('Export Backup');
    expect(app.readTexts()).toEqual(initialTexts);
  });

  test('a failure to write to the directory is shown and not recorded', () => {
    app.device.disk.remove(documents.directoryUri);
    app.tap('Export Backup');
    expect(app.readTexts()).toContain("The backup couldn't be made");
    expect(readBackupRowAfterRelaunch()).toBe('Backup, Never');
  });

  test('closing the share sheet records nothing, and says that no copy is kept', () => {
    app.tap('Share Backup');
    expect(documents.sharedFiles).toHaveLength(1);
    expect(app.readTexts()).toContainEqual(expect.stringContaining("doesn't keep a copy"));
    expect(readBackupRowAfterRelaunch()).toBe('Backup, Never');
  });

  test.each([
    ['Not Saved', 'Backup, Never'],
    ["It's Saved", 'Backup, Today'],
  ])('answering "%s" after sharing gives "%s"', (answer, expectedRow) => {
    app.tap('Share Backup');
    app.tap(answer);
    expect(readBackupRowAfterRelaunch()).toBe(expectedRow);
  });

  test('imports a backup that its provider streams', () => {
    documents.selection = { ...BACKUP, isStreamed: true };
    app.tap('Import Backup');
    app.tap('Import');
    expect(app.device.sqlite.query('SELECT id FROM days')).not.toEqual([]);
  });

  test("a cancelled import deletes the app's copies, and never a provider's original", () => {
    app.openFile(BACKUP);
    app.tap('Cancel');
    expect(listScratchFiles(app)).toEqual([]);
    expect(app.device.disk.exists(documents.providedUri)).toBe(platform === 'android');
  });

  test('keeps an original in a directory that happens to be named Inbox', () => {
    const uri = app.device.disk.write('file:///storage/Documents/Inbox/a.daymark', BACKUP.content);
    app.relaunch(uri);
    app.tap('Cancel');
    expect(app.device.disk.exists(uri)).toBe(true);
  });

  test('a document that cannot be copied shows a failure and leaves no file', () => {
    const uri = documents.provideDocument(BACKUP);
    app.device.disk.remove(uri);
    app.open(uri);
    expect(app.readTexts()).toContain("The backup couldn't be imported");
    expect(listScratchFiles(app)).toEqual([]);
  });

  test('cancelling the file picker changes nothing', () => {
    const initialTexts = app.readTexts();
    app.tap('Import Backup');
    expect(app.readTexts()).toEqual(initialTexts);
  });
});

test('android: a copy that fails midway is deleted, and earlier backups are kept', async () => {
  const app = await launchApp('android', 'backup');
  const { documents } = app.device;
  app.tap('Export Backup');
  const earlierFiles = documents.readSavedFiles();
  documents.isDirectoryFull = true;
  app.tap('Export Backup');
  expect(app).toShow("The backup couldn't be made");
  expect(documents.readSavedFiles()).toEqual(earlierFiles);
});
