// These packages ship no type declarations.

declare module 'markdown-it-ins' {
  export default function underlinePlugin(parser: import('markdown-it').MarkdownIt): void;
}

declare module 'markdown-it-mark' {
  export default function highlightPlugin(parser: import('markdown-it').MarkdownIt): void;
}
