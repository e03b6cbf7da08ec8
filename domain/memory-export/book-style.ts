import { accentOf } from '@/constants/theme';
import { ACCENTS, PALETTES } from '@/constants/tokens';

/** A5, in points. */
export const BOOK_PAGE = { width: 420, height: 595, margin: 36 };

const LINKED_DAY_COLOR = ACCENTS.find(({ name }) => name === 'rose')!.light;

export interface BookTheme {
  /** The `accent` setting. */
  readonly accent: string;
  readonly fontUris: { readonly regular: string; readonly bold: string };
}

/** Widths are relative and the cover is shorter than the page, because iOS scales lengths. */
export function buildBookStyle({ accent, fontUris }: BookTheme): string {
  const { ink, muted, rule } = PALETTES.light;
  const accentColor = accentOf(accent).light;
  return `
@font-face { font-family: Figtree; font-display: swap; src: url(${fontUris.regular}) }
@font-face { font-family: Figtree; font-display: swap; font-weight: 700; src: url(${fontUris.bold}) }
@page { @bottom-center { content: counter(page); font: 8pt Figtree, sans-serif; color: ${muted} } }
@page :first { @bottom-center { content: none } }
* { margin: 0; box-sizing: border-box }
body { font: 10.5pt/1.5 Figtree, system-ui, sans-serif; color: ${ink}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
img { display: block; min-width: 0; border-radius: 4pt; object-fit: cover }

.cover img, .cover .ruled { width: 100%; aspect-ratio: 1.04; margin-bottom: 18pt }
.ruled { display: grid; padding: 0 18pt 28pt; border-radius: 4pt; border-left: 6pt solid ${accentColor};
  background: ${accentColor}14 }
.ruled div { border-bottom: 0.75pt solid ${accentColor}33 }
.cover .caption { font-size: 9pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase }
.cover p { color: ${muted} }
h1, h2 { color: ${accentColor}; border-bottom: 1.5pt solid; line-height: 1.15 }
h1 { font-size: 64pt; margin-bottom: 12pt }
h2 { font-size: 22pt; padding-bottom: 5pt }

section { break-before: page }
article { margin-top: 16pt }
h2 + article { margin-top: 10pt }
h3 { font-size: inherit }
h2, h3 { break-after: avoid }
h3 span { font-weight: 400; color: ${LINKED_DAY_COLOR} }
article p { margin-top: 2pt; white-space: pre-wrap }
article > p { margin-top: 6pt }
.unbroken, .photos, .row { break-inside: avoid }
.photos { display: flex; gap: 4pt; padding-top: 4pt }
.photos img { width: 0 }

.table + .table { break-before: auto; break-inside: avoid; margin-top: 32pt }
.row { display: flex; gap: 12pt; padding: 5pt 0; border-bottom: 0.75pt solid ${rule} }
.row b { flex: 1 }
.row span { max-width: 60%; color: ${muted}; text-align: right }
`;
}
