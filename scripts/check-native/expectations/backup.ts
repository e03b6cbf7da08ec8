import assert from 'node:assert/strict';

import type { NativeProjects } from '@/scripts/check-native/projects';
import { BACKUP_FILE_TYPE } from '@/services/backup/export';

const XML_DIRECTORY = 'android/app/src/main/res/xml';

function assertContains(value: unknown, expected: string): void {
  const actual = JSON.stringify(value ?? null);
  assert.ok(actual.includes(`"${expected}"`), `Expected "${expected}" in ${actual}.`);
}

export function expectBackup({ infoPlist, application, read }: NativeProjects): void {
  const { uti, mimeType } = BACKUP_FILE_TYPE;
  for (const expected of [uti, mimeType, 'daymark']) {
    assertContains(infoPlist.UTExportedTypeDeclarations, expected);
  }
  assertContains(infoPlist.CFBundleDocumentTypes, uti);
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);

  for (const expected of [mimeType, 'application/octet-stream']) {
    assertContains(application.activity, expected);
  }
  assertContains(application.$, '@xml/data_extraction_rules');
  assertContains(application.$, '@xml/full_backup_content');
  assert.match(
    read(`${XML_DIRECTORY}/data_extraction_rules.xml`),
    /<cloud-backup>\s*<exclude domain="file" path="photos"/,
  );
  assert.match(
    read(`${XML_DIRECTORY}/full_backup_content.xml`),
    /<exclude domain="file" path="photos"/,
  );
}
