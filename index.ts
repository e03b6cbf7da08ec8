// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/app';
import { createBackgroundTask, defineBackgroundTask } from '@/lib/background-task';
import { createBilling } from '@/lib/billing';
import { createCipher } from '@/lib/cipher';
import { createClock } from '@/lib/clock';
import { createContacts } from '@/lib/contacts';
import { createDatabase } from '@/lib/database';
import { createDevice } from '@/lib/device';
import { createDeviceLock } from '@/lib/device-lock';
import { createDocuments } from '@/lib/documents';
import { createFiles } from '@/lib/files';
import { createKeyValue } from '@/lib/key-value';
import { createLifecycle } from '@/lib/lifecycle';
import { createNetwork } from '@/lib/network';
import { createNotifier } from '@/lib/notifier';
import { createPhotoAlbum } from '@/lib/photo-album';
import { createPictures } from '@/lib/pictures';
import { createPrinter } from '@/lib/printer';
import { createSharing } from '@/lib/sharing';
import { createSpeaker } from '@/lib/speaker';
import { createSyncStore } from '@/lib/sync-store';
import { createWidgetHost } from '@/lib/widget-host';
import TimePicker from '@/lib/time-picker';
import { createServices } from '@/services';
import { runBackgroundRefresh } from '@/services/background-refresh';
import { registerAndroidWidgets } from '@/widgets/android/register';

const basics = {
  clock: createClock(),
  device: createDevice(),
  files: createFiles(),
  keyValue: createKeyValue(),
};

// Built once, so the app, the background task and Android's widget handler share one write queue.
const services = createServices({
  ...basics,
  backgroundTask: createBackgroundTask(),
  billing: createBilling(basics),
  cipher: createCipher(),
  contacts: createContacts(),
  database: createDatabase(),
  deviceLock: createDeviceLock(),
  documents: createDocuments(),
  lifecycle: createLifecycle(),
  network: createNetwork(),
  notifier: createNotifier(),
  photoAlbum: createPhotoAlbum(),
  pictures: createPictures(),
  printer: createPrinter(),
  sharing: createSharing(),
  speaker: createSpeaker(),
  syncStore: createSyncStore(basics),
  widgetHost: createWidgetHost(basics.keyValue),
});

registerRootComponent(createApp({ services, TimePicker }));
defineBackgroundTask(() => runBackgroundRefresh(services));
if (Platform.OS === 'android') registerAndroidWidgets({ services, TimePicker });
