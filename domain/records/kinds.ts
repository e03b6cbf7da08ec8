import type { InferType } from 'yup';

import type { SCHEMAS } from './schemas';

export const ITEM_STATES = ['active', 'archived', 'trashed'] as const;
export const REPEATS = ['none', 'yearly', 'monthly', 'weekly', 'daily'] as const;
export const REPEAT_ANCHORS = [
  'date',
  'weekday',
  'lastWeekday',
  'lastDay',
  'solarTerm',
  'easter',
] as const;
export const WEEKEND_SHIFTS = ['before', 'after'] as const;
export const OCCASIONS = [
  'event',
  'birthday',
  'anniversary',
  'memorial',
  'deadline',
  'holiday',
] as const;
export const SCHEDULE_KINDS = ['daily', 'weekdays', 'weekly', 'monthly', 'paused'] as const;
export const CARD_LAYOUTS = ['centered', 'left', 'split'] as const;
export const CARD_FORMATS = ['post', 'story'] as const;

/** Items are the records that can be archived, trashed and shared. */
export const ITEM_KINDS = ['day', 'moment', 'entry', 'goal'] as const;

export const KINDS = [
  'category',
  'timeline',
  'photo',
  ...ITEM_KINDS,
  'checkIn',
  'cardStyle',
  'lockRequest',
] as const;

export type Kind = (typeof KINDS)[number];
export type ItemKind = (typeof ITEM_KINDS)[number];

type Records = { [K in Kind]: Readonly<InferType<(typeof SCHEMAS)[K]>> };
export type RecordOf<K extends Kind> = Records[K];

export type Category = RecordOf<'category'>;
export type Day = RecordOf<'day'>;
export type Moment = RecordOf<'moment'>;
export type Timeline = RecordOf<'timeline'>;
export type Entry = RecordOf<'entry'>;
export type Photo = RecordOf<'photo'>;
export type Goal = RecordOf<'goal'>;
export type CheckIn = RecordOf<'checkIn'>;
export type CardStyle = RecordOf<'cardStyle'>;
export type Item = RecordOf<ItemKind>;

type StampField = 'updatedAt' | 'updatedBy' | 'history' | 'stateAt';

/** A record as an action hands it to the write path, which stamps it. */
export type Unstamped<K extends Kind> = {
  [P in Kind]: Omit<Records[P], StampField> & { readonly id: string };
}[K];

export interface ItemRef<K extends ItemKind = ItemKind> {
  readonly kind: K;
  readonly id: string;
}

/** An item beside its kind, so that checking `kind` narrows `item`. */
export type KindedItem = { [K in ItemKind]: { kind: K; item: RecordOf<K> } }[ItemKind];

export function isItemKind(kind: string): kind is ItemKind {
  return (ITEM_KINDS as readonly string[]).includes(kind);
}
