import { View } from 'react-native';

import { CARD_SIZE } from '@/constants/cards';
import { SIZE, SPACE } from '@/constants/tokens';
import type { CardContent } from '@/services/cards/content';

import CardCount, { type CountSize } from './card-count';
import CardExcerpt from './card-excerpt';
import CardText from './card-text';
import { useCardTheme } from './card-theme';
import CardTitle from './card-title';
import CheckInDots from './check-in-dots';

const LINE_WIDTH = CARD_SIZE.width - 2 * CARD_SIZE.padding;
const EXCERPT_LINE_COUNT = 8;

interface Props {
  readonly content: CardContent;
  readonly textAlign: 'left' | 'center';
  readonly countSize: CountSize;
}

/** The text of the Centered and Left layouts. An entry's text replaces the title. */
export default function ContentColumn({ content, textAlign, countSize }: Props) {
  const { scale, textColor } = useCardTheme();
  const { title, subtitle, text, recentCheckIns } = content;
  const lineProps = { lineWidth: LINE_WIDTH, textAlign };
  const dividerStyle = {
    width: CARD_SIZE.dividerWidth * scale,
    height: SIZE.headingRule * scale,
    marginVertical: SPACE.md * scale,
    backgroundColor: textColor,
  };
  return (
    <View
      style={{
        alignItems: textAlign === 'center' ? 'center' : 'flex-start',
        width: LINE_WIDTH * scale,
      }}
    >
      {!text && <CardTitle {...lineProps} title={title} />}
      <CardCount {...lineProps} content={content} size={text ? 'compact' : countSize} />
      {recentCheckIns && <CheckInDots checkIns={recentCheckIns} />}
      {text || subtitle ? <View style={dividerStyle} /> : null}
      {text ? <CardExcerpt {...lineProps} text={text} lineCount={EXCERPT_LINE_COUNT} /> : null}
      <CardText variant="subtitle" textAlign={textAlign}>
        {subtitle}
      </CardText>
    </View>
  );
}
