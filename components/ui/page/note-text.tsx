import Text from '@/components/ui/text';
import { splitWebAddresses } from '@/domain/web-addresses';

import RuledPaper from './ruled-paper';
import WebLink from './web-link';

interface Props {
  /** Cuts the text to an excerpt. An excerpt has no links, since a tap opens its item. */
  readonly lines?: number;
  readonly children: string;
}

function renderWithLinks(note: string) {
  return splitWebAddresses(note).map(({ text, url }, index) =>
    url ? (
      <WebLink key={index} url={url}>
        {text}
      </WebLink>
    ) : (
      text
    ),
  );
}

/** The owner's own words: italic, on ruled lines. */
export default function NoteText({ lines, children }: Props) {
  return (
    <RuledPaper>
      <Text variant="note" numberOfLines={lines} selectable={!lines}>
        {lines ? children : renderWithLinks(children)}
      </Text>
    </RuledPaper>
  );
}
