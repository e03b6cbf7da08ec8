import Text from '@/components/ui/text';

import RuledPaper from './ruled-paper';

interface Props {
  /** Cuts the text to an excerpt. */
  readonly lines?: number;
  readonly children: string;
}

/** The owner's own words: italic, on ruled lines. */
export default function NoteText({ lines, children }: Props) {
  return (
    <RuledPaper>
      <Text variant="note" numberOfLines={lines} selectable={!lines}>
        {children}
      </Text>
    </RuledPaper>
  );
}
