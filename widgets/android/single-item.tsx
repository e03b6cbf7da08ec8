'use no memo';

import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { RADIUS, SIZE, SPACE } from '@/constants/tokens';

import CoverImage from './cover-image';
import type { ItemProps, WidgetSize } from './layout-props';
import { FILL_PARENT, TEXT_STYLES } from './styles';
import WidgetIcon from './widget-icon';

const MAX_FIGURE_SIZE = 44;
const GLYPH_WIDTH_EM = 0.62;
const LINE_HEIGHT_EM = 1.25;
const CAPTION_HEIGHT = 16;
/** Below this height, the icon and the second line of the title are omitted. */
const MIN_FULL_HEIGHT = 150;
const CONFETTI_PATH = 'M33 11l2 4M50 23l4-1M66 8l-2 4M73 29l2 4M85 19l4-2M90 40l-2 4';

function getFigureSize(figure: string, { width, height }: WidgetSize): number {
  const textWidth = width - 2 * SPACE.md;
  const fittedSize = Math.min(
    MAX_FIGURE_SIZE,
    height / 3,
    textWidth / (figure.length * GLYPH_WIDTH_EM),
  );
  return Math.max(TEXT_STYLES.bold.fontSize, Math.floor(fittedSize));
}

function ItemText({ item, content, size }: ItemProps) {
  const color = content.palettes.light.onAccent;
  const fontSize = getFigureSize(item.figure, size);
  const isFullHeight = size.height >= MIN_FULL_HEIGHT;
  const hasIcon = isFullHeight && (!item.cover || item.todayStyle !== undefined);
  const fitWidth = { width: 'match_parent', adjustsFontSizeToFit: true, color } as const;
  return (
    <FlexWidget style={{ ...FILL_PARENT, padding: SPACE.md }}>
      <FlexWidget style={{ flex: 1, height: 0 }}>
        {hasIcon && <WidgetIcon name={item.icon} size={SIZE.icon} color={color} />}
      </FlexWidget>
      <TextWidget
        text={item.figure}
        maxLines={1}
        allowFontScaling={false}
        style={{
          ...TEXT_STYLES.bold,
          ...fitWidth,
          fontSize,
          height: Math.ceil(fontSize * LINE_HEIGHT_EM),
        }}
      />
      {!item.todayStyle && (
        <TextWidget
          text={item.caption.toUpperCase()}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...TEXT_STYLES.caption, ...fitWidth, height: CAPTION_HEIGHT }}
        />
      )}
      <TextWidget
        text={item.title}
        maxLines={isFullHeight ? 2 : 1}
        truncate="END"
        style={{ ...TEXT_STYLES.bold, color }}
      />
    </FlexWidget>
  );
}

/** A Day or Moment in white, over its cover or its colour. */
export default function SingleItem(props: ItemProps) {
  const { item, content, size } = props;
  const { cover } = item;
  const { accent, onAccent } = content.palettes.light;
  const bounds = { ...FILL_PARENT, borderRadius: RADIUS.dialog };
  const confettiSide = Math.min(size.width, size.height);
  return (
    <OverlapWidget style={{ ...bounds, backgroundColor: item.color?.light ?? accent }}>
      {cover && (
        <CoverImage
          uri={cover.uri}
          aspectRatio={cover.aspectRatio}
          size={size}
          radius={RADIUS.dialog}
        />
      )}
      {cover && (
        <FlexWidget
          style={{ ...bounds, backgroundGradient: { ...content.scrim, orientation: 'TOP_BOTTOM' } }}
        />
      )}
      {item.todayStyle === 'confetti' && (
        <SvgWidget
          svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><path d="${CONFETTI_PATH}" stroke="${onAccent}" stroke-width="2.6" stroke-opacity="0.35"/></svg>`}
          style={{ width: confettiSide, height: confettiSide }}
        />
      )}
      <ItemText {...props} />
    </OverlapWidget>
  );
}
