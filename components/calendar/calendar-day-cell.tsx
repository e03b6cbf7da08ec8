import { StyleSheet, View } from 'react-native';

import DayCell from '@/components/ui/calendar/day-cell';
import { SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { KindedItem } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';

import KindMarker, { MARKER_SIZE } from './kind-marker';

interface Props {
  readonly date: IsoDate;
  readonly isSelected: boolean;
  readonly showLunar: boolean;
  readonly items?: readonly KindedItem[];
  readonly onPress: (date: IsoDate) => void;
}

export default function CalendarDayCell({ date, isSelected, showLunar, items, onPress }: Props) {
  const { t } = useLanguage();
  const kinds = [...new Set(items?.map(({ kind }) => kind))];
  const description = kinds.map((kind) => t(`kindsPlural.${kind}`)).join(', ');
  return (
    <DayCell
      date={date}
      filled={isSelected}
      showLunar={showLunar}
      description={description}
      onPress={onPress}
    >
      <View style={styles.markers}>
        {kinds.map((kind) => (
          <KindMarker key={kind} kind={kind} onAccent={isSelected} />
        ))}
      </View>
    </DayCell>
  );
}

const styles = StyleSheet.create({
  markers: {
    flexDirection: 'row',
    gap: SPACE.xxs,
    height: MARKER_SIZE,
    marginTop: SPACE.xxs,
    marginBottom: SPACE.xs,
  },
});
