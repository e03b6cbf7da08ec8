import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './expo';

const COPY = 'dist/native/project';
const NOT_SHIPPED = /^(\..*|node_modules|dist|dev|test|docs|android|ios)$/;

/** Generates both native projects in a copy that lacks dev/ and test/. Nothing is compiled. */
export async function prebuildProjects() {
  rmSync(COPY, { recursive: true, force: true });
  mkdirSync(COPY, { recursive: true });
  for (const name of readdirSync('.').filter((entry) => !NOT_SHIPPED.test(entry))) {
    cpSync(name, `${COPY}/${name}`, { recursive: true });
  }
  symlinkSync(resolve('node_modules'), `${COPY}/node_modules`, 'junction');
  runExpo(['prebuild', '--no-install'], COPY);

  const read = (path: string) => readFileSync(`${COPY}/${path}`, 'utf8');
  const readPlist = (path: string): Record<string, unknown> =>
    JSON.parse(JSON.stringify(plist.parse(read(path))));
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    `${COPY}/android/app/src/main/AndroidManifest.xml`,
  );

  return {
    /** Paths are relative to the project root. */
    read,
    readPlist,
    has: (path: string) => existsSync(`${COPY}/${path}`),
    infoPlist: readPlist('ios/CountdownMemory/Info.plist'),
    entitlements: readPlist('ios/CountdownMemory/CountdownMemory.entitlements'),
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(manifest),
    /** The attributes of each `uses-permission`; a blocked one has `tools:node="remove"`. */
    permissions: (manifest.manifest['uses-permission'] ?? []).map(
      ({ $ }): Record<string, string | undefined> => $,
    ),
  };
}

export type NativeProjects = Awaited<ReturnType<typeof prebuildProjects>>;
