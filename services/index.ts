import { createCore, type Core } from './core';
import { createPack, type Pack } from './pack';
import type { Ports } from './ports';
import { createReminders, type Reminders } from './reminders';
import { createSync, type Sync } from './sync';
import { createWidgets, type Widgets } from './widgets';

/** The core, and the services that keep state of their own. */
export interface Services extends Core {
  readonly pack: Pack;
  readonly reminders: Reminders;
  readonly sync: Sync;
  readonly widgets: Widgets;
}

/** Only wires things together: nothing is read or started here. */
export function createServices(ports: Ports): Services {
  const core = createCore(ports);
  return {
    ...core,
    pack: createPack(core),
    reminders: createReminders(core),
    sync: createSync(core),
    widgets: createWidgets(core),
  };
}
