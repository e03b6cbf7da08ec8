import { View } from 'react-native';

import { CARD_FONT_SIZE, CARD_TYPE } from '@/constants/cards';
import { fitFontSize } from '@/domain/cards/text-fit';
import type { CardContent } from '@/services/cards/content';

import CardText, { type TextAlign } from './card-text';

interface Props {
  readonly content: CardContent;
  readonly lineWidth: number;
  readonly isCompact?: boolean;
  readonly textAlign?: TextAlign;
}

/** The large number, scaled down to fit on one line, over its caption. */
export default function CardCount({ content, lineWidth, isCompact, textAlign }: Props) {
  const maxFontSize = isCompact ? CARD_FONT_SIZE.compactValue : CARD_TYPE.value.fontSize;
  const fontSize = Math.min(maxFontSize, fitFontSize(content.value, lineWidth));
  return (
    <View>
      <CardText variant="value" fontSize={fontSize} textAlign={textAlign}>
        {content.value}
      </CardText>
      <CardText
        variant="caption"
        fontSize={isCompact ? CARD_FONT_SIZE.compactCaption : undefined}
        textAlign={textAlign}
      >
        {content.caption}
      </CardText>
    </View>
  );
}
