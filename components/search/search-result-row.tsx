import { StyleSheet } from 'react-native';

import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import type { KindedItem } from '@/domain/records/kinds';
import { markExcerpt, markMatches } from '@/domain/search/marks';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useItemSummary } from '@/hooks/use-item-summary';

import HighlightedText from './highlighted-text';

interface Props {
  readonly match: KindedItem;
  readonly terms: readonly string[];
}

function getBodyText({ kind, item }: KindedItem): string {
  if (kind === 'goal') return '';
  return kind === 'entry' ? item.text : (item.note ?? '');
}

export default function SearchResultRow({ match, terms }: Props) {
  const openItem = useOpenItem();
  const summary = useItemSummary(match);
  const excerpt = markExcerpt(getBodyText(match), terms);
  // An entry that is found by its date has no title to identify it.
  const showsExcerpt = excerpt.some(({ marked }) => marked || match.kind === 'entry');
  return (
    <Ruled>
      <Touch onPress={() => openItem({ kind: match.kind, id: match.item.id })} style={styles.item}>
        {match.kind !== 'entry' && (
          <HighlightedText variant="label" runs={markMatches(match.item.title, terms)} />
        )}
        <Text variant="small" tone="muted">
          {summary}
        </Text>
        {showsExcerpt && <HighlightedText variant="note" maxLines={2} runs={excerpt} />}
      </Touch>
    </Ruled>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: SPACE.md } });
