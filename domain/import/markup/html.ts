import { compile } from 'html-to-text';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
/** The converter recurses once per level. */
const MAX_ELEMENT_DEPTH = 100;
/** Plain text also uses angle brackets, as in `Ann <ann@example.org>`, but has no such tags. */
const HTML_TAG =
  /<br\s?\/?>|<\/(a|b|i|u|p|em|strong|span|font|div|li|td|h\d|body|html|html-blob)>/i;
/** The start of `<ann@example.org>` or `<https://example.org>`, which would be dropped as a tag. */
const ADDRESS_BRACKET = /<(?=(https?|mailto|tel):|[\w.+-]+@)/gi;

const renderAsText = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'a[href^="dayone"]', format: 'inline' },
    { selector: 'img', options: { linkBrackets: ['(', ')'] } },
    { selector: 'img[src^="data:"]', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'hr', options: { length: 3 } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
    { selector: 'th', format: 'inlineSurround', options: { suffix: ' ' } },
    ...HEADINGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** Keeps line breaks, list markers and the address of each web link. */
export function convertHtmlToText(html: string): string {
  return renderAsText(html)
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Google Calendar writes HTML, mixed with plain line breaks, into a property meant for text. */
export function convertDescriptionToText(description: string): string {
  if (!HTML_TAG.test(description)) return description;
  return convertHtmlToText(description.replace(ADDRESS_BRACKET, '&lt;').replaceAll('\n', '<br>'));
}
