import { StyleSheet, View } from 'react-native';

import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { KindedItem } from '@/domain/records/kinds';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useItemSummary } from '@/hooks/use-item-summary';
import { useLanguage } from '@/hooks/use-language';
import { itemTitle } from '@/services/language/wording';

import KindMarker from './kind-marker';

interface Props {
  readonly kindedItem: KindedItem;
  readonly date: IsoDate;
}

export default function CalendarItemRow({ kindedItem, date }: Props) {
  const language = useLanguage();
  const openItem = useOpenItem();
  const summary = useItemSummary(kindedItem, date);
  const { kind, item } = kindedItem;
  const details = {
    day: summary,
    moment: summary,
    entry: language.t('kinds.entry'),
    goal: language.t('calendar.checkedIn'),
  };
  return (
    <Ruled>
      <Touch onPress={() => openItem({ kind, id: item.id })} style={styles.item}>
        <KindMarker kind={kind} />
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={kind === 'entry' ? 2 : undefined}>
            {itemTitle(language, kindedItem)}
          </Text>
          <Text variant="small" tone="muted">
            {details[kind]}
          </Text>
        </View>
      </Touch>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  labels: { flex: 1 },
});
