import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';

import { SIZE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import type { Tone } from './text';

const FONT_FAMILY = MaterialCommunityIcons.getFontFamily();

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
  readonly color?: string;
}

/** A stored symbol key may come from a backup or a newer version. */
export function iconNamed(key: string): IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, key) ? (key as IconName) : 'star-outline';
}

export function getIconGlyph(name: IconName): string {
  return String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));
}

/** Draws the glyph as text. `useOpening` loads the font, so no icon needs to check for it. */
export default function Icon({ name, size = SIZE.icon, tone = 'ink', color }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILY, fontSize: size, color: color ?? colors[tone] }}
    >
      {getIconGlyph(name)}
    </Text>
  );
}
