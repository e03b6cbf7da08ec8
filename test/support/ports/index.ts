import { createDevBackgroundTask } from '@/dev/stand-ins/background-task';
import { createDevNetwork } from '@/dev/stand-ins/network';

import { createTestBilling } from './billing';
import { createTestCipher } from './cipher';
import { createTestClock } from './clock';
import { createTestContacts } from './contacts';
import { createTestDatabase } from './database';
import { createTestDevice } from './device';
import { createTestDeviceLock } from './device-lock';
import { createTestDocuments } from './documents';
import { createTestFiles } from './files';
import { createTestKeyValue } from './key-value';
import { createTestLifecycle } from './lifecycle';
import { createTestNotifier } from './notifier';
import { createTestPhotoAlbum } from './photo-album';
import { createTestPictures } from './pictures';
import { createTestPrinter } from './printer';
import { createTestSharing } from './sharing';
import { createTestSpeaker } from './speaker';
import { createTestSyncStore } from './sync-store';
import { createTestWidgetHost } from './widget-host';

/** Any port in `given` replaces the usual one. */
export function createTestPorts({ folder, now, zone, name }, given = {}) {
  const basics = {
    clock: createTestClock(now, zone),
    database: createTestDatabase(folder),
    device: createTestDevice(name),
    files: createTestFiles(folder),
    keyValue: createTestKeyValue(),
    lifecycle: createTestLifecycle(),
    ...given,
  };
  return {
    backgroundTask: createDevBackgroundTask(),
    billing: createTestBilling(),
    cipher: createTestCipher(),
    contacts: createTestContacts(),
    deviceLock: createTestDeviceLock(basics),
    documents: createTestDocuments(),
    network: createDevNetwork(),
    notifier: createTestNotifier(basics),
    photoAlbum: createTestPhotoAlbum(basics),
    pictures: createTestPictures(basics),
    printer: createTestPrinter(basics),
    sharing: createTestSharing(basics),
    speaker: createTestSpeaker(),
    syncStore: createTestSyncStore(basics),
    widgetHost: createTestWidgetHost(),
    ...basics,
  };
}
