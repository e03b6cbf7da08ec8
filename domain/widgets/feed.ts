import type { SymbolName } from '@/constants/sf-symbols';
import type { Scheme, WIDGET_SCRIM } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';

/** Also the Swift struct names and the Android provider class names. */
export const WIDGET_NAMES = [
  'DaysWidget',
  'MomentsWidget',
  'GoalsWidget',
  'OverviewWidget',
] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetItemKind = 'day' | 'moment' | 'goal';

export type WidgetColor = Readonly<Record<Scheme, `#${string}`>>;

/** The downscaled copies of a Day's cover. */
export interface WidgetCover {
  readonly uri: string;
  readonly thumbnailUri: string;
  readonly aspectRatio: number;
}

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
  /** A Material Community icon name, and the SF Symbol that replaces it on iOS. */
  readonly icon: string;
  readonly symbol: SymbolName;
  /** The colour of a Day's category or of a Goal. Without it, the accent applies. */
  readonly color?: WidgetColor;
  readonly cover?: WidgetCover;
  /** Days only, on the day itself. */
  readonly todayStyle?: 'confetti' | 'plain';
  /** Goals only. */
  readonly isChecked?: boolean;
  /** Goals that have not started only: the ring is not a button. */
  readonly isDisabled?: boolean;
  /** Goals with a target only. */
  readonly quantity?: { readonly amount: number; readonly target: number };
  /** Upcoming Moments only: the format of the live countdown on iOS. */
  readonly timerStyle?: 'clock' | 'relative';
}

export type WidgetSnapshot = readonly WidgetItem[];

export type WidgetPalette = Readonly<
  Record<'page' | 'ink' | 'muted' | 'rule' | 'accent' | 'onAccent', `#${string}`>
>;

/** The part of a widget's content that depends on the time. */
export interface WidgetList {
  readonly items: WidgetSnapshot;
  /** Includes the items that `items` omits. */
  readonly totalCount: number;
  readonly subtitle: string;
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
  readonly scrim: typeof WIDGET_SCRIM;
}

export type WidgetContent = WidgetResources &
  WidgetList & {
    /** The entry's local date. The fallback entry has none. */
    readonly today?: IsoDate;
  };

/** The fields of an item that do not depend on the time. */
type IdentityField = 'id' | 'kind' | 'icon' | 'symbol' | 'color' | 'cover';

/** An option of the list in Edit Widget on iOS. */
export interface WidgetChoice {
  /** What iOS stores for the selection: the item's id, unless `isAutomatic`. */
  readonly id: string;
  readonly label: string;
  readonly isAutomatic?: boolean;
  readonly identity?: Pick<WidgetItem, IdentityField>;
  /**
   * The wording from each instant at which it changes, for the entries that omit the item. Between
   * two instants only a Day's number or a Goal's date changes, which the layout substitutes.
   */
  readonly states: readonly {
    readonly startsAt: number;
    readonly wording: Omit<WidgetItem, IdentityField>;
  }[];
}

export type CheckInRequest = {
  readonly goalId: string;
  /** The date for which the tapped widget was drawn. */
  readonly day: IsoDate;
  /** The requested state of a Goal without a target, so that a repeated tap is idempotent. */
  readonly isChecked: boolean;
};

/** A tap that the iOS extension stored while the app was not running. */
export type PendingTap = CheckInRequest & {
  readonly id: string;
  /** Epoch milliseconds. */
  readonly tappedAt: number;
};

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
  readonly choices: readonly WidgetChoice[];
}

export interface FeedRequest {
  /** How many midnights, and at most how many Moment targets, get an entry in advance. */
  readonly lookahead: number;
  /** The rows of the host's tallest list. */
  readonly rowLimit: number;
  /** The cells of the host's largest grid of Goals. */
  readonly goalLimit: number;
  /** Items to include even if they rank beyond the item limit. */
  readonly selectedIds: readonly string[];
  /** True if an item can be selected without the app running. */
  readonly needsChoices: boolean;
}

/** WidgetKit cannot start the app, so iOS stores its future entries. */
export const IOS_FEED_REQUEST: FeedRequest = {
  lookahead: 60,
  rowLimit: 6,
  goalLimit: 12,
  selectedIds: [],
  needsChoices: true,
};

/** The key-value key that holds the id of the item selected for an Android widget. */
export function getSelectionKey(widgetId: number): string {
  return `widget.${widgetId}.selectedId`;
}
