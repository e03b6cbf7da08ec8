import { CARD_FONT_SIZE, CARD_TYPE } from '@/constants/cards';
import { fitFontSize } from '@/domain/cards/text-fit';

import CardText, { type TextAlign } from './card-text';

const PREFERRED_LINE_COUNT = 2;
/** Enough for the longest message. Only line breaks in an edited backup can exceed it. */
const MAX_LINE_COUNT = 4;

interface Props {
  readonly message: string;
  readonly lineWidth: number;
  readonly textAlign?: TextAlign;
}

/** The owner's own line. A long one shrinks, then wraps onto more lines. */
export default function CardMessage({ message, lineWidth, textAlign }: Props) {
  const fittedFontSize = fitFontSize(message, lineWidth, PREFERRED_LINE_COUNT);
  const fontSize = Math.max(
    CARD_FONT_SIZE.minMessage,
    Math.min(CARD_TYPE.message.fontSize, fittedFontSize),
  );
  return (
    <CardText
      variant="message"
      fontSize={fontSize}
      numberOfLines={MAX_LINE_COUNT}
      textAlign={textAlign}
    >
      {message}
    </CardText>
  );
}
