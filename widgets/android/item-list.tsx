'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { SIZE, SPACE } from '@/constants/tokens';

import {
  getCheckInProps,
  getItemLinkProps,
  type ItemProps,
  type LayoutProps,
} from './layout-props';
import { FILL_ROW, PAGE_PADDING, TEXT_STYLES } from './styles';
import WidgetIcon, { getItemIconName } from './widget-icon';

const HEADER_HEIGHT = 38;
const FOOTER_HEIGHT = 24;
const MAX_ROW_HEIGHT = 52;
const PAGE_MARGINS = {
  width: 'match_parent',
  marginLeft: PAGE_PADDING.left,
  marginRight: PAGE_PADDING.right,
} as const;

function Header({ content, palette, size }: LayoutProps) {
  const lineWidth = size.width - PAGE_PADDING.left - PAGE_PADDING.right;
  return (
    <FlexWidget style={{ ...PAGE_MARGINS, height: HEADER_HEIGHT, justifyContent: 'flex-end' }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={FILL_ROW}>
          <TextWidget
            text={content.labels.title}
            maxLines={1}
            allowFontScaling={false}
            style={{ ...TEXT_STYLES.bold, color: palette.ink }}
          />
        </FlexWidget>
        <TextWidget
          text={content.subtitle.toUpperCase()}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...TEXT_STYLES.caption, color: palette.muted }}
        />
      </FlexWidget>
      <FlexWidget
        style={{ width: 'match_parent', marginTop: SPACE.xs, backgroundColor: palette.rule }}
      >
        <FlexWidget
          style={{
            width: Math.round(lineWidth * (content.progress ?? 1)),
            height: SIZE.headingRule,
            backgroundColor: palette.accent,
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function ItemRow({ item, content, palette, height }: ItemProps & { readonly height: number }) {
  const hasIcon = item.kind === 'goal' || content.name === 'OverviewWidget';
  return (
    <FlexWidget
      {...getItemLinkProps(content, item)}
      style={{
        width: 'match_parent',
        height,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: hasIcon ? 0 : PAGE_PADDING.left,
        paddingRight: PAGE_PADDING.right,
      }}
    >
      {hasIcon && (
        <FlexWidget
          {...(item.kind === 'goal' && getCheckInProps(content, item))}
          style={{
            width: SIZE.touch,
            height,
            paddingLeft: PAGE_PADDING.left,
            justifyContent: 'center',
          }}
        >
          <WidgetIcon name={getItemIconName(item)} size={SIZE.smallIcon} palette={palette} />
        </FlexWidget>
      )}
      <FlexWidget style={FILL_ROW}>
        <TextWidget
          text={item.title}
          maxLines={1}
          truncate="END"
          style={{ ...TEXT_STYLES.body, color: palette.ink }}
        />
      </FlexWidget>
      <TextWidget
        text={content.name === 'GoalsWidget' ? item.figure : item.valueText}
        maxLines={1}
        allowFontScaling={false}
        style={{ ...TEXT_STYLES.bold, marginLeft: SPACE.sm, color: palette.accent }}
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
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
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
      {hiddenCount > 0 && (
        <TextWidget
          text={content.labels.more.replace('#', String(hiddenCount))}
          allowFontScaling={false}
          style={{ ...TEXT_STYLES.footer, ...PAGE_MARGINS, color: palette.muted }}
        />
      )}
    </FlexWidget>
  );
}
