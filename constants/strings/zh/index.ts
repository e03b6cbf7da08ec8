import { backgrounds } from './backgrounds';
import { backup } from './backup';
import { calculator } from './calculator';
import { calendar } from './calendar';
import { days } from './days';
import { goals } from './goals';
import { importing } from './importing';
import { moments } from './moments';
import { pack } from './pack';
import { reminders } from './reminders';
import { search } from './search';
import { settings } from './settings';
import { shared } from './shared';
import { shelves } from './shelves';
import { studio } from './studio';
import { sync } from './sync';
import { timeline } from './timeline';
import { welcome } from './welcome';
import { widgets } from './widgets';

/** Simplified Chinese, model-written. */
export const zh = {
  ...shared,
  backgrounds,
  backup,
  calculator,
  calendar,
  days,
  goals,
  importing,
  moments,
  pack,
  reminders,
  search,
  settings,
  shelves,
  studio,
  sync,
  timeline,
  welcome,
  widgets,
};
