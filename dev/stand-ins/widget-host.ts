import { createStore } from 'zustand';

import {
  getSelectionKey,
  IOS_FEED_REQUEST,
  WIDGET_NAMES,
  type WidgetName,
  type WidgetTimeline,
} from '@/domain/widgets/feed';
import type { MomentActivity } from '@/domain/widgets/live-activity';
import type { WidgetHost } from '@/services/ports/widget-host';

import type { Basics } from './basics';

export interface PublishedWidget {
  readonly timeline: WidgetTimeline;
  readonly selectedId: string | null;
}

/** The gallery has one configurable Android widget for each name. */
export function getWidgetId(name: WidgetName): number {
  return WIDGET_NAMES.indexOf(name);
}

/** Requests the iOS timeline, the larger of the two, so that the preview bears its full cost. */
export function createDevWidgetHost({ keyValue }: Basics) {
  const store = createStore<Partial<Record<WidgetName, PublishedWidget>>>(() => ({}));
  const activityStore = createStore<{ activity: MomentActivity | null }>(() => ({
    activity: null,
  }));
  const readSelectedId = (name: WidgetName) => keyValue.get(getSelectionKey(getWidgetId(name)));
  const host: WidgetHost = {
    async getFeedRequest(name) {
      const selectedId = await readSelectedId(name);
      return { ...IOS_FEED_REQUEST, selectedIds: selectedId === null ? [] : [selectedId] };
    },
    async publishTimeline(name, timeline) {
      store.setState({ [name]: { timeline, selectedId: await readSelectedId(name) } });
    },
    setLiveActivity: async (activity) => activityStore.setState({ activity }),
  };
  return { ...host, store, activityStore };
}
