import { View } from 'react-native';

import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import Photo from '@/components/ui/photo';
import Loaded from '@/components/ui/screen/loaded';
import Text from '@/components/ui/text';
import Wrap from '@/components/ui/wrap';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useSummaryText } from '@/hooks/items/use-summary-text';
import { useTrashedContent } from '@/hooks/trash/use-trash';
import { useLanguage } from '@/hooks/use-language';
import type { TrashedContent, TrashedItem } from '@/services/items/trash';

interface Props {
  readonly item: TrashedItem;
  readonly onClose: () => void;
}

function ItemContent({ text, photos, checkInCount }: TrashedContent) {
  const { t } = useLanguage();
  return (
    <>
      {text ? <Text selectable>{text}</Text> : null}
      {checkInCount > 0 && <Text>{t('trash.checkIns', { count: checkInCount })}</Text>}
      {photos.map(({ id, aspectRatio }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('timeline.photoPosition', { position: index + 1, total: photos.length })}
        >
          <Photo id={id} size="full" style={{ aspectRatio }} />
        </View>
      ))}
    </>
  );
}

/** Shows all the text and photos of an item in the Trash. */
export default function TrashedItemDialog({ item, onClose }: Props) {
  const { t, format } = useLanguage();
  const { title, subtitle } = useSummaryText(item);
  const content = useTrashedContent(item);
  const moveItem = useMoveItem();
  const isEntry = item.kind === 'entry';

  function restoreItem() {
    onClose();
    void moveItem(item, 'restore');
  }

  return (
    <Dialog title={isEntry ? format.date(item.date, 'full') : title} onDismiss={onClose}>
      {!isEntry && (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      )}
      {item.copyOf !== null && (
        <Text variant="small" tone="muted">
          {t('trash.conflict.explanation')}
        </Text>
      )}
      <Loaded from={content}>{(data) => data && <ItemContent {...data} />}</Loaded>
      <Wrap>
        <Button grow look="secondary" label={t('common.close')} onPress={onClose} />
        <Button grow icon="restore" label={t('trash.restore')} onPress={restoreItem} />
      </Wrap>
    </Dialog>
  );
}
