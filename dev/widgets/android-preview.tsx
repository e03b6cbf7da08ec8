import type { CSSProperties, JSX } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { CheckInRequest } from '@/domain/widgets/feed';
import { CHECK_IN_ACTION } from '@/services/widgets/check-in';
import { ICON_FONT } from '@/widgets/android/widget-icon';

import { getClickProps, getColdStartProps } from './click-props';
import FittedText from './fitted-text';

interface Props {
  readonly element: JSX.Element;
  readonly onCheckIn: (request: CheckInRequest) => void;
}

function convertStyle(style: FlexWidgetStyle & TextWidgetStyle): CSSProperties {
  const {
    width,
    height,
    marginHorizontal,
    backgroundGradient: gradient,
    adjustsFontSizeToFit: _,
    ...cssProperties
  } = style;
  return {
    ...(marginHorizontal && { marginInline: marginHorizontal }),
    ...cssProperties,
    ...(gradient && { background: `linear-gradient(${gradient.from}, ${gradient.to})` }),
    ...(style.fontFamily === ICON_FONT && { fontFamily: 'material-community', lineHeight: 1 }),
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
  if (type === ImageWidget)
    return <img alt="" style={{ ...style, objectFit: 'cover' }} src={props.image} />;
  if (type !== FlexWidget && type !== OverlapWidget)
    return <AndroidPreview element={type(props)} onCheckIn={onCheckIn} />;

  const { clickAction, clickActionData } = props;
  const children: JSX.Element[] = [props.children].flat(2).filter(Boolean);
  return (
    <div
      className={type === FlexWidget ? 'linear-layout' : 'frame-layout'}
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
