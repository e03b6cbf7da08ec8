import { CARD_FONT_SIZE, CARD_TYPE } from '@/constants/cards';
import { fitFontSize } from '@/domain/cards/text-fit';

import CardText, { type TextAlign } from './card-text';

const PREFERRED_LINE_COUNT = 2;

interface Props {
  readonly title: string;
  readonly lineWidth: number;
  readonly isCompact?: boolean;
  readonly textAlign?: TextAlign;
}

/** A long title shrinks, then wraps onto more lines. It is never truncated. */
export default function CardTitle({ title, lineWidth, isCompact, textAlign }: Props) {
  const maxFontSize = isCompact ? CARD_FONT_SIZE.compactTitle : CARD_TYPE.title.fontSize;
  const fittedFontSize = fitFontSize(title, lineWidth, PREFERRED_LINE_COUNT);
  const fontSize = Math.max(CARD_FONT_SIZE.minTitle, Math.min(maxFontSize, fittedFontSize));
  return (
    <CardText variant="title" fontSize={fontSize} textAlign={textAlign}>
      {title}
    </CardText>
  );
}
