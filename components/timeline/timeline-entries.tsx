import type { ReactNode } from 'react';

import Loaded from '@/components/ui/screen/loaded';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { useDefaultDetail } from '@/hooks/navigation/use-split-pane';
import { useEntryPages } from '@/hooks/timeline/use-entry-pages';
import type { TimelineInfo } from '@/stores/timelines-store';

import EntryList from './entry-list';

interface Props {
  readonly timeline: TimelineInfo;
  readonly isPhotoGrid: boolean;
  readonly startDate: IsoDate | undefined;
  readonly emptyState: ReactNode;
  readonly onJump: (date: IsoDate) => void;
  readonly onTopDateChange: (date: IsoDate | undefined) => void;
}

/** Loads a timeline's entries from `startDate`. Remount it to change that or `isPhotoGrid`. */
export default function TimelineEntries({ startDate, emptyState, ...listProps }: Props) {
  const { timeline, isPhotoGrid } = listProps;
  const filter = { timelineId: timeline.id, requiresPhotos: isPhotoGrid };
  const { result, loadNewerPage, loadOlderPage } = useEntryPages(filter, startDate);
  useDefaultDetail(result.data?.find(({ date }) => !startDate || date <= startDate)?.id);
  return (
    <Loaded from={result}>
      {(entries) =>
        entries.length === 0 ? (
          emptyState
        ) : (
          <EntryList
            {...listProps}
            entries={entries}
            isJumpResult={startDate !== undefined}
            onStartReached={loadNewerPage}
            onEndReached={loadOlderPage}
          />
        )
      }
    </Loaded>
  );
}
