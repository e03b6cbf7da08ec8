import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

import { runExpo } from './expo';

const OUTPUT = 'dist/native/bundles';

/** Compiles the shipped entry for Hermes, and reads what went into it from the source maps. */
export function checkBundles(): void {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    OUTPUT,
    ...bytecode,
    '--source-maps',
  ]);

  for (const platform of ['ios', 'android']) {
    const folder = `${OUTPUT}/_expo/static/js/${platform}`;
    const map = readdirSync(folder).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8')) as {
      sources: string[];
    };
    assert(sources.includes('/lib/database.ts'), `The ${platform} bundle lacks the adapters.`);
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|scripts)\//.test(source)),
      [],
    );
  }
}
