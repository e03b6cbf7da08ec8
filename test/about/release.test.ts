import { readFileSync } from 'node:fs';

import licences from '@/assets/licences.json';
import { APP_VERSION } from '@/constants/release';
import { settings } from '@/constants/strings/en/settings';
import manifest from '@/package.json';

function readLatestChangelogEntry() {
  const [, latestEntry] = readFileSync('CHANGELOG.md', 'utf8').split(/^#{2,} /m);
  const [version, ...changes] = latestEntry.split(/^- /m).map((text) => text.trim());
  return { version, changes };
}

test('the latest changelog entry has the app version', () => {
  expect(readLatestChangelogEntry().version).toBe(APP_VERSION);
});

test("What's new lists the changes of the latest changelog entry", () => {
  expect(Object.values(settings.about.changes)).toEqual(readLatestChangelogEntry().changes);
});

test('the licence list includes every direct dependency', () => {
  const listedNames = licences.packages.map(({ name }) => name);
  const missingNames = Object.keys(manifest.dependencies).filter(
    (name) => !listedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});
