import type { Language } from '@/services/language';

import type { ConflictNotice } from './conflict-notices';

const MAX_NAMED_ITEMS = 3;

/** One message for `notices`. It names the first items that are outside the Archive. */
export function describeConflicts(
  { t, format }: Language,
  notices: readonly ConflictNotice[],
): string {
  const count = notices.length;
  const items = notices.flatMap(({ item }) => item ?? []).slice(0, MAX_NAMED_ITEMS);
  if (items.length === 0) return t('sync.conflicts', { count });

  const titles = items.map(({ title, date }) =>
    t('trash.conflict.quotedTitle', { title: title || format.date(date, 'full') }),
  );
  const names = [...new Set(titles)].join(t('trash.conflict.separator'));
  return count > items.length
    ? t('trash.conflict.partlyNamed', { names, otherCount: count - items.length })
    : t('trash.conflict.named', { names, count });
}
