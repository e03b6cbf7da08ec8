import type { Language } from '@/services/language';
import type { EntryPreview } from '@/services/timeline/entry-previews';

/** Returns the accessibility label of an entry's row: its date, excerpt and photo count. */
export function getEntryLabel({ t, format }: Language, { date, excerpt, photoIds }: EntryPreview) {
  const photoCount = photoIds.length > 0 && t('timeline.photoCount', { count: photoIds.length });
  return [format.date(date, 'spoken'), excerpt, photoCount].filter(Boolean).join(', ');
}
