import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import SwipeRow from '@/components/ui/list/swipe-row';
import Page from '@/components/ui/page/page';
import SummaryHeading from '@/components/ui/page/summary-heading';
import { SIZE, SPACE } from '@/constants/tokens';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useSummaryText } from '@/hooks/items/use-summary-text';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import type { ItemSummary } from '@/services/items/summaries';

interface Props {
  readonly item: ItemSummary;
}

export default function ArchiveRow({ item }: Props) {
  const { t } = useLanguage();
  const { title, subtitle } = useSummaryText(item);
  const isNarrowLayout = useIsNarrowLayout();
  const openItem = useOpenItem();
  const moveItem = useMoveItem();
  const unarchiveItem = () => moveItem(item, 'unarchive');

  return (
    <SwipeRow
      label={`${title}, ${subtitle}`}
      title={title}
      onPress={() => openItem(item)}
      actions={[
        {
          label: t('item.unarchive'),
          icon: 'archive-arrow-up-outline',
          tone: 'accent',
          onPress: unarchiveItem,
        },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          tone: 'danger',
          onPress: () => moveItem(item, 'trash'),
        },
      ]}
      controls={
        <View style={isNarrowLayout ? styles.controlBelow : styles.control}>
          <IconButton
            icon="archive-arrow-up-outline"
            tone="accent"
            label={t('archive.unarchiveItem', { title })}
            onPress={unarchiveItem}
          />
        </View>
      }
    >
      <Page style={isNarrowLayout ? styles.narrowPage : styles.page}>
        <SummaryHeading summary={item} />
      </Page>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  page: { paddingRight: SIZE.touch + SPACE.md },
  narrowPage: { paddingBottom: SIZE.touch },
  control: { position: 'absolute', top: 0, bottom: 0, right: SPACE.sm, justifyContent: 'center' },
  controlBelow: { position: 'absolute', bottom: 0, left: SPACE.sm },
});
