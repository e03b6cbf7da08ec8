import { resolveBackdrop } from '@/domain/cards/style';
import { ITEM_KINDS, type ItemRef } from '@/domain/records/kinds';
import type { Settings } from '@/domain/settings';
import { readCard, type Card } from '@/services/cards/card';
import type { ChangeSet } from '@/services/library/changes';

import type { Query } from './query';

interface LoadedCard extends Card {
  readonly itemId: string;
  readonly settings: Settings;
}

/** Applies a change of the card's style alone, so that the preview does not wait for a read. */
function patchCardStyle(card: LoadedCard, { records }: ChangeSet): LoadedCard | undefined {
  const style = records.cardStyle?.get(card.itemId);
  if (!style || Object.keys(records).length > 1) return undefined;
  const backdrop = resolveBackdrop(style.backdrop, card.photos, card.content.tone, card.settings);
  const { layout, textColor, format, message } = style;
  return { ...card, layout, textColor, format, message, backdrop };
}

export const CARD_QUERY: Query<LoadedCard, [ItemRef]> = {
  kinds: [...ITEM_KINDS, 'cardStyle', 'checkIn', 'photo'],
  events: ['time', 'language'],
  read: async (services, itemRef) => ({
    ...(await readCard(services, itemRef)),
    itemId: itemRef.id,
    settings: services.settings.current(),
  }),
  patch: patchCardStyle,
};
