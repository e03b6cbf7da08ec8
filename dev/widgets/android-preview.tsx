import type { CSSProperties, JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { CHECK_IN_ACTION, type CheckInRequest } from '@/services/widgets/check-in';

import { getClickProps, getColdStartProps } from './click-props';
import FittedText from './fitted-text';

interface Props {
  readonly element: JSX.Element;
  readonly onCheckIn: (request: CheckInRequest) => void;
}

function convertStyle(style: FlexWidgetStyle & TextWidgetStyle): CSSProperties {
  const { width, height, marginHorizontal, adjustsFontSizeToFit: _, ...cssProperties } = style;
  return {
    ...(marginHorizontal && { marginInline: marginHorizontal }),
    ...cssProperties,
    ...(width === 'match_parent' ? { alignSelf: 'stretch' } : { width }),
    height: height === 'match_parent' ? '100%' : height,
  };
}

/** Draws an element of the shipped Android layout with the DOM. */
export default function AndroidPreview({ element, onCheckIn }: Props) {
  const { type, props } = element;
  const style = convertStyle(props.style ?? {});
  if (type === SvgWidget) {
    return <img alt="" style={style} src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} />;
  }
  if (type === TextWidget) {
    const minScale = props.style.adjustsFontSizeToFit ? 0 : 1;
    return (
      <FittedText text={props.text} maxLines={props.maxLines} minScale={minScale} style={style} />
    );
  }
  if (type !== FlexWidget) return <AndroidPreview element={type(props)} onCheckIn={onCheckIn} />;

  const { clickAction, clickActionData } = props;
  const children: JSX.Element[] = [props.children].flat(2).filter(Boolean);
  return (
    <div
      className="linear-layout"
      style={style}
      aria-label={props.accessibilityLabel}
      {...(clickAction === 'OPEN_URI' && getColdStartProps(clickActionData.uri))}
      {...(clickAction === CHECK_IN_ACTION &&
        getClickProps('button', () => onCheckIn(clickActionData)))}
    >
      {children.map((child, index) => (
        <AndroidPreview key={index} element={child} onCheckIn={onCheckIn} />
      ))}
    </div>
  );
}
