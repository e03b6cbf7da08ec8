import { createCipher } from '@/lib/cipher';
import { createLifecycle } from '@/lib/lifecycle';
import { createKeyValue } from '@/lib/key-value';
import type { Ports } from '@/services/ports';

import { createDevBackgroundTask } from './stand-ins/background-task';
import { createDevBilling } from './stand-ins/billing';
import { createDevClock } from './stand-ins/clock';
import { createDevContacts } from './stand-ins/contacts';
import { createDevDatabase } from './stand-ins/database';
import { createDevDevice } from './stand-ins/device';
import { createDevDeviceLock } from './stand-ins/device-lock';
import { createDevDocuments } from './stand-ins/documents';
import { createDevFiles } from './stand-ins/files';
import { createDevNetwork } from './stand-ins/network';
import { createDevNotifier } from './stand-ins/notifier';
import { createDevPhotoAlbum } from './stand-ins/photo-album';
import { createDevPictures } from './stand-ins/pictures';
import { createDevPrinter } from './stand-ins/printer';
import { createDevSharing } from './stand-ins/sharing';
import { createDevSpeaker } from './stand-ins/speaker';
import { createDevSyncStore } from './stand-ins/sync-store';
import { createDevWidgetHost } from './stand-ins/widget-host';

/** Chooses the version of each port: the shipped adapter where a browser can run it, else a stand-in. */
export function chooseDevPorts() {
  const basics = {
    clock: createDevClock(),
    device: createDevDevice(),
    files: createDevFiles(),
    keyValue: createKeyValue(),
    lifecycle: createLifecycle(),
    speaker: createDevSpeaker(),
  };
  return {
    ...basics,
    database: createDevDatabase(),
    backgroundTask: createDevBackgroundTask(),
    billing: createDevBilling(),
    cipher: createCipher(),
    contacts: createDevContacts(),
    deviceLock: createDevDeviceLock(basics),
    documents: createDevDocuments(basics),
    network: createDevNetwork(),
    notifier: createDevNotifier(basics),
    photoAlbum: createDevPhotoAlbum(basics),
    pictures: createDevPictures(basics),
    printer: createDevPrinter(basics),
    sharing: createDevSharing(basics),
    syncStore: createDevSyncStore(basics),
    widgetHost: createDevWidgetHost(basics),
  } satisfies Ports;
}
