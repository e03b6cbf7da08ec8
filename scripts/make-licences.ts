import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const OUTPUT_PATH = 'assets/licences.json';
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
/** Dependencies of Expo and React Native that run only at build time. */
const BUILD_TOOL_PATTERN =
  /^(@types\/|@babel\/(?!runtime)|babel-|metro|jest-|hermes-|yargs$|@expo\/(cli|config|env|fingerprint|image-utils|metro|plist|prebuild|local-build)|@react-native\/(codegen|community-cli|gradle)|expo-modules-autolinking$|react-devtools)/;

/** Development dependencies whose data ships in a generated file. */
const DATA_PACKAGES = ['cldr-bcp47'];

interface Manifest {
  readonly name: string;
  readonly license?: string;
  readonly dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(packageName: string, parentDirectory: string): string {
  // The suffix prevents a name such as "buffer" from resolving to Node's built-in module.
  const searchPaths = createRequire(join(parentDirectory, 'package.json')).resolve.paths(
    `${packageName}/package.json`,
  );
  const directory = searchPaths?.map((path) => join(path, packageName)).find(existsSync);
  if (!directory)
    throw new Error(`${packageName}, a dependency of ${parentDirectory}, is not installed.`);
  return directory;
}

/** Maps the name of each direct and transitive runtime dependency to its directory. */
function collectDependencies(directory: string, directories = new Map<string, string>()) {
  for (const packageName of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (directories.has(packageName) || BUILD_TOOL_PATTERN.test(packageName)) continue;
    const packageDirectory = findPackageDirectory(packageName, directory);
    directories.set(packageName, packageDirectory);
    collectDependencies(packageDirectory, directories);
  }
  return directories;
}

function readLicenceParagraphs(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .flatMap((fileName) => readFileSync(join(directory, fileName), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const dataDirectories = new Map(
  DATA_PACKAGES.map((name) => [name, findPackageDirectory(name, resolve('.'))]),
);
const dependencies = [...collectDependencies(resolve('.'), dataDirectories)]
  .sort(([firstName], [secondName]) => firstName.localeCompare(secondName, 'en'))
  .map(([name, directory]) => ({
    name,
    licence: readManifest(directory).license ?? '',
    licenceParagraphs: readLicenceParagraphs(directory),
  }));

// Most licences differ only in their copyright line, so each distinct paragraph is stored once.
const paragraphs = [...new Set(dependencies.flatMap(({ licenceParagraphs }) => licenceParagraphs))];
const packages = dependencies.map(({ name, licence, licenceParagraphs }) => ({
  name,
  licence,
  paragraphIndexes: licenceParagraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs })}\n`);
console.log(`Wrote the licences of ${packages.length} packages to ${OUTPUT_PATH}.`);
