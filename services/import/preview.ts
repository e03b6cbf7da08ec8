import { applyLimits } from '@/domain/import/apply-limits';
import { parseOrSkip } from '@/domain/import/errors';
import { deriveItemId } from '@/domain/import/identity';
import type {
  Candidate,
  DateOrderQuestion,
  ImportMessage,
  ParseContext,
  ParseOptions,
  SkippedRecord,
} from '@/domain/import/types';
import { ITEM_KINDS } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { Task } from '@/services/task';

import { createDuplicateChecker, type DuplicateStatus } from './duplicates';
import type { ImportFile } from './read-file';

const PROGRESS_INTERVAL = 100;
/** The record count is unknown while parsing. Progress reaches one half at this count. */
const HALF_PROGRESS_RECORD_COUNT = 5000;

export interface PreviewItem {
  readonly id: string;
  readonly candidate: Candidate;
  readonly status: DuplicateStatus;
}

export interface ImportPreview {
  readonly kind: 'preview';
  /** Grouped by item kind, and in file order within a kind. */
  readonly items: readonly PreviewItem[];
  readonly skippedRecords: readonly SkippedRecord[];
  readonly notices: readonly ImportMessage[];
}

function createParseContext({ time, language }: Core, options: ParseOptions): ParseContext {
  const { t } = language();
  return {
    options,
    now: time.now(),
    deviceZone: time.zone,
    firstWeekday: language().format.firstWeekday,
    formatOccasionTitle: (type, name) => t(`importing.occasions.${type}`, { name }),
    formatAttachmentLabel: (type) => t(`importing.attachments.${type}`),
  };
}

function getCandidateLabel(candidate: Candidate): string {
  return candidate.kind === 'entry' ? candidate.date : candidate.title;
}

/** Returns the fields that can differ between two records with the same source key. */
function getDistinctFields(candidate: Candidate): string {
  if (candidate.kind === 'day') return `${candidate.categoryName}|${candidate.note}`;
  if (candidate.kind === 'moment') return candidate.note;
  return candidate.kind === 'entry' ? `${candidate.photoPaths.join()}|${candidate.text}` : '';
}

/** Adds `candidate` under its derived id. Returns false when it repeats an earlier record. */
function addCandidate(candidateById: Map<string, Candidate>, candidate: Candidate): boolean {
  let id = deriveItemId(candidate);
  const earlier = candidateById.get(id);
  if (earlier && getDistinctFields(earlier) !== getDistinctFields(candidate)) {
    const sourceKey = `${candidate.sourceKey}|${getDistinctFields(candidate)}`;
    id = deriveItemId({ ...candidate, sourceKey });
  }
  if (candidateById.has(id)) return false;
  candidateById.set(id, candidate);
  return true;
}

async function classifyCandidates(core: Core, candidateById: ReadonlyMap<string, Candidate>) {
  const items: PreviewItem[] = [];
  for (const kind of ITEM_KINDS) {
    const entries = [...candidateById].filter(([, candidate]) => candidate.kind === kind);
    if (entries.length === 0) continue;
    const ids = entries.map(([id]) => id);
    const getStatus = await createDuplicateChecker(core, kind, ids);
    for (const [id, candidate] of entries) {
      items.push({ id, candidate, status: getStatus(id, candidate) });
    }
  }
  return items;
}

/** Parses `file` and compares it with the stored items. Writes nothing. */
export async function buildPreview(
  core: Core,
  file: ImportFile,
  options: ParseOptions,
  task: Task,
): Promise<ImportPreview | DateOrderQuestion> {
  const candidateById = new Map<string, Candidate>();
  const skippedRecords: SkippedRecord[] = [];
  const noticeByKey = new Map<string, ImportMessage>();
  let recordCount = 0;
  let repeatedCount = 0;

  for (const output of file.parse(createParseContext(core, options))) {
    if (output.kind === 'question') return output;
    if (output.kind === 'notice') {
      noticeByKey.set(JSON.stringify(output.message), output.message);
      continue;
    }
    const record =
      output.kind === 'skipped'
        ? output
        : parseOrSkip(getCandidateLabel(output), () => applyLimits(output));
    if (record.kind === 'skipped') skippedRecords.push(record);
    else if (!addCandidate(candidateById, record)) repeatedCount++;

    if (++recordCount % PROGRESS_INTERVAL === 0) {
      await task.reportProgress(recordCount / (recordCount + HALF_PROGRESS_RECORD_COUNT));
    }
  }

  const notices = [...noticeByKey.values()];
  if (repeatedCount > 0) notices.push({ code: 'repeatsMerged', value: String(repeatedCount) });
  const items = await classifyCandidates(core, candidateById);
  return { kind: 'preview', items, skippedRecords, notices };
}

/**
 * Returns the ids that start selected. Deleted items stay deleted, unless nothing of the earlier
 * import remains, as after Undo.
 */
export function getDefaultSelection({ items }: ImportPreview): Set<string> {
  const includesDeleted = items.every(({ status }) => status !== 'imported');
  const selectedItems = items.filter(
    ({ status }) => status === 'new' || (status === 'deleted' && includesDeleted),
  );
  return new Set(selectedItems.map(({ id }) => id));
}
