import { StyleSheet } from 'react-native';

import ItemSwipeRow from '@/components/ui/list/item-swipe-row';
import DateHeading from '@/components/ui/page/date-heading';
import NoteText from '@/components/ui/page/note-text';
import Page from '@/components/ui/page/page';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLinkedDay } from '@/hooks/timeline/use-linked-day';
import { useLanguage } from '@/hooks/use-language';
import type { EntryPreview } from '@/services/timeline/entry-previews';

import { getEntryLabel } from './entry-label';
import LinkedDayLabel from './linked-day-label';
import PhotoStrip from './photo-strip';

const EXCERPT_LINE_COUNT = 3;

interface Props {
  readonly entry: EntryPreview;
  readonly isReadOnly: boolean;
}

export default function EntryCard({ entry, isReadOnly }: Props) {
  const language = useLanguage();
  const openItem = useOpenItem();
  const linkedDay = useLinkedDay(entry);
  const label = [getEntryLabel(language, entry), linkedDay?.headline].filter(Boolean).join(', ');
  const page = (
    <Page style={styles.page}>
      <DateHeading
        date={entry.date}
        isCompact
        belowTitle={linkedDay && <LinkedDayLabel {...linkedDay} />}
      />
      {entry.excerpt ? <NoteText lines={EXCERPT_LINE_COUNT}>{entry.excerpt}</NoteText> : null}
      {entry.photoIds.length > 0 && <PhotoStrip photoIds={entry.photoIds} />}
    </Page>
  );

  return isReadOnly ? (
    <Touch aria-label={label} onPress={() => openItem({ kind: 'entry', id: entry.id })}>
      {page}
    </Touch>
  ) : (
    <ItemSwipeRow
      kind="entry"
      id={entry.id}
      label={label}
      title={language.format.date(entry.date, 'full')}
    >
      {page}
    </ItemSwipeRow>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: SPACE.md } });
