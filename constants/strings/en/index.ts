import { archive } from './archive';
import { backgrounds } from './backgrounds';
import { backup } from './backup';
import { calculator } from './calculator';
import { calendar } from './calendar';
import { days } from './days';
import { exporting } from './exporting';
import { fromPhotos } from './from-photos';
import { goals } from './goals';
import { holidays } from './holidays';
import { importing } from './importing';
import { lock } from './lock';
import { moments } from './moments';
import { pack } from './pack';
import { privacy } from './privacy';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { search } from './search';
import { selection } from './selection';
import { settings } from './settings';
import { shared } from './shared';
import { studio } from './studio';
import { sync } from './sync';
import { timeline } from './timeline';
import { today } from './today';
import { trash } from './trash';
import { welcome } from './welcome';
import { widgets } from './widgets';

export const en = {
  ...shared,
  archive,
  backgrounds,
  backup,
  calculator,
  calendar,
  days,
  exporting,
  fromPhotos,
  goals,
  holidays,
  importing,
  lock,
  moments,
  pack,
  privacy,
  recovery,
  reminders,
  search,
  selection,
  settings,
  studio,
  sync,
  timeline,
  today,
  trash,
  welcome,
  widgets,
};
