import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders = [];

export function makeScratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'countdown-memory-')));
  return folders.at(-1);
}

export function removeScratchFolders() {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

export function writeTempFile(content, name = 'file.tmp') {
  const path = join(makeScratchFolder(), name);
  writeFileSync(path, content);
  return path;
}
