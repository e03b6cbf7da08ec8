import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import type { AdjacentEntries } from '@/services/timeline/entry-pages';

interface Props extends Partial<AdjacentEntries> {
  readonly onSelect: (id: string) => void;
}

/** The alternative to swiping. It keeps its height while the neighbours load. */
export default function AdjacentEntryLinks({ onSelect, ...entries }: Props) {
  const { t, format } = useLanguage();

  function renderLink(side: keyof AdjacentEntries) {
    const entry = entries[side];
    if (!entry) return null;
    const date = format.date(entry.date, 'medium');
    return (
      <Touch
        aria-label={t(`timeline.adjacent.${side}`, { date })}
        onPress={() => onSelect(entry.id)}
        style={[styles.link, side === 'older' && styles.olderLink]}
      >
        <Icon name={side === 'newer' ? 'chevron-left' : 'chevron-right'} />
        <Text variant="smallLabel" style={styles.label}>
          {date}
        </Text>
      </Touch>
    );
  }

  return (
    <View style={styles.links}>
      {renderLink('newer')}
      {renderLink('older')}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { minHeight: SIZE.touch, flexDirection: 'row', gap: SPACE.sm, marginVertical: -SPACE.sm },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  olderLink: { flexDirection: 'row-reverse', marginLeft: 'auto' },
  label: { flexShrink: 1 },
});
