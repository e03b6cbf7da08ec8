import { useState } from 'react';

import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import Row from '@/components/ui/list/row';
import Lines from '@/components/ui/page/lines';
import Text from '@/components/ui/text';
import { useDeleteTimeline } from '@/hooks/timeline/use-delete-timeline';
import { useIsBulkProgressShown } from '@/hooks/use-bulk-action';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useRetainedState } from '@/hooks/use-retained-state';
import type { EntryDisposition } from '@/services/timeline/delete-timeline';
import { getTimelineName } from '@/services/timeline/timelines';
import { ARCHIVED_COUNT_QUERY } from '@/stores/timeline-queries';
import type { TimelineInfo } from '@/stores/timelines-store';

import TimelineDialog from './timeline-dialog';

interface Props {
  readonly timeline: TimelineInfo;
  readonly onClose: () => void;
  readonly onDeleted?: () => void;
}

/** Offers Edit and Delete, then shows the dialog for the chosen action. */
export default function TimelineMenu({ timeline, onClose, onDeleted }: Props) {
  const language = useLanguage();
  const { t } = language;
  const deleteTimeline = useDeleteTimeline(timeline, onDeleted);
  const archivedCount = useQuery(ARCHIVED_COUNT_QUERY, timeline.id).data ?? 0;
  const [step, setStep] = useRetainedState<'menu' | 'edit' | 'delete'>('menuStep', 'menu');
  const [isDeleting, setDeleting] = useState(false);
  const isProgressShown = useIsBulkProgressShown();
  const name = getTimelineName(language, timeline);

  async function confirmDelete(disposition: EntryDisposition) {
    setDeleting(true);
    await deleteTimeline(disposition);
    onClose();
  }

  if (isProgressShown) return null;
  if (step === 'edit') return <TimelineDialog timeline={timeline} onClose={onClose} />;

  return (
    <Dialog
      title={step === 'menu' ? name : t('timeline.deleteTitle', { name })}
      onDismiss={onClose}
    >
      {step === 'delete' && archivedCount > 0 && (
        <Text tone="muted">{t('timeline.deleteArchived', { count: archivedCount })}</Text>
      )}
      {step === 'menu' ? (
        <Lines key="menu">
          <Row
            icon="pencil-outline"
            label={t('common.edit')}
            hint={timeline.isReadOnly ? t('pack.required') : undefined}
            disabled={timeline.isReadOnly}
            onPress={() => setStep('edit')}
          />
          <Row
            icon="trash-can-outline"
            label={t('common.delete')}
            tone="danger"
            onPress={() => setStep('delete')}
          />
        </Lines>
      ) : (
        <Lines key="delete">
          <Row
            icon="trash-can-outline"
            label={t('timeline.deleteEntries')}
            hint={t('timeline.deleteEntriesHint')}
            tone="danger"
            disabled={isDeleting}
            onPress={() => confirmDelete('trash')}
          />
          <Row
            icon="book-arrow-right-outline"
            label={t('timeline.moveEntries')}
            hint={t('timeline.moveEntriesHint')}
            disabled={isDeleting}
            onPress={() => confirmDelete('moveToDefault')}
          />
        </Lines>
      )}
      <Button look="secondary" label={t('common.cancel')} busy={isDeleting} onPress={onClose} />
    </Dialog>
  );
}
