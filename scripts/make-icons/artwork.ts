import { ACCENTS, PALETTES } from '@/constants/tokens';

// Each constant is an SVG fragment for a 1024 × 1024 view box whose origin is its centre.

const { ink: INK, page: WHITE, add: ORANGE } = PALETTES.light;
const { light: TEAL, dark: LIGHT_TEAL } = ACCENTS[0];
const GLASS_COLOR = '#E3F4FA';
const SAND_COLOR = '#FFC94D';
const RULE_COLOR = '#DDE3E8';
const SHADOW_COLOR = '#7A2408';
const GRADIENT_COLORS = ['#FFD9A8', '#FF7F4D'];

const GLASS_PATH =
  'M-122-190V-150C-122-76-26-62-26-16C-26 22-136 36-136 134V190H136V134C136 36 26 22 26-16C26-62 122-76 122-150V-190Z';
const SAND_PATH = 'M-80-132H80C66-96 14-84 0-48C-14-84-66-96-80-132Z';
const HEART_PATH =
  'M0 160C-34 138-66 116-66 86C-66 48-18 42 0 76C18 42 66 48 66 86C66 116 34 138 0 160Z';
const CAPS = `
  <rect x="-160" y="-238" width="320" height="52" rx="26"/>
  <rect x="-172" y="186" width="344" height="52" rx="26"/>`;
const FRONT_PAGE = 'x="-282" y="-338" width="530" height="640" rx="52"';
const BACK_PAGE = 'x="-246" y="-300" width="530" height="640" rx="52"';

export const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${GRADIENT_COLORS[0]}"/>
    <stop offset="1" stop-color="${GRADIENT_COLORS[1]}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;

/** The full-colour mark: an outlined sticker of a ruled page with an hourglass on it. */
export const STICKER = `
  <filter id="shadow">
    <feDropShadow dy="12" stdDeviation="12" flood-color="${SHADOW_COLOR}" flood-opacity="0.28"/>
  </filter>
  <g transform="rotate(-8)" stroke-linejoin="round" stroke-linecap="round" stroke-width="20">
    <g fill="${WHITE}" stroke="${WHITE}" stroke-width="72" filter="url(#shadow)">
      <rect ${BACK_PAGE}/><rect ${FRONT_PAGE}/>
    </g>
    <rect ${BACK_PAGE} fill="${LIGHT_TEAL}" stroke="${INK}"/>
    <rect ${FRONT_PAGE} fill="${WHITE}"/>
    <path d="M-200-168H240M-200-68H240M-200 32H240M-200 132H240" stroke="${RULE_COLOR}" stroke-width="10"/>
    <path d="M-204-338H-230A52 52 0 0 0-282-286V250A52 52 0 0 0-230 302H-204Z" fill="${TEAL}" stroke="${INK}"/>
    <rect ${FRONT_PAGE} fill="none" stroke="${INK}"/>
    <g transform="translate(22 -18)">
      <path d="${GLASS_PATH}" fill="${GLASS_COLOR}" stroke="${INK}"/>
      <path d="${SAND_PATH}" fill="${SAND_COLOR}" stroke="${SAND_COLOR}" stroke-width="12"/>
      <path d="${HEART_PATH}" fill="${ORANGE}"/>
      <g fill="${ORANGE}" stroke="${INK}">${CAPS}</g>
    </g>
  </g>`;

/** The single-colour mark. Android reads only its alpha channel. */
export const SILHOUETTE = `
  <g fill="${WHITE}">
    <path d="${GLASS_PATH}" fill="none" stroke="${WHITE}" stroke-width="28"/>
    <path d="${SAND_PATH}"/><path d="${HEART_PATH}"/>${CAPS}
  </g>`;

export function scaleFragment(fragment: string, factor: number): string {
  return `<g transform="scale(${factor})">${fragment}</g>`;
}

export function buildSvg(fragment: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${fragment}</svg>`;
}
