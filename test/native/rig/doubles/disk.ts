import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { makeScratchFolder } from '@/test/support/scratch';

const IOS_HOME = 'file:///var/mobile/Containers/Data/Application/APP/';
const ANDROID_HOME = 'file:///data/user/0/app.countdownmemory/';
const DIRECTORIES = {
  ios: { documentDirectory: `${IOS_HOME}Documents/`, cacheDirectory: `${IOS_HOME}Library/Caches/` },
  android: { documentDirectory: `${ANDROID_HOME}files/`, cacheDirectory: `${ANDROID_HOME}cache/` },
};

/** The device's storage: each `file:` and `content:` URI is a real file in a scratch directory. */
export function createDisk(platform) {
  const root = makeScratchFolder();
  const directories = DIRECTORIES[platform];
  let cacheFileCount = 0;

  const toPath = (uri) => join(root, decodeURIComponent(uri.replace(/^(file|content):\/\//, '')));

  function write(uri, content) {
    fs.mkdirSync(dirname(toPath(uri)), { recursive: true });
    fs.writeFileSync(toPath(uri), content);
    return uri;
  }

  for (const uri of Object.values(directories)) fs.mkdirSync(toPath(uri), { recursive: true });

  return {
    ...directories,
    toPath,
    write,
    exists: (uri) => fs.existsSync(toPath(uri)),
    read: (uri) => fs.readFileSync(toPath(uri)),
    remove: (uri) => fs.rmSync(toPath(uri), { recursive: true }),
    makeDirectory: (uri) => void fs.mkdirSync(toPath(uri), { recursive: true }),
    list: (uri) => fs.readdirSync(toPath(uri)),
    /** Writes a file with a new name under `directory` in the cache, and returns its URI. */
    writeCacheFile: (directory, extension, content) =>
      write(`${directories.cacheDirectory}${directory}/${cacheFileCount++}.${extension}`, content),
  };
}
