// Usage: tsx test/import/check-samples.ts <directory>
// Imports every file in a directory of other apps' public test files, and checks the known results.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDefaultSelection } from '@/services/import/preview';
import { createPhone } from '@/test/support/phone';
import { removeScratchFolders } from '@/test/support/scratch';

import { buildZip } from './fixtures';
import { importContent, previewContent } from './run-import';

const sampleDirectory = process.argv[2];

const EXPECTED_SUMMARIES = {
  'dayone/Dev Journal.json': ['17', '18', '19', '19', '21'].map((day) => `2024-04-${day}`),
  'dayone/jsonDayOne.json': ['2019-01-01', '2019-01-02'],
  'ics/google_birthday.ics': ['--12-10 yearly'],
  'ics/issue_62_moved_event_2.ics': ['2023-08-08 weekly', '2023-08-10 weekly'],
  'ics/rfc_7529.ics': ['2013-02-10 yearly lunar', '2012-02-29 yearly'],
  'ics/tentative-apple-calendar.ics': ['2022-07-04 none', '2022-07-05 none', '2022-07-07 none'],
  'invented/birday-export.csv': ['2000-02-29 yearly', '--12-24 yearly', '1999-03-31 yearly'],
  'loop-csv/loop_habits_csv_v2.3.1.zip': ['someone 0 archived', 'value habit 3', 'bool habit 3'],
  'loop-csv/new': ['Meditate 0', 'Wake up early 9'],
  'loop-csv/old': ['Meditate 0', 'Wake up early 6'],
  'vcard/John_Doe_ANDROID.vcf': [],
  'vcard/fullcontact.vcf': ['2016-08-01 yearly'],
  'vcard/icaljs-v4-yearless.vcf': ['1996-04-15 yearly', '--02-03 yearly'],
  'vcard/text-bday.vcf': [],
};

const listFiles = (directory) => readdirSync(directory, { recursive: true, encoding: 'utf8' });

/** A path without an extension is an unzipped Loop export. */
function readSample(samplePath) {
  const fullPath = join(sampleDirectory, samplePath);
  if (samplePath.includes('.')) return readFileSync(fullPath);
  const csvPaths = listFiles(fullPath).filter((path) => path.endsWith('.csv'));
  return buildZip(
    Object.fromEntries(csvPaths.map((path) => [path, readFileSync(join(fullPath, path))])),
  );
}

function summarizeCandidate(candidate) {
  if (candidate.kind === 'goal') {
    const { title, checkIns, isArchived } = candidate;
    return `${title} ${checkIns.length}${isArchived ? ' archived' : ''}`;
  }
  if (candidate.kind !== 'day') return candidate.date ?? candidate.targetAt;
  const { date, yearKnown, repeat, isLunar } = candidate.schedule;
  return `${yearKnown ? date : `-${date.slice(4)}`} ${repeat}${isLunar ? ' lunar' : ''}`;
}

async function checkSample(samplePath) {
  const services = await createPhone();
  const content = await readSample(samplePath);
  const { candidates, skipCodes } = await previewContent(services, content);
  console.log(`${samplePath}: ${candidates.length} items, ${skipCodes.length} skipped`);
  if (samplePath in EXPECTED_SUMMARIES) {
    assert.deepEqual(candidates.map(summarizeCandidate), EXPECTED_SUMMARIES[samplePath]);
  }

  await importContent(services, content);
  assert.equal(getDefaultSelection(await previewContent(services, content)).size, 0);
}

async function checkAllSamples() {
  const filePaths = listFiles(sampleDirectory).filter((path) => /\.(ics|vcf|json)$/.test(path));
  for (const samplePath of new Set([...filePaths, ...Object.keys(EXPECTED_SUMMARIES)])) {
    await checkSample(samplePath);
  }
}

void checkAllSamples().finally(removeScratchFolders);
