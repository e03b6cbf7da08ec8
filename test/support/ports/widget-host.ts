import { IOS_FEED_REQUEST } from '@/domain/widgets/feed';

/** Records each published timeline. */
export function createTestWidgetHost() {
  const host = {
    timelines: {},
    publishedNames: [],
    getFeedRequest: async () => IOS_FEED_REQUEST,
    async publishTimeline(name, timeline) {
      host.timelines[name] = timeline;
      host.publishedNames.push(name);
    },
  };
  return host;
}
