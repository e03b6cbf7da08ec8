import { StyleSheet } from 'react-native';

import NoteText from '@/components/ui/note-text';
import Page from '@/components/ui/page';
import SwipeRow, { type SwipeAction } from '@/components/ui/swipe-row';
import { SPACE } from '@/constants/tokens';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';
import type { EntryPreview } from '@/services/timeline/entry-previews';

import EntryHeading from './entry-heading';
import { getEntryLabel } from './entry-label';
import PhotoStrip from './photo-strip';

const EXCERPT_LINE_COUNT = 3;

interface Props {
  readonly entry: EntryPreview;
  readonly isReadOnly: boolean;
}

export default function EntryCard({ entry, isReadOnly }: Props) {
  const language = useLanguage();
  const { t, format } = language;
  const openItem = useOpenItem();
  const moveItem = useMoveItem();
  const itemRef = { kind: 'entry', id: entry.id } as const;
  const actions: SwipeAction[] = [
    {
      label: t('item.archive'),
      icon: 'archive-outline',
      onPress: () => moveItem(itemRef, 'archive'),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => moveItem(itemRef, 'trash'),
    },
  ];

  return (
    // The key stops a recycled row from keeping another entry's open swipe or menu.
    <SwipeRow
      key={entry.id}
      label={getEntryLabel(language, entry)}
      title={format.date(entry.date, 'full')}
      actions={isReadOnly ? [] : actions}
      onPress={() => openItem(itemRef)}
    >
      <Page style={styles.page}>
        <EntryHeading date={entry.date} isCompact />
        {entry.excerpt ? <NoteText lines={EXCERPT_LINE_COUNT}>{entry.excerpt}</NoteText> : null}
        {entry.photoIds.length > 0 && <PhotoStrip photoIds={entry.photoIds} />}
      </Page>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: SPACE.md } });
