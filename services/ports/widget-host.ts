import type { FeedRequest, PendingTap, WidgetName, WidgetTimeline } from '@/domain/widgets/feed';
import type { MomentActivity } from '@/domain/widgets/live-activity';

export interface WidgetHost {
  /** What the host needs for `name`, or null if no such widget is on the home screen. */
  getFeedRequest(name: WidgetName): Promise<FeedRequest | null>;
  /** Replaces the previous timeline of `name`. */
  publishTimeline(name: WidgetName, timeline: WidgetTimeline): Promise<void>;
  /** iOS only. Oldest first. The next Goals timeline discards the returned taps. */
  readPendingTaps?(): Promise<readonly PendingTap[]>;
  /** iOS only. Null ends the Live Activity. A new one starts only if `canStart`. */
  setLiveActivity?(activity: MomentActivity | null, options: { canStart: boolean }): Promise<void>;
}
