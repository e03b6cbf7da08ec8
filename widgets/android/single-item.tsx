'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { SIZE, SPACE } from '@/constants/tokens';

import { getCheckInProps, type ItemProps, type WidgetSize } from './layout-props';
import { FILL_ROW, PAGE_PADDING, TEXT_STYLES } from './styles';
import WidgetIcon, { getItemIconName } from './widget-icon';

const MAX_FIGURE_SIZE = 46;
const GLYPH_WIDTH_EM = 0.62;
const LINE_HEIGHT_EM = 1.25;
const CAPTION_HEIGHT = 16;
const MIN_HEIGHT_FOR_TWO_TITLE_LINES = 140;

function getFigureSize(figure: string, { width, height }: WidgetSize): number {
  const textWidth = width - PAGE_PADDING.left - PAGE_PADDING.right;
  const fittedSize = Math.min(
    MAX_FIGURE_SIZE,
    height / 3,
    textWidth / (figure.length * GLYPH_WIDTH_EM),
  );
  return Math.max(TEXT_STYLES.bold.fontSize, Math.floor(fittedSize));
}

export default function SingleItem({ item, content, palette, size }: ItemProps) {
  const fontSize = getFigureSize(item.figure, size);
  const alignRight = {
    width: 'match_parent',
    textAlign: 'right',
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingLeft: PAGE_PADDING.left,
        paddingBottom: SPACE.md,
      }}
    >
      <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row' }}>
        <FlexWidget
          style={{
            ...FILL_ROW,
            paddingTop: SPACE.md,
            paddingRight: item.kind === 'goal' ? 0 : SPACE.md,
          }}
        >
          <TextWidget
            text={item.title}
            maxLines={size.height < MIN_HEIGHT_FOR_TWO_TITLE_LINES ? 1 : 2}
            truncate="END"
            style={{ ...TEXT_STYLES.bold, color: palette.ink }}
          />
        </FlexWidget>
        {item.kind === 'goal' && (
          <FlexWidget
            {...getCheckInProps(content, item)}
            style={{
              width: SIZE.row,
              height: SIZE.row,
              alignItems: 'center',
              justifyContent: 'center',
            }}
          >
            <WidgetIcon name={getItemIconName(item)} size={SIZE.icon} palette={palette} />
          </FlexWidget>
        )}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', paddingRight: PAGE_PADDING.right }}>
        <TextWidget
          text={item.figure}
          maxLines={1}
          allowFontScaling={false}
          style={{
            ...TEXT_STYLES.bold,
            ...alignRight,
            fontSize,
            height: Math.ceil(fontSize * LINE_HEIGHT_EM),
            color: palette.accent,
          }}
        />
        <TextWidget
          text={item.caption.toUpperCase()}
          maxLines={1}
          allowFontScaling={false}
          style={{
            ...TEXT_STYLES.caption,
            ...alignRight,
            height: CAPTION_HEIGHT,
            color: palette.muted,
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
