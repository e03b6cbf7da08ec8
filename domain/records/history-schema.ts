import { mixed } from 'yup';

import { isJsonObject } from '@/domain/json';

import { isInstant } from './fields';
import {
  EDIT_SOURCES,
  type EditSource,
  type History,
  type SequenceSums,
  type VersionVector,
} from './history';

// Plain predicates: nested yup schemas would double the time to validate a large backup.

const MAX_SEQUENCE = Date.UTC(9999, 0);

function isSequence(value: unknown): boolean {
  return Number.isInteger(value) && Math.abs(value as number) <= MAX_SEQUENCE;
}

function isVersionVector(value: unknown): value is VersionVector {
  return isJsonObject(value) && Object.values(value).every(isSequence);
}

function isSequenceSums(value: unknown): value is SequenceSums {
  return isJsonObject(value) && Object.values(value).every(Number.isInteger);
}

function isStamp(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    typeof value.writer === 'string' &&
    isSequence(value.sequence) &&
    typeof value.at === 'string' &&
    isInstant(value.at) &&
    EDIT_SOURCES.includes(value.source as EditSource)
  );
}

function isHistory(value: unknown): value is History {
  return (
    isJsonObject(value) &&
    isVersionVector(value.seen) &&
    isStamp(value.base) &&
    isJsonObject(value.stamps) &&
    Object.values(value.stamps).every(isStamp)
  );
}

export const sequenceSumsSchema = mixed(isSequenceSums).defined('required').nullable();
export const historySchema = mixed(isHistory).defined('required').nullable();
