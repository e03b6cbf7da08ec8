import type { FeedRequest, WidgetName, WidgetTimeline } from '@/domain/widgets/feed';

export interface WidgetHost {
  /** What the host needs for `name`, or null if no such widget is on the home screen. */
  getFeedRequest(name: WidgetName): Promise<FeedRequest | null>;
  /** Replaces the previous timeline of `name`. */
  publishTimeline(name: WidgetName, timeline: WidgetTimeline): Promise<void>;
}
