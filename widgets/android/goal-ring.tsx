'use no memo';

import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { SIZE } from '@/constants/tokens';
import type { WidgetItem } from '@/domain/widgets/feed';

import { getCheckInProps, getItemColor, type ItemProps } from './layout-props';
import { CENTERED } from './styles';
import WidgetIcon from './widget-icon';

const ICON_SCALE = 0.46;

function buildRingSvg(
  { isChecked, quantity }: WidgetItem,
  color: string,
  diameter: number,
  side: number,
) {
  const radius = (diameter - SIZE.ringStroke) / 2;
  const length = 2 * Math.PI * radius;
  const arcLength = quantity ? (length * quantity.amount) / quantity.target : 0;
  const shapes = isChecked
    ? [`<circle r="${radius}" fill="${color}"/>`]
    : [
        `<circle r="${radius}" stroke-opacity="0.25"/>`,
        arcLength > 0
          ? `<circle r="${radius}" stroke-dasharray="${arcLength} ${length}" transform="rotate(-90)"/>`
          : '',
      ];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-side / 2} ${-side / 2} ${side} ${side}" fill="none" stroke="${color}" stroke-width="${SIZE.ringStroke}" stroke-linecap="round">${shapes.join('')}</svg>`;
}

/** The check button of a Goal. It is a full touch target at any `diameter`. */
export default function GoalRing({
  diameter,
  ...props
}: ItemProps & { readonly diameter: number }) {
  const { item, content, palette } = props;
  const color = getItemColor(props);
  const side = Math.max(diameter, SIZE.touch);
  const bounds = { width: side, height: side };
  return (
    <OverlapWidget {...getCheckInProps(content, item)} style={bounds}>
      <SvgWidget svg={buildRingSvg(item, color, diameter, side)} style={bounds} />
      <FlexWidget style={{ ...bounds, ...CENTERED }}>
        <WidgetIcon
          name={item.isChecked ? 'check-bold' : item.icon}
          size={Math.round(diameter * ICON_SCALE)}
          color={item.isChecked ? palette.onAccent : color}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}
