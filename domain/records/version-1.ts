// Converts the stamps of version 1 to a `History`. Invalid stamps give an invalid history.
import { DAY_MS } from '@/constants/time';
import { isoInstant } from '@/domain/calendar/local-time';
import { isJsonObject, type JsonObject } from '@/domain/json';

import type { Fields } from './field-groups';
import { createHistory, joinVectors, type EditSource, type History, type Stamp } from './history';
import { CONTENT_FIELDS } from './items';
import { isItemKind, type Kind } from './kinds';

/** Version 1 stamped imports this far in the past, and gave a purge this author. */
const IMPORT_BACKDATE_MS = 50 * 365 * DAY_MS;
const LATEST_BACKDATED_TIME = Date.UTC(2000, 0);
const PURGE_AUTHOR = '-purge';
/** How SQLite returns an unpaired surrogate that version 1 stored. */
const STORED_SURROGATE = '\uFFFD\uFFFD\uFFFD';

/**
 * Version 1 ordered the edits to each of these groups by time alone, whichever device made them.
 * One writer per group keeps that order in a version vector.
 */
export const WRITERS = { state: 'v1:state', details: 'v1:details', position: 'v1:position' };
const POSITION_FIELDS = ['pinned', 'sortIndex'];

/** These were never edited in place, so their one stamp is their whole history. */
const IMMUTABLE_KINDS: readonly Kind[] = ['checkIn', 'photo', 'lockRequest'];

function convertStamp(writer: string, instant: unknown, source: EditSource): Stamp {
  const at = typeof instant === 'string' ? instant : '';
  const sequence = Date.parse(at);
  return sequence < LATEST_BACKDATED_TIME
    ? { writer, sequence, at: isoInstant(sequence + IMPORT_BACKDATE_MS), source: 'import' }
    : { writer, sequence, at, source };
}

/** The last content edit of each device, latest first. */
function convertContentStamps(contentSeen: unknown): Stamp[] {
  return Object.entries(isJsonObject(contentSeen) ? contentSeen : {})
    .map(([deviceId, instant]) => convertStamp(deviceId, instant, 'version1'))
    .sort((a, b) => b.sequence - a.sequence || (a.writer < b.writer ? 1 : -1));
}

const toVector = (stamps: readonly Stamp[]) =>
  joinVectors(stamps.map(({ writer, sequence }) => ({ [writer]: sequence })));

function convertItem({
  stateBy: _stateBy,
  contentSeen,
  detailsStamp,
  ...item
}: Fields): JsonObject {
  const { updatedAt, updatedBy, stateAt } = item;
  const detailsAt = typeof detailsStamp === 'string' ? detailsStamp.split(' ')[0] : updatedAt;
  const details = convertStamp(WRITERS.details, detailsAt, 'version1');
  const position = convertStamp(WRITERS.position, updatedAt, 'version1');
  const state = convertStamp(WRITERS.state, stateAt, 'owner');
  const deviceId = typeof updatedBy === 'string' ? updatedBy : '';
  const contentStamps = convertContentStamps(contentSeen ?? { [deviceId]: updatedAt });

  const stampFields = (names: readonly string[], stamp: Stamp) =>
    Object.fromEntries(names.filter((name) => name in item).map((name) => [name, stamp]));
  const history: History = {
    seen: toVector([details, position, state, ...contentStamps]),
    base: details,
    stamps: {
      state,
      ...stampFields(POSITION_FIELDS, position),
      ...stampFields(CONTENT_FIELDS, contentStamps[0] ?? details),
    },
  };
  return { ...item, history };
}

function convertWholeRecordStamp(kind: Kind, updatedAt: unknown): History | null {
  if (IMMUTABLE_KINDS.includes(kind)) return null;
  return createHistory(convertStamp(WRITERS.state, updatedAt, 'version1'));
}

export function convertVersion1Record(kind: Kind, source: Fields): JsonObject {
  const record = isItemKind(kind)
    ? convertItem(source)
    : ({ ...source, history: convertWholeRecordStamp(kind, source.updatedAt) } as JsonObject);
  for (const name of ['title', 'name', 'note', 'text']) {
    const text = record[name];
    if (typeof text === 'string') record[name] = text.replaceAll(STORED_SURROGATE, '\uFFFD');
  }
  return record;
}

export function convertVersion1Tombstone(kind: Kind, source: Fields): JsonObject {
  const { id, updatedAt, updatedBy, itemHistory } = source;
  const { contentSeen, wasArchived = false } = isJsonObject(itemHistory)
    ? itemHistory
    : ({} as Fields);
  const stamp = convertStamp(
    WRITERS.state,
    updatedAt,
    updatedBy === PURGE_AUTHOR ? 'automatic' : 'owner',
  );
  const history = IMMUTABLE_KINDS.includes(kind)
    ? null
    : createHistory(stamp, toVector(convertContentStamps(contentSeen)));
  return { id, updatedAt, updatedBy, history, wasArchived, checkInsSeen: null };
}
