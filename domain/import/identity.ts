import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

import type { DaySchedule } from '@/domain/days/occurrences';
import type { ItemKind, KindedItem } from '@/domain/records/kinds';

import type { Candidate, SourceIdentity } from './types';

const ID_NAMESPACE = parseUuid('6f1d7c0e-52a4-4c0b-9a57-3b1e8d64c2f9');
const MAX_PART_SUFFIX = 0xffff;
/** The length of a version 7 UUID's timestamp and version, as in `01234567-89ab-7`. */
const TIMESTAMP_PREFIX_LENGTH = 15;
const TIMESTAMP_RANGE = 2 ** 48;

/** The same `name` gives the same id on every device, so a repeated import cannot duplicate it. */
export function deriveId(name: string): string {
  // JSON escapes unpaired surrogates, which the hash function rejects.
  return createNameBasedUuid(JSON.stringify(name), ID_NAMESPACE);
}

/** Stored ids depend on this normalization, so it must not follow changes to `foldForSearch`. */
export function foldForIdentity(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replaceAll('ς', 'σ');
}

/** Entries of one date are listed by descending id, so the suffix decreases with `partIndex`. */
export function getPartId(itemId: string, partIndex: number): string {
  return itemId.slice(0, -4) + (MAX_PART_SUFFIX - partIndex).toString(16).padStart(4, '0');
}

export function deriveItemId({ kind, sourceKey }: SourceIdentity): string {
  return getPartId(deriveId(`${kind}|${sourceKey.normalize('NFC').toLowerCase()}`), 0);
}

/** Whether `deriveItemId` can have returned `id`. */
export function isDerivedItemId(id: string): boolean {
  return id[TIMESTAMP_PREFIX_LENGTH - 1] === '5' && id === getPartId(id, 0);
}

/** The part of an id by which imports recognize an item. It excludes an entry's timestamp. */
export function getIdFingerprint(id: string): string {
  return id.slice(TIMESTAMP_PREFIX_LENGTH);
}

/** The id for a `candidate` that was never imported. `contentId` is derived from its source key. */
export function deriveNewItemId(candidate: Candidate, contentId: string): string {
  const { kind, stableKey } = candidate;
  if (kind !== 'entry') return stableKey ? deriveItemId({ kind, sourceKey: stableKey }) : contentId;
  // Entries of one date are listed by id, so the id starts with the time, as in a version 7 UUID.
  const timestamp = (candidate.createdAt + TIMESTAMP_RANGE) % TIMESTAMP_RANGE;
  const digits = timestamp.toString(16).padStart(12, '0');
  return `${digits.slice(0, 8)}-${digits.slice(8)}-7${getIdFingerprint(contentId)}`;
}

function getScheduleKey(schedule: DaySchedule): string {
  if (schedule.repeat !== 'yearly') return `${schedule.repeat} ${schedule.date}`;
  if (schedule.isLunar) return `lunar ${schedule.lunarMonth}-${schedule.lunarDay}`;
  return schedule.date.slice(5);
}

// Equal content keys mean that a candidate and a stored item describe the same thing.

function buildContentKey(kind: ItemKind, text: string, dateKey = ''): string {
  return `${kind}|${dateKey}|${foldForIdentity(text)}`;
}

/** Returns null for an entry without text, which has no content to compare. */
export function getCandidateContentKey(candidate: Candidate): string | null {
  const { kind } = candidate;
  if (kind === 'goal') return buildContentKey(kind, candidate.title);
  if (kind === 'moment') return buildContentKey(kind, candidate.title, candidate.targetAt);
  if (kind === 'day') {
    return buildContentKey(kind, candidate.title, getScheduleKey(candidate.schedule));
  }
  return candidate.text ? buildContentKey(kind, candidate.text, candidate.date) : null;
}

export function getItemContentKey({ kind, item }: KindedItem): string {
  if (kind === 'goal') return buildContentKey(kind, item.title);
  if (kind === 'moment') return buildContentKey(kind, item.title, item.targetAt);
  if (kind === 'day') return buildContentKey(kind, item.title, getScheduleKey(item));
  return buildContentKey(kind, item.text, item.date);
}
