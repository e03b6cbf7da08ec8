import { createAccessibilityDouble } from './doubles/accessibility';
import { createAnimationsDouble } from './doubles/animations';
import { createCipherDouble } from './doubles/cipher';
import { createContactsDouble } from './doubles/contacts';
import { createBackgroundTaskDouble } from './doubles/background-task';
import { createDeviceLockDouble } from './doubles/device-lock';
import { createDisk } from './doubles/disk';
import { createDisplayDouble } from './doubles/display';
import { createDocumentsDouble } from './doubles/documents';
import { createFileSystemDouble } from './doubles/file-system';
import { createGesturesDouble } from './doubles/gestures';
import { createImagesDouble } from './doubles/images';
import { createKeyboardDouble } from './doubles/keyboard';
import { createLifecycleDouble } from './doubles/lifecycle';
import { createLinkingDouble } from './doubles/linking';
import { createNetworkDouble } from './doubles/network';
import { createNotificationsDouble } from './doubles/notifications';
import { createPhotoLibraryDouble } from './doubles/photo-library';
import { createPrinterDouble } from './doubles/printer';
import { createSpeakerDouble } from './doubles/speaker';
import { createSqliteDouble } from './doubles/sqlite';
import { createStorageDouble } from './doubles/storage';
import { createStoreDouble } from './doubles/store';
import { createSystemDouble } from './doubles/system';
import { createTimePickerDouble } from './doubles/time-picker';
import { createWidgetsDouble } from './doubles/widgets';
import { createRuntime } from './runtime';
import { createEventLoop } from './runtime/event-loop';
import { DISABLED_METER } from './runtime/meter';
import { FIRST_ROOT_TAG } from './views/view-tree';

const ROOT_TAG_INCREMENT = 10;

/** Each keeps its state across launches, and has an `install` that runs for every new process. */
const DOUBLES = {
  lifecycle: createLifecycleDouble,
  accessibility: createAccessibilityDouble,
  animations: createAnimationsDouble,
  cipher: createCipherDouble,
  contacts: createContactsDouble,
  backgroundTask: createBackgroundTaskDouble,
  deviceLock: createDeviceLockDouble,
  display: createDisplayDouble,
  documents: createDocumentsDouble,
  fileSystem: createFileSystemDouble,
  gestures: createGesturesDouble,
  images: createImagesDouble,
  keyboard: createKeyboardDouble,
  linking: createLinkingDouble,
  network: createNetworkDouble,
  notifications: createNotificationsDouble,
  photoLibrary: createPhotoLibraryDouble,
  printer: createPrinterDouble,
  speaker: createSpeakerDouble,
  sqlite: createSqliteDouble,
  storage: createStorageDouble,
  store: createStoreDouble,
  system: createSystemDouble,
  timePicker: createTimePickerDouble,
  widgets: createWidgetsDouble,
};

/** A phone on which `bundle` is installed and has never run. */
export function createDevice({ name, platform, bundle, now, meter = DISABLED_METER }) {
  let surfaceCount = 0;
  const device = {
    name,
    platform,
    meter,
    loop: createEventLoop(Date.parse(now), meter),
    disk: createDisk(platform),
    /** Every uncaught error, warning and undoubled native access of every process. */
    errors: new Set(),
    /** The running process, if any. */
    runtime: null,
    /** The surface that shows the app's screens. A headless process has none. */
    rootTag: null,

    startProcess() {
      const runtime = (device.runtime = createRuntime(device));
      for (const doubleName in DOUBLES) device[doubleName].install(runtime);
      runtime.post(() => runtime.realm.runScript(bundle));
    },

    killProcess() {
      device.runtime?.exit();
      device.runtime = null;
      device.rootTag = null;
      device.lifecycle.setState('background');
    },

    stopSurface() {
      const { rootTag, runtime } = device;
      device.rootTag = null;
      if (rootTag) runtime.post(() => runtime.realm.global.RN$stopSurface(rootTag));
    },

    /** Mounts the root component. Android replaces the surface when it recreates the activity. */
    startSurface(componentName = 'main', initialProps = {}) {
      const { post, realm } = device.runtime;
      const rootTag = FIRST_ROOT_TAG + surfaceCount++ * ROOT_TAG_INCREMENT;
      const parameters = realm.copy({ rootTag, initialProps, fabric: true });
      device.stopSurface();
      device.rootTag = rootTag;
      post(() => realm.global.RN$AppRegistry.runApplication(componentName, parameters), 1);
    },
  };
  for (const doubleName in DOUBLES) device[doubleName] = DOUBLES[doubleName](device);
  return device;
}
