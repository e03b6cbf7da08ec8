import { useState } from 'react';

import Dialog from '@/components/ui/dialog/dialog';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';
import {
  getTimelineName,
  isSameTimelineName,
  saveTimeline,
  type TimelineFields,
} from '@/services/timeline/timelines';
import type { TimelineInfo } from '@/stores/timelines-store';

import TimelineForm from './timeline-form';

interface Props {
  /** Omitted for a new timeline. */
  readonly timeline?: TimelineInfo;
  readonly onClose: () => void;
}

/** Creates or edits a timeline. Without the pack, saving a new one opens the Paywall. */
export default function TimelineDialog({ timeline, onClose }: Props) {
  const language = useLanguage();
  const { t } = language;
  const services = useServices();
  const navigator = useNavigator();
  const { setDirty, requestDismiss } = useDiscardGuard(onClose);
  // Assigned up front, so that submitting twice creates one timeline.
  const [id] = useState(() => timeline?.id ?? services.ports.device.randomId());
  // A timeline may keep its name even when sync has brought in another with the same one.
  const takenNames = (useTimelines().data ?? [])
    .map((other) => getTimelineName(language, other))
    .filter((name) => !timeline || !isSameTimelineName(name, timeline.name));

  async function submitFields(fields: TimelineFields) {
    if (timeline || (await services.pack.owned())) {
      await saveTimeline(services, id, fields);
      playCue(services, 'save');
    } else {
      navigator.navigate('Paywall', fields);
    }
    onClose();
  }

  return (
    <Dialog
      title={t(timeline ? 'timeline.editTimeline' : 'timeline.newTimeline')}
      onDismiss={requestDismiss}
    >
      <TimelineForm
        initialFields={timeline}
        takenNames={takenNames}
        onSubmit={submitFields}
        onCancel={onClose}
        onDirtyChange={setDirty}
      />
    </Dialog>
  );
}
