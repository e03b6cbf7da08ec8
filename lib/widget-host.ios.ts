import { createWidget } from 'expo-widgets';

import { IOS_FEED_REQUEST } from '@/domain/widgets/feed';
import type { WidgetHost } from '@/services/ports/widget-host';
import { renderIosWidget } from '@/widgets/ios/layout';

export function createWidgetHost(): WidgetHost {
  return {
    // A widget can be added while the app is closed, so every timeline is always stored.
    getFeedRequest: async () => IOS_FEED_REQUEST,
    async publishTimeline(name, { entries, fallback }) {
      createWidget(name, renderIosWidget).updateTimeline(
        [...entries, fallback].map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: { content },
        })),
      );
    },
  };
}
