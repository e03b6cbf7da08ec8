import { View } from 'react-native';

import { CARD_FORMAT_METRICS, CARD_SIZE } from '@/constants/cards';
import { SPACE } from '@/constants/tokens';

import CardCount, { type CountSize } from './card-count';
import CardExcerpt from './card-excerpt';
import CardMessage from './card-message';
import CardText from './card-text';
import { useCardTheme } from './card-theme';
import CardTitle from './card-title';
import CheckInDots from './check-in-dots';
import CountTile from './count-tile';
import type { LayoutProps } from './layout-props';

const LINE_WIDTH = CARD_SIZE.width - 2 * CARD_SIZE.padding;
const EXCERPT_LINE_COUNT = { alone: 8, withMessage: 6 };

interface Props extends Omit<LayoutProps, 'backdrop'> {
  readonly textAlign: 'left' | 'center';
  readonly hasTile?: boolean;
}

function chooseCountSize({ content, format, message, hasPhoto }: Props): CountSize {
  if (content.text || content.tone === 'solemn') return 'compact';
  return hasPhoto || (message && format === 'post') ? 'medium' : 'large';
}

/** The text of the Centered and Left layouts. An entry's text replaces the title. */
export default function ContentColumn(props: Props) {
  const { content, format, message, textAlign, hasTile } = props;
  const { scale } = useCardTheme();
  const { title, occasion, subtitle, text, recentCheckIns } = content;
  const lineProps = { lineWidth: LINE_WIDTH, textAlign };
  const countProps = { content, lineWidth: LINE_WIDTH, size: chooseCountSize(props) };
  const excerptLineCount =
    EXCERPT_LINE_COUNT[message ? 'withMessage' : 'alone'] +
    CARD_FORMAT_METRICS[format].extraExcerptLines;
  const paragraphStyle = { alignSelf: 'stretch', marginTop: SPACE.sm * scale } as const;
  return (
    <View
      style={{
        alignItems: textAlign === 'center' ? 'center' : 'flex-start',
        width: LINE_WIDTH * scale,
      }}
    >
      {hasTile && <CountTile {...countProps} />}
      {!text && <CardTitle {...lineProps} title={title} />}
      <CardText variant="occasion" textAlign={textAlign}>
        {occasion}
      </CardText>
      {!hasTile && <CardCount {...countProps} textAlign={textAlign} />}
      {recentCheckIns && <CheckInDots checkIns={recentCheckIns} />}
      <View style={paragraphStyle}>
        {text ? <CardExcerpt {...lineProps} text={text} lineCount={excerptLineCount} /> : null}
        <CardText variant="subtitle" textAlign={textAlign}>
          {subtitle}
        </CardText>
      </View>
      {message ? (
        <View style={paragraphStyle}>
          <CardMessage {...lineProps} message={message} />
        </View>
      ) : null}
    </View>
  );
}
