import { View } from 'react-native';

import { CARD_FONT_SIZE, CARD_TYPE } from '@/constants/cards';
import { fitFontSize } from '@/domain/cards/text-fit';
import type { CardContent } from '@/services/cards/content';

import CardText, { type TextAlign } from './card-text';

const SIZES = {
  large: { value: CARD_TYPE.value.fontSize, caption: CARD_TYPE.caption.fontSize },
  medium: { value: CARD_FONT_SIZE.mediumValue, caption: CARD_TYPE.caption.fontSize },
  compact: { value: CARD_FONT_SIZE.compactValue, caption: CARD_FONT_SIZE.compactCaption },
};

export type CountSize = keyof typeof SIZES;

interface Props {
  readonly content: CardContent;
  readonly lineWidth: number;
  readonly size: CountSize;
  readonly textAlign?: TextAlign;
}

/** The large number, scaled down to fit on one line, over its caption. */
export default function CardCount({ content, lineWidth, size, textAlign }: Props) {
  const fontSize = Math.min(SIZES[size].value, fitFontSize(content.value, lineWidth));
  return (
    <View>
      <CardText variant="value" fontSize={fontSize} textAlign={textAlign}>
        {content.value}
      </CardText>
      <CardText variant="caption" fontSize={SIZES[size].caption} textAlign={textAlign}>
        {content.caption}
      </CardText>
    </View>
  );
}
