import type { BackgroundTask } from './background-task';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Contacts } from './contacts';
import type { Database } from './database';
import type { Device } from './device';
import type { DeviceLock } from './device-lock';
import type { Documents } from './documents';
import type { Files } from './files';
import type { KeyValue } from './key-value';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { PhotoAlbum } from './photo-album';
import type { Pictures } from './pictures';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { Speaker } from './speaker';
import type { SyncStore } from './sync-store';
import type { WidgetHost } from './widget-host';

/** Everything outside the JavaScript heap. An entry builds these; there are no defaults. */
export interface Ports {
  readonly backgroundTask: BackgroundTask;
  readonly billing: Billing;
  readonly cipher: Cipher;
  readonly clock: Clock;
  readonly contacts: Contacts;
  readonly database: Database;
  readonly device: Device;
  readonly deviceLock: DeviceLock;
  readonly documents: Documents;
  readonly files: Files;
  readonly keyValue: KeyValue;
  readonly lifecycle: Lifecycle;
  readonly network: Network;
  readonly notifier: Notifier;
  readonly photoAlbum: PhotoAlbum;
  readonly pictures: Pictures;
  readonly printer: Printer;
  readonly sharing: Sharing;
  readonly speaker: Speaker;
  readonly syncStore: SyncStore;
  readonly widgetHost: WidgetHost;
}
