'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { SIZE, SPACE } from '@/constants/tokens';
import { chunks } from '@/domain/chunks';

import GoalRing from './goal-ring';
import { getItemLinkProps, type ItemProps, type LayoutProps } from './layout-props';
import { Footer, FOOTER_HEIGHT, Header, HEADER_HEIGHT } from './list-frame';
import { CENTERED, FILL_PARENT, FILL_ROW, TEXT_STYLES } from './styles';

const MIN_CELL_WIDTH = 76;
const MIN_CELL_HEIGHT = 86;

function GoalCell(props: ItemProps) {
  const { item, content, palette } = props;
  const { quantity } = item;
  return (
    <FlexWidget
      {...getItemLinkProps(content, item)}
      style={{ ...FILL_ROW, height: MIN_CELL_HEIGHT, alignItems: 'center' }}
    >
      <GoalRing {...props} diameter={SIZE.thumbnail} />
      <TextWidget
        text={item.title}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{ ...TEXT_STYLES.label, padding: SPACE.xxs, color: palette.ink }}
      />
      {quantity && (
        <TextWidget
          text={`${quantity.amount}/${quantity.target}`}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...TEXT_STYLES.footer, color: palette.muted }}
        />
      )}
    </FlexWidget>
  );
}

export default function GoalGrid(props: LayoutProps) {
  const { content, size } = props;
  const hasHeader = size.height >= HEADER_HEIGHT + MIN_CELL_HEIGHT + 2 * FOOTER_HEIGHT;
  const gridHeight = size.height - FOOTER_HEIGHT - (hasHeader ? HEADER_HEIGHT : 0);
  const columnCount = Math.floor((size.width - 2 * SPACE.sm) / MIN_CELL_WIDTH);
  const rowCount = Math.max(1, Math.floor(gridHeight / MIN_CELL_HEIGHT));
  const goals = content.items.slice(0, rowCount * columnCount);
  const hiddenCount = content.totalCount - goals.length;
  return (
    <FlexWidget style={FILL_PARENT}>
      {hasHeader && <Header {...props} />}
      {chunks(goals, columnCount).map((row, index) => (
        <FlexWidget
          key={index}
          style={{
            ...CENTERED,
            flex: 1,
            height: 0,
            width: 'match_parent',
            flexDirection: 'row',
            marginHorizontal: SPACE.sm,
          }}
        >
          {row.map((goal) => (
            <GoalCell key={goal.id} {...props} item={goal} />
          ))}
        </FlexWidget>
      ))}
      {hiddenCount > 0 && <Footer {...props} hiddenCount={hiddenCount} />}
    </FlexWidget>
  );
}
