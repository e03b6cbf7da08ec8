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
