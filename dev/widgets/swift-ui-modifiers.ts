import type { CSSProperties } from 'react';

/** The CSS equivalent of a SwiftUI modifier, and the values that CSS cannot express. */
export interface Modifier extends CSSProperties {
  readonly url?: string;
  readonly locale?: string;
  readonly lineLimit?: number;
  readonly minScale?: number;
}

type Lengths = Partial<Record<string, number>>;

const FONT_WEIGHTS = { regular: 400, semibold: 600, bold: 700 };

function convertFrame({ width, height, maxWidth, maxHeight }: Lengths): Modifier {
  if (width) return { width, flexShrink: 0 };
  if (height) return { height, flexShrink: 0 };
  return {
    flexGrow: 1,
    ...(Number.isFinite(maxHeight) && { maxHeight }),
    ...(maxWidth && { justifyContent: 'center' }),
  };
}

export const MODIFIERS = {
  accessibilityHidden: () => ({}),
  accessibilityLabel: () => ({}),
  containerBackground: (color: string) => ({ background: color === 'clear' ? 'none' : color }),
  environment: (key: string, value: string) => ({ [key]: value }),
  font: ({ size, weight }: { size: number; weight: keyof typeof FONT_WEIGHTS }) => ({
    fontSize: size,
    fontWeight: FONT_WEIGHTS[weight],
  }),
  foregroundStyle: (color: string) => ({ color: color === 'primary' ? 'inherit' : color }),
  frame: convertFrame,
  kerning: (letterSpacing: number) => ({ letterSpacing }),
  layoutPriority: () => ({ flexShrink: 0 }),
  lineLimit: (lineLimit: number) => ({ lineLimit }),
  minimumScaleFactor: (minScale: number) => ({ minScale }),
  monospacedDigit: () => ({ fontVariantNumeric: 'tabular-nums' }),
  multilineTextAlignment: (edge: string) => ({ textAlign: edge === 'trailing' ? 'end' : 'center' }),
  padding: ({ vertical = 0, horizontal = 0, bottom, leading, trailing }: Lengths) => ({
    paddingTop: vertical,
    paddingBottom: bottom ?? vertical,
    paddingLeft: leading ?? horizontal,
    paddingRight: trailing ?? horizontal,
  }),
  progressViewStyle: () => ({}),
  tint: (color: string) => ({ color }),
  widgetURL: (url: string) => ({ url }),
} satisfies Record<string, (...args: never[]) => Modifier>;

export function mergeModifiers(modifiers: readonly Modifier[] = []): Modifier {
  return Object.assign({}, ...modifiers);
}
