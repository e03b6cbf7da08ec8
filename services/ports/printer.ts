import type { FilePath } from './files';

/** In points. */
export interface PageLayout {
  readonly width: number;
  readonly height: number;
  readonly margin: number;
}

/** iOS loads no local URL while printing, so a document inlines its resources as `data:` URIs. */
export interface Printer {
  readJpegDataUri(path: FilePath): Promise<string>;
  /** The app's typeface. */
  readFontDataUris(): Promise<{ readonly regular: string; readonly bold: string }>;
  writePdf(html: string, page: PageLayout, to: FilePath): Promise<void>;
}
