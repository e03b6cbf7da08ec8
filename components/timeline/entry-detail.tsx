import Section from '@/components/ui/list/section';
import DateHeading from '@/components/ui/page/date-heading';
import NoteText from '@/components/ui/page/note-text';
import Page from '@/components/ui/page/page';
import DetailScreen from '@/components/ui/screen/detail-screen';
import ItemGate from '@/components/ui/screen/item-gate';
import type { Entry } from '@/domain/records/kinds';
import { useReplaceEntry } from '@/hooks/timeline/use-replace-entry';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useAction } from '@/hooks/use-action';
import { useQuery } from '@/hooks/use-query';
import { moveEntryToTimeline } from '@/services/timeline/entries';
import { ADJACENT_ENTRIES_QUERY } from '@/stores/timeline-queries';

import AdjacentEntryLinks from './adjacent-entry-links';
import EntryPhotos from './entry-photos';
import LinkedDayButton from './linked-day-button';
import PageSwipe from './page-swipe';
import ReadOnlyNotice from './read-only-notice';
import TimelineRow from './timeline-row';

function EntryContent({ entry }: { readonly entry: Entry }) {
  const runAction = useAction();
  const replaceEntry = useReplaceEntry();
  const { newer, older } = useQuery(ADJACENT_ENTRIES_QUERY, entry.id).data ?? {};
  const isReadOnly = useTimelines().data?.find(({ id }) => id === entry.timelineId)?.isReadOnly;
  const moveEntry = (timelineId: string) =>
    runAction((services) => moveEntryToTimeline(services, entry.id, timelineId), 'save');
  return (
    <DetailScreen kind="entry" item={entry} readOnly={isReadOnly}>
      {isReadOnly && <ReadOnlyNotice />}
      <PageSwipe newerId={newer?.id} olderId={older?.id} onSelect={replaceEntry}>
        <Page>
          <DateHeading date={entry.date} />
          <LinkedDayButton entry={entry} />
          {entry.text.trim() ? <NoteText>{entry.text.trimEnd()}</NoteText> : null}
          {entry.photoIds.length > 0 && <EntryPhotos entry={entry} />}
        </Page>
      </PageSwipe>
      {entry.state === 'active' && (
        <AdjacentEntryLinks newer={newer} older={older} onSelect={replaceEntry} />
      )}
      <Section>
        <TimelineRow timelineId={entry.timelineId} onChange={isReadOnly ? undefined : moveEntry} />
      </Section>
    </DetailScreen>
  );
}

export default function EntryDetail({ id }: { readonly id: string }) {
  return (
    <ItemGate kind="entry" id={id}>
      {(entry) => <EntryContent entry={entry} />}
    </ItemGate>
  );
}
