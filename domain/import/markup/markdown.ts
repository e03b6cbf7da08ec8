import MarkdownIt from 'markdown-it';
import underlinePlugin from 'markdown-it-ins';
import highlightPlugin from 'markdown-it-mark';

import { withoutNul } from '@/domain/text';

import { convertHtmlToText } from './html';

/** Day One puts one on each side of emphasis in Chinese and Japanese text. */
const ZERO_WIDTH_SPACE = '\u200b';

// In a diary, an indented line is not code, and `[1]: text` is not a link definition.
const parser = new MarkdownIt({ breaks: true })
  .use(highlightPlugin)
  .use(underlinePlugin)
  .disable(['code', 'reference']);
// The result is read, not rendered, so an address stays as it was written.
parser.normalizeLink = parser.normalizeLinkText = (url) => url;

export function convertMarkdownToText(markdown: string): string {
  return convertHtmlToText(parser.render(withoutNul(markdown)).replaceAll(ZERO_WIDTH_SPACE, ''));
}
