'use no memo';

import { TextWidget, type HexColor } from 'react-native-android-widget';

import { getIconGlyph, iconNamed } from '@/components/ui/icon';

/** The file name of the font that config/widgets.js copies to the Android assets. */
export const ICON_FONT = 'MaterialCommunityIcons';

interface Props {
  readonly name: string;
  readonly size: number;
  readonly color: HexColor;
}

// The library's IconWidget always scales with the system's font size.
export default function WidgetIcon({ name, size, color }: Props) {
  return (
    <TextWidget
      text={getIconGlyph(iconNamed(name))}
      allowFontScaling={false}
      style={{ fontFamily: ICON_FONT, fontSize: size, color }}
    />
  );
}
