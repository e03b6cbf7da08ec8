import type { Scheme } from '@/constants/tokens';

/** Also the Swift struct names and the Android provider class names. */
export const WIDGET_NAMES = [
  'DaysWidget',
  'MomentsWidget',
  'GoalsWidget',
  'OverviewWidget',
] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetItemKind = 'day' | 'moment' | 'goal';

// iOS stores the feed in UserDefaults, which rejects null. An optional field is omitted instead.
export interface WidgetItem {
  readonly id: string;
  readonly kind: WidgetItemKind;
  readonly title: string;
  /** "10 days left", "Tomorrow 10:00" or "3 day streak". */
  readonly valueText: string;
  /** A Day's occurrence date, a Moment's instant, or the date that a Goal's `isChecked` is for. */
  readonly targetISO: string;
  /** `valueText` split for a small widget: "10" above "days left". */
  readonly figure: string;
  readonly caption: string;
  /** Goals only. */
  readonly isChecked?: boolean;
  /** Upcoming Moments only: the format of the live countdown on iOS. */
  readonly timerStyle?: 'clock' | 'relative';
}

export type WidgetSnapshot = readonly WidgetItem[];

export type WidgetPalette = Readonly<
  Record<'page' | 'ink' | 'muted' | 'rule' | 'accent', `#${string}`>
>;

/** The part of a widget's content that depends on the time. */
export interface WidgetList {
  readonly items: WidgetSnapshot;
  /** Includes the items that `items` omits. */
  readonly totalCount: number;
  readonly subtitle: string;
  /** Goals only: the checked fraction, from 0 to 1. */
  readonly progress?: number;
}

/** Text, links and colours are passed as data, because the iOS layout cannot import modules. */
export interface WidgetResources {
  readonly name: WidgetName;
  /** The locale of the text that iOS formats itself. */
  readonly languageCode: string;
  readonly labels: {
    readonly title: string;
    /** The layout replaces `#` with the number of hidden items. */
    readonly more: string;
    readonly empty: string;
    readonly noMatch: string;
    readonly unavailable: string;
    readonly checked: string;
    readonly checkIn: string;
    readonly undoCheckIn: string;
  };
  readonly listUrl: string;
  readonly addUrl: string;
  /** An item's link is the prefix for its kind followed by its id. */
  readonly itemUrlPrefixes: Readonly<Record<WidgetItemKind, string>>;
  readonly palettes: Readonly<Record<Scheme, WidgetPalette>>;
}

export type WidgetContent = WidgetResources & WidgetList;

export interface WidgetEntry {
  /** Epoch milliseconds. The entry is valid until the next one starts. */
  readonly startsAt: number;
  readonly content: WidgetContent;
}

export interface WidgetTimeline {
  /** In chronological order. The first entry starts now. */
  readonly entries: readonly [WidgetEntry, ...WidgetEntry[]];
  /** Starts when the last entry expires. It has dates instead of counts, so it never expires. */
  readonly fallback: WidgetEntry;
}

export interface FeedRequest {
  /** How many midnights, and at most how many Moment targets, get an entry in advance. */
  readonly lookahead: number;
  /** Items to include even if they rank beyond the item limit. */
  readonly selectedIds: readonly string[];
}

/** WidgetKit cannot start the app, so iOS stores its future entries. */
export const IOS_FEED_REQUEST: FeedRequest = { lookahead: 60, selectedIds: [] };

/** The key-value key that holds the id of the item selected for an Android widget. */
export function getSelectionKey(widgetId: number): string {
  return `widget.${widgetId}.selectedId`;
}
