import { CARD_FONT_SIZE, CARD_TYPE } from '@/constants/cards';
import { truncateText } from '@/domain/cards/text-fit';

import CardText, { type TextAlign } from './card-text';

interface Props {
  readonly text: string;
  readonly lineWidth: number;
  readonly lineCount: number;
  readonly isCompact?: boolean;
  readonly textAlign?: TextAlign;
}

/** The start of an entry. A short one is set larger, within the same height. */
export default function CardExcerpt({ text, lineWidth, lineCount, isCompact, textAlign }: Props) {
  const fontSize = isCompact ? CARD_FONT_SIZE.compactExcerpt : CARD_TYPE.excerpt.fontSize;
  const largeFontSize = isCompact ? CARD_TYPE.excerpt.fontSize : CARD_FONT_SIZE.shortExcerpt;
  const largeBox = {
    lineWidth,
    lineCount: Math.floor((lineCount * fontSize) / largeFontSize),
    fontSize: largeFontSize,
  };
  const box = truncateText(text, largeBox) === text ? largeBox : { lineWidth, lineCount, fontSize };
  return (
    <CardText
      variant="excerpt"
      fontSize={box.fontSize}
      numberOfLines={box.lineCount}
      textAlign={textAlign}
    >
      {truncateText(text, box)}
    </CardText>
  );
}
