import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { SIZE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import type { Tone } from './text';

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

export default function Icon({ name, size = SIZE.icon, tone = 'ink', color }: Props) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />
  );
}
