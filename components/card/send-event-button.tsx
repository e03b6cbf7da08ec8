import { useState } from 'react';

import Button from '@/components/ui/button';
import ActionSheet from '@/components/ui/dialog/action-sheet';
import type { Day, Moment } from '@/domain/records/kinds';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { sendEvent } from '@/services/cards/send-event';

interface Props {
  readonly kind: 'day' | 'moment';
  readonly item: Day | Moment;
}

/** Shares an active item as a calendar file. When it has a note, asks whether to include it. */
export default function SendEventButton({ kind, item }: Props) {
  const { t } = useLanguage();
  const runAction = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function sendItem(options: { includesNote: boolean }) {
    void runAction((services) => sendEvent(services, { kind, id: item.id }, options));
  }

  if (item.state !== 'active') return null;
  return (
    <>
      <Button
        look="secondary"
        icon="calendar-export"
        label={t('studio.send.title')}
        onPress={() => (item.note ? setIsSheetOpen(true) : sendItem({ includesNote: false }))}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('studio.send.title')}
          actions={[
            {
              icon: 'calendar-export',
              label: t('studio.send.withoutNote'),
              onPress: () => sendItem({ includesNote: false }),
            },
            {
              icon: 'note-text-outline',
              label: t('studio.send.withNote'),
              onPress: () => sendItem({ includesNote: true }),
            },
          ]}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
