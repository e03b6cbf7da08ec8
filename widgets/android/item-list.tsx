'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { RADIUS, SIZE, SPACE } from '@/constants/tokens';

import CoverImage from './cover-image';
import GoalRing from './goal-ring';
import { getItemColor, getItemLinkProps, type ItemProps, type LayoutProps } from './layout-props';
import { Footer, FOOTER_HEIGHT, Header, HEADER_HEIGHT, PAGE_MARGINS } from './list-frame';
import { CENTERED, FILL_PARENT, FILL_ROW, PAGE_PADDING, TEXT_STYLES } from './styles';
import WidgetIcon from './widget-icon';

const MAX_ROW_HEIGHT = 52;
const THUMBNAIL_SIZE = { width: SIZE.swatch, height: SIZE.swatch };

function Thumbnail(props: ItemProps) {
  const { kind, cover, icon } = props.item;
  if (kind === 'goal') return <GoalRing {...props} diameter={SIZE.swatch} />;
  if (!cover) return <WidgetIcon name={icon} size={SIZE.icon} color={getItemColor(props)} />;
  return (
    <CoverImage
      uri={cover.thumbnailUri}
      aspectRatio={cover.aspectRatio}
      size={THUMBNAIL_SIZE}
      radius={RADIUS.photo}
    />
  );
}

function ItemRow({ height, ...props }: ItemProps & { readonly height: number }) {
  const { item, content, palette } = props;
  return (
    <FlexWidget
      {...getItemLinkProps(content, item)}
      style={{
        width: 'match_parent',
        height,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: PAGE_PADDING - (SIZE.touch - THUMBNAIL_SIZE.width) / 2,
        paddingRight: PAGE_PADDING,
      }}
    >
      <FlexWidget style={{ ...CENTERED, width: SIZE.touch, height, marginRight: SPACE.xs }}>
        <Thumbnail {...props} />
      </FlexWidget>
      <FlexWidget style={FILL_ROW}>
        <TextWidget
          text={item.title}
          maxLines={1}
          truncate="END"
          style={{ ...TEXT_STYLES.body, color: palette.ink }}
        />
      </FlexWidget>
      <TextWidget
        text={item.valueText}
        maxLines={1}
        allowFontScaling={false}
        style={{ ...TEXT_STYLES.bold, marginLeft: SPACE.sm, color: getItemColor(props) }}
      />
    </FlexWidget>
  );
}

export default function ItemList(props: LayoutProps) {
  const { content, palette, size } = props;
  const minRowPitch = SIZE.touch + SIZE.line;
  const bodyHeight = size.height - HEADER_HEIGHT;
  const hasFooter = content.totalCount > Math.min(content.items.length, bodyHeight / minRowPitch);
  const rowsHeight = bodyHeight - (hasFooter ? FOOTER_HEIGHT : 0);
  const rows = content.items.slice(0, Math.max(1, Math.floor(rowsHeight / minRowPitch)));
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(rowsHeight / rows.length) - SIZE.line);
  const hiddenCount = content.totalCount - rows.length;
  return (
    <FlexWidget style={FILL_PARENT}>
      <Header {...props} />
      {rows.map((item, index) => (
        <FlexWidget key={item.kind + item.id} style={{ width: 'match_parent' }}>
          {index > 0 && (
            <FlexWidget
              style={{ ...PAGE_MARGINS, height: SIZE.line, backgroundColor: palette.rule }}
            />
          )}
          <ItemRow {...props} item={item} height={rowHeight} />
        </FlexWidget>
      ))}
      {hiddenCount > 0 && <Footer {...props} hiddenCount={hiddenCount} />}
    </FlexWidget>
  );
}
