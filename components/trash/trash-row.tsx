import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Page from '@/components/ui/page/page';
import Ruled from '@/components/ui/page/ruled';
import SummaryHeading from '@/components/ui/page/summary-heading';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useSummaryText } from '@/hooks/items/use-summary-text';
import { useDeleteForever } from '@/hooks/trash/use-delete-forever';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { TrashedItem } from '@/services/items/trash';

const EXPIRY_WARNING_DAYS = 3;

interface Props {
  readonly item: TrashedItem;
  readonly onOpen: (item: TrashedItem) => void;
}

export default function TrashRow({ item, onOpen }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { title } = useSummaryText(item);
  const moveItem = useMoveItem();
  const { deleteItem } = useDeleteForever();
  const tone = item.remainingDays <= EXPIRY_WARNING_DAYS ? 'danger' : 'muted';

  return (
    <Page role="group" aria-label={title} spine={colors[tone]} style={styles.page}>
      <Touch onPress={() => onOpen(item)}>
        <SummaryHeading summary={item}>
          {item.copyOf !== null && (
            <Text variant="smallLabel" tone="accent">
              {t('trash.conflict.mark')}
            </Text>
          )}
          <Text variant="caption" tone={tone} style={styles.remainingDays}>
            {t('trash.remainingDays', { count: item.remainingDays })}
          </Text>
        </SummaryHeading>
      </Touch>
      <Ruled>
        <Wrap style={styles.actions}>
          <Button
            grow
            look="quiet"
            icon="restore"
            label={t('trash.restore')}
            onPress={() => moveItem(item, 'restore')}
          />
          <Button
            grow
            look="quietDanger"
            icon="delete-forever-outline"
            label={t('trash.deleteForever')}
            onPress={() => deleteItem(item)}
          />
        </Wrap>
      </Ruled>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.md, paddingBottom: 0 },
  remainingDays: { marginTop: SPACE.xs },
  actions: { gap: 0 },
});
