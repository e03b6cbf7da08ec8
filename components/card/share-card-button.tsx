import IconButton from '@/components/ui/icon-button';
import type { ItemRef } from '@/domain/records/kinds';
import { useCardExport } from '@/hooks/cards/use-card-export';
import { useLanguage } from '@/hooks/use-language';

import CardCapture from './card-capture';

/** Shares an item's card in its stored style. Nothing is read or rendered before the press. */
export default function ShareCardButton({ kind, id }: ItemRef) {
  const { t } = useLanguage();
  const { exportCard, pendingDestination, captureRequest } = useCardExport({ kind, id });
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('studio.share')}
        disabled={pendingDestination !== undefined}
        onPress={() => exportCard('shareSheet')}
      />
      {captureRequest && <CardCapture {...captureRequest} />}
    </>
  );
}
