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

function convertFrame({ width, height, minWidth, maxWidth, maxHeight }: Lengths): Modifier {
  if (minWidth === 0) return { width: '100%', height: '100%' };
  if (width) return { width, height, flexShrink: 0 };
  if (height) return { height, flexShrink: 0 };
  return {
    flexGrow: 1,
    ...(Number.isFinite(maxHeight) && { maxHeight }),
    ...(maxWidth && { flexBasis: 0, justifyContent: 'center' }),
  };
}

export const MODIFIERS = {
  accessibilityHidden: () => ({}),
  accessibilityLabel: () => ({}),
  activityBackgroundTint: (background: string) => ({ background }),
  aspectRatio: () => ({ objectFit: 'cover' }),
  buttonStyle: () => ({}),
  clipped: () => ({}),
  clipShape: (_shape: string, borderRadius: number) => ({ borderRadius }),
  containerBackground: (color: string) => ({ background: color === 'clear' ? 'none' : color }),
  environment: (key: string, value: string) => ({ [key]: value }),
  font: ({ size, weight }: { size: number; weight: keyof typeof FONT_WEIGHTS }) => ({
    fontSize: size,
    fontWeight: FONT_WEIGHTS[weight],
  }),
  foregroundStyle: (style: string | { colors: string[] }) =>
    typeof style === 'string'
      ? { color: style === 'primary' ? 'inherit' : style }
      : { background: `linear-gradient(${style.colors.join()})` },
  frame: convertFrame,
  kerning: (letterSpacing: number) => ({ letterSpacing }),
  layoutPriority: () => ({ flexShrink: 0 }),
  lineLimit: (lineLimit: number) => ({ lineLimit }),
  minimumScaleFactor: (minScale: number) => ({ minScale }),
  monospacedDigit: () => ({ fontVariantNumeric: 'tabular-nums' }),
  multilineTextAlignment: (edge: string) => ({ textAlign: edge === 'trailing' ? 'end' : 'center' }),
  offset: ({ x, y }: Lengths) => ({ translate: `${x}px ${y}px`, placeSelf: 'center' }),
  opacity: (opacity: number) => ({ opacity }),
  padding: ({ vertical, horizontal }: Lengths) => ({
    paddingBlock: vertical,
    paddingInline: horizontal,
  }),
  progressViewStyle: () => ({}),
  resizable: () => ({}),
  rotationEffect: (degrees: number) => ({ rotate: `${degrees}deg` }),
  tint: (color: string) => ({ color }),
  widgetAccentedRenderingMode: () => ({}),
  widgetURL: (url: string) => ({ url }),
} satisfies Record<string, (...args: never[]) => Modifier>;

export function mergeModifiers(modifiers: readonly Modifier[] = []): Modifier {
  return Object.assign({}, ...modifiers);
}
