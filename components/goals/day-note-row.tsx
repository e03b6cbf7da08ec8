import { StyleSheet } from 'react-native';

import LinkedText from '@/components/ui/page/linked-text';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { FONTS, SIZE, SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { useLanguage } from '@/hooks/use-language';
import type { DayNote } from '@/services/goals/notes';

const MAX_LINE_COUNT = 3;

interface Props {
  readonly dayNote: DayNote;
  readonly onOpen: (day: IsoDate) => void;
}

export default function DayNoteRow({ dayNote: { day, note }, onOpen }: Props) {
  const { format } = useLanguage();
  return (
    <Ruled>
      <Touch onPress={() => onOpen(day)} style={styles.row}>
        <Text variant="caption" tone="accent">
          {format.date(day, 'shortMonthAndDay')}
        </Text>
        <Text numberOfLines={MAX_LINE_COUNT} style={styles.note}>
          <LinkedText text={note} />
        </Text>
      </Touch>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  note: { flexShrink: 1, fontFamily: FONTS.italic },
});
