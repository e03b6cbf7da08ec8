import { StyleSheet } from 'react-native';

import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import { markExcerpt, markMatches } from '@/domain/search/marks';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import type { FoundNote } from '@/services/goals/notes';

import HighlightedText from './highlighted-text';

interface Props {
  readonly match: FoundNote;
  readonly terms: readonly string[];
}

/** A Goal's note, which opens its day. */
export default function NoteResultRow({ match: { goalId, goalTitle, day, note }, terms }: Props) {
  const { format } = useLanguage();
  const navigator = useNavigator();
  return (
    <Ruled>
      <Touch
        onPress={() => navigator.navigate('EditCheckIn', { id: goalId, day })}
        style={styles.note}
      >
        <HighlightedText variant="label" runs={markMatches(goalTitle, terms)} />
        <Text variant="small" tone="muted">
          {format.date(day, 'full')}
        </Text>
        <HighlightedText variant="note" maxLines={2} runs={markExcerpt(note, terms)} />
      </Touch>
    </Ruled>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACE.md } });
