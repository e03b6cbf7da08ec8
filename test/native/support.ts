import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';

import { formatColor, listDescendants } from './rig/views/shadow-node';

export const PACK_PRODUCT_ID = 'app.countdownmemory.expansion_pack';

export function addGoal(app, title) {
  app.tap('Add a goal');
  app.type('Title', title);
  app.tap('Save');
}

/** The content of each stored photo, by file name. */
export function readPhotoFiles({ device: { disk } }) {
  const directory = `${disk.documentDirectory}photos/`;
  const names = disk.exists(directory) ? disk.list(directory) : [];
  return Object.fromEntries(names.map((name) => [name, disk.read(directory + name)]));
}

export const listScratchFiles = ({ device: { disk } }) =>
  disk.list(`${disk.cacheDirectory}scratch/`);

export const DEFAULT_TIMELINE_LINK = `timeline/${DEFAULT_TIMELINE_ID}`;

/** The tab bar is last in tree order. Its role differs between the platforms. */
export const openTab = (app, name) => app.tap(name, { index: -1 });

/** The accessible name of every element with `role`, in tree order. */
export const readLabelsByRole = (app, role) => app.findAll(/./, { role }).map(app.getLabel);

/** The background colours of an element and its descendants, as `#RRGGBB`. */
export const readBackgroundColors = (app, label) =>
  listDescendants(app.find(label))
    .filter(({ props }) => props.backgroundColor)
    .map(({ props }) => formatColor(props.backgroundColor));
