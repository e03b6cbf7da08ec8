import type { IsoDate } from '@/domain/calendar/iso-date';
import { applyLimits } from '@/domain/import/apply-limits';
import { discardFutureYear } from '@/domain/import/day-candidate';
import { ImportError, parseOrSkip } from '@/domain/import/errors';
import { deriveItemId } from '@/domain/import/identity';
import { assertRecordCount, IMPORT_LIMITS } from '@/domain/import/size-limits';
import type {
  Candidate,
  DateOrderQuestion,
  ImportMessage,
  ParseContext,
  ParseOptions,
  SkippedRecord,
} from '@/domain/import/types';
import type { Core } from '@/services/core';
import type { Task } from '@/services/task';

import { classifyCandidates, type PreviewItem } from './duplicates';
import type { ImportFile } from './read-file';

/** The record count is unknown while parsing. Progress reaches one half at this count. */
const HALF_PROGRESS_RECORD_COUNT = 5000;
const PARSING_PROGRESS_SHARE = 0.8;
/** An item with one of these loses text, or is no longer current, so it starts unselected. */
const OPT_IN_WARNINGS: readonly ImportMessage['code'][] = ['noteTruncated', 'repeatEnded'];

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

function normalizeCandidate(candidate: Candidate, today: IsoDate): Candidate | SkippedRecord {
  return parseOrSkip(candidate.kind === 'entry' ? candidate.date : candidate.title, () =>
    applyLimits(candidate.kind === 'day' ? discardFutureYear(candidate, today) : candidate),
  );
}

/** Returns the fields that can differ between two records with the same source key. */
function getDistinctFields(candidate: Candidate): string {
  if (candidate.exportedId) return candidate.exportedId;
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

/** Parses `file` and compares it with the stored items. Writes nothing. */
export async function buildPreview(
  core: Core,
  file: ImportFile,
  options: ParseOptions,
  task: Task,
): Promise<ImportPreview | DateOrderQuestion> {
  const today = core.time.today();
  const candidateById = new Map<string, Candidate>();
  const skippedRecords: SkippedRecord[] = [];
  const noticeByKey = new Map<string, ImportMessage>();
  let recordCount = 0;
  let repeatedCount = 0;
  let outputCount = 0;
  let checkInCount = 0;

  for (const output of file.parse(createParseContext(core, options))) {
    const fraction = ++outputCount / (outputCount + HALF_PROGRESS_RECORD_COUNT);
    await task.reportProgress(fraction * PARSING_PROGRESS_SHARE);
    if (output.kind === 'yieldPoint') continue;
    if (output.kind === 'question') return output;
    if (output.kind === 'notice') {
      noticeByKey.set(JSON.stringify(output.message), output.message);
      continue;
    }
    assertRecordCount(++recordCount);
    if (output.kind === 'goal') checkInCount += output.checkIns.length;
    if (checkInCount > IMPORT_LIMITS.checkInCount) throw new ImportError('tooManyRecords');

    const record = output.kind === 'skipped' ? output : normalizeCandidate(output, today);
    if (record.kind === 'skipped') skippedRecords.push(record);
    else if (!addCandidate(candidateById, record)) repeatedCount++;
  }

  const notices = [...noticeByKey.values()];
  if (repeatedCount > 0) notices.push({ code: 'repeatsMerged', value: String(repeatedCount) });
  const items = await classifyCandidates(
    core,
    candidateById,
    task.createSubtask(PARSING_PROGRESS_SHARE, 1),
  );
  return { kind: 'preview', items, skippedRecords, notices };
}

/**
 * Returns the ids that start selected. Deleted items stay deleted, unless nothing of the earlier
 * import remains.
 */
export function getDefaultSelection({ items }: ImportPreview): Set<string> {
  const includesDeleted = items.every(({ status }) =>
    ['new', 'matching', 'deleted'].includes(status),
  );
  const selectedItems = items
    .filter(
      ({ status }) =>
        status === 'new' || status === 'incomplete' || (status === 'deleted' && includesDeleted),
    )
    .filter(
      ({ candidate }) => !candidate.warnings.some(({ code }) => OPT_IN_WARNINGS.includes(code)),
    );
  return new Set(selectedItems.map(({ id }) => id));
}
