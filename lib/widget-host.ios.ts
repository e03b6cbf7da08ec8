import { createWidget } from 'expo-widgets';

import { IOS_FEED_REQUEST, type PendingTap } from '@/domain/widgets/feed';
import type { KeyValue } from '@/services/ports/key-value';
import type { WidgetHost } from '@/services/ports/widget-host';
import { renderIosWidget } from '@/widgets/ios/layout';

import { setLiveActivity } from './live-activity';

/** The extension stores each tap in the props of the entry that was on screen. */
async function readStoredTaps(): Promise<PendingTap[]> {
  const entries = await createWidget('GoalsWidget', renderIosWidget).getTimeline();
  return entries.flatMap(({ props }) => props.taps ?? []);
}

export function createWidgetHost(keyValue: KeyValue): WidgetHost {
  let returnedTapIds = new Set<string>();
  return {
    // A widget can be added while the app is closed, so every timeline is always stored.
    getFeedRequest: async () => IOS_FEED_REQUEST,
    async publishTimeline(name, { entries, fallback, choices }) {
      // Keeps the taps that arrived while this timeline was being built.
      const storedTaps = name === 'GoalsWidget' ? await readStoredTaps() : [];
      const taps = storedTaps.filter(({ id }) => !returnedTapIds.has(id));
      // A timeline is the only value that expo-widgets stores. WidgetSupport.swift reads this one.
      createWidget<object>(`${name}Choices`, renderIosWidget).updateSnapshot({
        choices: choices.map((choice) => ({
          id: choice.id,
          label: choice.label,
          json: JSON.stringify(choice),
        })),
      });
      createWidget(name, renderIosWidget).updateTimeline(
        [...entries, fallback].map(({ startsAt, content }, index) => ({
          date: new Date(startsAt),
          props: index === 0 ? { content, taps } : { content },
        })),
      );
    },
    async readPendingTaps() {
      const taps = await readStoredTaps();
      returnedTapIds = new Set(taps.map(({ id }) => id));
      return taps;
    },
    setLiveActivity: (activity, options) => setLiveActivity(keyValue, activity, options),
  };
}
