import type { importing } from '@/constants/strings/en/importing';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { Zone } from '@/domain/calendar/local-time';
import type { DateOrder, WrittenDate } from '@/domain/calendar/written-date';
import type { DaySchedule } from '@/domain/days/occurrences';
import type { ScheduleRule } from '@/domain/goals/schedule';
import type { CheckIn, Day, ItemKind } from '@/domain/records/kinds';

import type { YIELD_POINT } from './incremental';

export type OccasionType = keyof typeof importing.occasions;
export type AttachmentType = keyof typeof importing.attachments;

/** A key of `importing.messages`, with the text for its `{{value}}` placeholder. */
export interface ImportMessage {
  readonly code: keyof typeof importing.messages;
  readonly value?: string;
}

export interface SourceIdentity {
  readonly kind: ItemKind;
  readonly sourceKey: string;
}

interface CandidateBase {
  /** Identifies the source record by its content. Stored ids depend on its exact form. */
  readonly sourceKey: string;
  /** The source's own identifier, which outlives edits. It replaces `sourceKey` in a new item's id. */
  readonly stableKey?: string;
  /** Other identities under which an earlier import may have stored the same record. */
  readonly listAliases?: () => readonly SourceIdentity[];
  /** The id of the item from which this app exported the record. */
  readonly exportedId?: string;
  readonly warnings: readonly ImportMessage[];
}

export type ImportedSchedule = DaySchedule & { readonly yearKnown: boolean };

export interface DayCandidate extends CandidateBase {
  readonly kind: 'day';
  readonly title: string;
  readonly note: string;
  /** The part of `title` to shorten when `title` is too long. */
  readonly personName?: string;
  readonly occasion: Day['occasion'];
  readonly categoryName: string;
  readonly schedule: ImportedSchedule;
}

export interface MomentCandidate extends CandidateBase {
  readonly kind: 'moment';
  readonly title: string;
  readonly note: string;
  readonly targetAt: string;
  readonly timeZone: string | null;
  readonly alertMinutes: number[];
}

export interface GoalCandidate extends CandidateBase {
  readonly kind: 'goal';
  readonly title: string;
  readonly isArchived: boolean;
  readonly color: string | null;
  readonly unit: string | null;
  readonly rule: ScheduleRule;
  /** One per day, in ascending order. */
  readonly checkIns: readonly Pick<CheckIn, 'day' | 'amount' | 'isSkipped' | 'note'>[];
}

export interface EntryCandidate extends CandidateBase {
  readonly kind: 'entry';
  readonly journalName: string;
  readonly date: IsoDate;
  /** In milliseconds. It orders the entries of one date. */
  readonly createdAt: number;
  readonly text: string;
  /** Paths inside the zip file. */
  readonly photoPaths: readonly string[];
}

export type Candidate = DayCandidate | MomentCandidate | GoalCandidate | EntryCandidate;

/** A source record that cannot be imported. `label` helps the user find it in the file. */
export interface SkippedRecord {
  readonly kind: 'skipped';
  readonly label: string;
  readonly reason: ImportMessage;
}

/** Information that applies to the whole file. */
export interface FileNotice {
  readonly kind: 'notice';
  readonly message: ImportMessage;
}

/** The file must be parsed again with `options.dateOrder` set. */
export interface DateOrderQuestion {
  readonly kind: 'question';
  readonly dateText: string;
  readonly interpretations: WrittenDate;
  readonly yearKnown: boolean;
}

export type ParserOutput =
  Candidate | SkippedRecord | FileNotice | DateOrderQuestion | typeof YIELD_POINT;

export const DATE_CALENDARS = ['gregorian', 'lunar'] as const;

export interface ParseOptions {
  readonly dateOrder?: DateOrder;
  /** The calendar in which CSV rows marked as lunar are written. Defaults to `gregorian`. */
  readonly lunarRowCalendar?: (typeof DATE_CALENDARS)[number];
}

export interface ParseContext {
  readonly now: number;
  readonly deviceZone: Zone;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly options: ParseOptions;
  formatOccasionTitle(type: OccasionType, personName: string): string;
  formatAttachmentLabel(type: AttachmentType): string;
}
