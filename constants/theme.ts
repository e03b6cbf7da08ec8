import {
  ACCENTS,
  PALETTES,
  SIZE,
  TYPE,
  type Palette,
  type Scheme,
  type TypeVariant,
} from './tokens';

export interface Theme {
  readonly scheme: Scheme;
  readonly colors: Palette & { readonly accent: string };
  /** The text size setting times the system's font scale. Text must not be scaled natively too. */
  readonly textScale: number;
}

/** Layouts need this many points of width per unit of text scale: 200% fits a 320-point screen. */
const WIDTH_PER_TEXT_SCALE = 160;

export function limitTextScale(textScale: number, windowWidth: number): number {
  return Math.min(textScale, Math.min(windowWidth, SIZE.dialog) / WIDTH_PER_TEXT_SCALE);
}

/** As in iOS and Android, type above the body size grows less, so that long words still fit. */
function getVariantScale(variant: TypeVariant, textScale: number): number {
  const bodyRatio = TYPE.body.fontSize / TYPE[variant].fontSize;
  if (textScale <= 1 || bodyRatio >= 1) return textScale;
  const scaleMatchingBody = textScale * bodyRatio;
  return Math.max(1 + (textScale - 1) * bodyRatio ** 2, scaleMatchingBody);
}

export function getScaledType(variant: TypeVariant, textScale: number) {
  const { fontSize, lineHeight } = TYPE[variant];
  const scale = getVariantScale(variant, textScale);
  return { fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}

function distance(one: string, other: string): number {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  return Math.hypot(...[1, 3, 5].map((at) => channel(one, at) - channel(other, at)));
}

/** A backup may hold any colour; the nearest of ours keeps it readable in both schemes. */
export function accentOf(stored: string): (typeof ACCENTS)[number] {
  return (
    ACCENTS.find(({ light }) => light === stored) ??
    ACCENTS.reduce((best, next) =>
      distance(next.light, stored) < distance(best.light, stored) ? next : best,
    )
  );
}

/** `color`, a `#RRGGBB` value, at a quarter of its opacity. */
export function getTint(color: string): string {
  return `${color}40`;
}

export function themeFor(scheme: Scheme, accent: string, textScale: number): Theme {
  return { scheme, textScale, colors: { ...PALETTES[scheme], accent: accentOf(accent)[scheme] } };
}
