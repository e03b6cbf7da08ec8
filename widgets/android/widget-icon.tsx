'use no memo';

import { SvgWidget } from 'react-native-android-widget';

import type { WidgetItem, WidgetPalette } from '@/domain/widgets/feed';

const CIRCLE = '<circle cx="12" cy="12" r="10"/>';

const OUTLINE_SHAPES = {
  day: '<rect x="3" y="5" width="18" height="16" rx="3"/><path d="M3 10h18M8 3v4M16 3v4"/>',
  moment: '<path d="M5 3h14M5 21h14M7 3v4l10 10v4M17 3v4L7 17v4"/>',
  goal: CIRCLE,
  unavailable: `${CIRCLE}<path d="M8 12h8"/>`,
};

/** Drawn on a disc in the accent colour. */
const DISC_PATHS = { checked: 'M7.5 12.5l3 3 6-7', add: 'M12 7.5v9M7.5 12h9' };

export type WidgetIconName = keyof typeof OUTLINE_SHAPES | keyof typeof DISC_PATHS;

interface Props {
  readonly name: WidgetIconName;
  readonly size: number;
  readonly palette: WidgetPalette;
}

export function getItemIconName(item: WidgetItem): WidgetIconName {
  return item.isChecked ? 'checked' : item.kind;
}

export default function WidgetIcon({ name, size, palette: { accent, muted, page } }: Props) {
  const shapes =
    name === 'checked' || name === 'add'
      ? `<g fill="${accent}" stroke="${accent}">${CIRCLE}</g><path d="${DISC_PATHS[name]}" stroke="${page}"/>`
      : `<g stroke="${muted}">${OUTLINE_SHAPES[name]}</g>`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}
