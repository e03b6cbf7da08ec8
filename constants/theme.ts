import { ACCENTS, PALETTES, type Palette, type Scheme } from './tokens';

export interface Theme {
  readonly scheme: Scheme;
  readonly colors: Palette & { readonly accent: string };
  /** The owner's text size, on top of the system's. */
  readonly textScale: number;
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

export function themeFor(scheme: Scheme, accent: string, textScale: number): Theme {
  return { scheme, textScale, colors: { ...PALETTES[scheme], accent: accentOf(accent)[scheme] } };
}
