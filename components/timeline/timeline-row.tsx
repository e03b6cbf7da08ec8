import { useState } from 'react';

import ActionSheet from '@/components/ui/dialog/action-sheet';
import Icon, { iconNamed } from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import { SIZE } from '@/constants/tokens';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useLanguage } from '@/hooks/use-language';
import { getTimelineName } from '@/services/timeline/timelines';

interface Props {
  readonly timelineId: string;
  /** Omitted when the entry cannot be moved. */
  readonly onChange?: (timelineId: string) => void;
}

/** Names an entry's timeline and, when another one is writable, lets the user choose it. */
export default function TimelineRow({ timelineId, onChange }: Props) {
  const language = useLanguage();
  const { t } = language;
  const timelines = useTimelines().data ?? [];
  const [isSheetOpen, setSheetOpen] = useState(false);
  const current = timelines.find(({ id }) => id === timelineId) ?? timelines[0];
  const destinations = timelines.filter((timeline) => timeline !== current && !timeline.isReadOnly);
  const canMove = onChange !== undefined && destinations.length > 0;
  return (
    <>
      <Row
        label={t('screens.timeline')}
        value={current && getTimelineName(language, current)}
        end={canMove && <Icon name="chevron-right" size={SIZE.smallIcon} tone="muted" />}
        onPress={canMove ? () => setSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('timeline.moveTo')}
          actions={destinations.map((timeline) => ({
            label: getTimelineName(language, timeline),
            icon: iconNamed(timeline.icon),
            onPress: () => onChange?.(timeline.id),
          }))}
          onDismiss={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
