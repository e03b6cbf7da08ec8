import type { ItemKind } from '@/domain/records/kinds';

import type { IconName } from './icon';

export const KIND_ICONS: Record<ItemKind, IconName> = {
  day: 'calendar-heart',
  moment: 'timer-sand',
  entry: 'book-open-page-variant-outline',
  goal: 'check-circle-outline',
};
