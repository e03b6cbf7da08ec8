const INLINE_SYNTAX = /[\\`*_[\]<>&#|~$]/g;
const BLOCK_MARKER = /^[-+=:]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])/;
const LEADING_WHITESPACE = /^[ \t]+/;
const LINE_BREAK = /\r\n?|\n/;
const HARD_BREAK = '  \n';

export interface MarkdownMemory {
  readonly heading: string;
  /** Its timeline and its Day, or empty. */
  readonly caption: string;
  readonly text: string;
  readonly photoPaths: readonly string[];
}

function escapeLine(line: string): string {
  return (
    line
      .trimEnd()
      .replace(INLINE_SYNTAX, '\\$&')
      .replace(BLOCK_MARKER, '\\$&')
      .replace(ORDERED_LIST_MARKER, '$1\\$2')
      // Ordinary indentation would be dropped, or start a code block.
      .replace(LEADING_WHITESPACE, (indent) => '\u00a0'.repeat(indent.length))
  );
}

/** Returns Markdown that renders as `text`, with its line breaks and no formatting. */
export function escapeMarkdown(text: string): string {
  return text.split(LINE_BREAK).map(escapeLine).join(HARD_BREAK);
}

function renderMemory({ heading, caption, text, photoPaths }: MarkdownMemory): string[] {
  return [
    `## ${escapeLine(heading)}`,
    caption && `> ${escapeMarkdown(caption)}`,
    escapeMarkdown(text),
    ...photoPaths.map((path) => `![](${path})`),
  ].filter(Boolean);
}

export function renderMarkdownYear(year: string, memories: readonly MarkdownMemory[]): string {
  return `${[`# ${year}`, ...memories.flatMap(renderMemory)].join('\n\n')}\n`;
}
