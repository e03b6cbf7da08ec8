import Text from '@/components/ui/text';

import LinkedText from './linked-text';
import RuledPaper from './ruled-paper';

interface Props {
  /** Cuts the text to an excerpt. An excerpt has no links, since a tap opens its item. */
  readonly lines?: number;
  readonly children: string;
}

/** The owner's own words: italic, on ruled lines. */
export default function NoteText({ lines, children }: Props) {
  return (
    <RuledPaper>
      <Text variant="note" numberOfLines={lines} selectable={!lines}>
        {lines ? children : <LinkedText text={children} />}
      </Text>
    </RuledPaper>
  );
}
