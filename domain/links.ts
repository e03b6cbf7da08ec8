import type { ItemKind, ItemRef } from '@/domain/records/kinds';

export const LINK_PREFIX = 'countdownmemory://';

const SECTIONS: Record<ItemKind, string> = {
  day: 'days',
  moment: 'moments',
  entry: 'entries',
  goal: 'goals',
};

/** Follows `LINK_PREFIX`, or a slash. */
export function itemPath({ kind, id }: ItemRef): string {
  return `${SECTIONS[kind]}/${id}`;
}
