import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import Chip from '@/components/ui/form/chip';
import { SPACE } from '@/constants/tokens';
import type { ItemKind } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import type { ArchiveFilter } from '@/services/items/archive';

interface Props {
  readonly kinds: readonly ItemKind[];
  readonly value: ArchiveFilter;
  readonly onChange: (value: ArchiveFilter) => void;
}

export default function KindFilter({ kinds, value, onChange }: Props) {
  const { t } = useLanguage();
  const options: ArchiveFilter[] = ['all', ...kinds];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('archive.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(option === 'all' ? 'archive.allKinds' : `kindsPlural.${option}`)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the list's padding, so the chips scroll to the edge of the screen.
  scroller: { marginHorizontal: -SPACE.lg, marginBottom: SPACE.sm },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
