import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import vm from 'node:vm';

/** Written by `npm run build:native`. */
export const BUNDLE_DIRECTORY = 'dist/native/source';

const scriptsByPlatform = new Map();

export function compileBundle(
  platform,
  { projectDirectory = '.', editSource = (source) => source },
) {
  const directory = join(projectDirectory, BUNDLE_DIRECTORY);
  const metadata = JSON.parse(readFileSync(join(directory, 'metadata.json'), 'utf8'));
  const filename = join(directory, metadata.fileMetadata[platform].bundle);
  return new vm.Script(editSource(readFileSync(filename, 'utf8')), { filename });
}

/** Compiles the production bundle of `platform`. `editSource` lets a test plant a fault in it. */
export function loadBundle(platform, editSource?) {
  if (editSource) return compileBundle(platform, { editSource });
  if (!scriptsByPlatform.has(platform))
    scriptsByPlatform.set(platform, compileBundle(platform, {}));
  return scriptsByPlatform.get(platform);
}
