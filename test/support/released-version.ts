import { execFileSync, spawnSync } from 'node:child_process';
import { symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { buildSync } from 'esbuild';

import { makeScratchFolder } from './scratch';

const VERSION_1_COMMIT = '138401d';
const SOURCE_PATHS = [
  'constants',
  'dev',
  'domain',
  'lib',
  'services',
  'test/support',
  'test/import',
];
const ENTRY_SOURCE = `
  export * from './services/cleanup';
  export * from './services/days/categories';
  export * from './services/items/move';
  export * from './services/items/trash';
  export * from './test/import/run-import';
  export * from './test/support/phone';
  export * from './test/support/scratch';`;

/** False in a copy of the project without its git history. */
export const HAS_VERSION_1_SOURCE =
  spawnSync('git', ['cat-file', '-e', VERSION_1_COMMIT]).status === 0;

/** Builds the services of version 1 from its commit, so that a test can run them beside today's. */
export function loadVersion1() {
  const directory = makeScratchFolder();
  const archivePath = join(directory, 'source.tar');
  const outfile = join(directory, 'version-1.cjs');
  execFileSync('git', ['archive', '--output', archivePath, VERSION_1_COMMIT, ...SOURCE_PATHS]);
  execFileSync('tar', ['-xf', archivePath, '-C', directory]);
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  buildSync({
    stdin: { contents: ENTRY_SOURCE, resolveDir: directory },
    alias: { '@': directory },
    packages: 'external',
    tsconfigRaw: {},
    bundle: true,
    platform: 'node',
    outfile,
  });
  return jest.requireActual(outfile);
}
