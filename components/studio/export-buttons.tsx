import CardCapture from '@/components/card/card-capture';
import Button from '@/components/ui/button';
import Wrap from '@/components/ui/wrap';
import type { ItemRef } from '@/domain/records/kinds';
import { useCardExport } from '@/hooks/cards/use-card-export';
import { useLanguage } from '@/hooks/use-language';

export default function ExportButtons({ kind, id }: ItemRef) {
  const { t } = useLanguage();
  const { exportCard, pendingDestination, captureRequest } = useCardExport({ kind, id });
  return (
    <Wrap>
      <Button
        grow
        icon="tray-arrow-down"
        label={t('studio.save')}
        busy={pendingDestination === 'photos'}
        onPress={() => exportCard('photos')}
      />
      <Button
        grow
        look="secondary"
        icon="share-variant-outline"
        label={t('studio.share')}
        busy={pendingDestination === 'shareSheet'}
        onPress={() => exportCard('shareSheet')}
      />
      {captureRequest && <CardCapture {...captureRequest} />}
    </Wrap>
  );
}
