import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Asset } from 'expo-asset';

import type { Printer } from '@/services/ports/printer';
import { CancellationError } from '@/services/task';

import type { Basics } from './basics';

const FRAME_ID = 'print-frame';

async function fetchDataUri(url: string, type: string): Promise<string> {
  const blob = new Blob([await (await fetch(url)).blob()], { type });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A web page cannot write a PDF, so this opens the browser's print dialog and ends the export. */
export function createDevPrinter({ files }: Basics): Printer {
  return {
    readJpegDataUri: async (path) => fetchDataUri(await files.uri(path), 'image/jpeg'),
    readFontDataUris: async () => ({
      regular: await fetchDataUri(Asset.fromModule(Figtree_400Regular).uri, 'font/ttf'),
      bold: await fetchDataUri(Asset.fromModule(Figtree_700Bold).uri, 'font/ttf'),
    }),
    async writePdf(html, { width, height, margin }) {
      document.getElementById(FRAME_ID)?.remove();
      const frame = document.createElement('iframe');
      frame.id = FRAME_ID;
      frame.style.cssText = 'position: fixed; visibility: hidden';
      frame.srcdoc = `${html}<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt }</style>`;
      frame.onload = () => frame.contentWindow?.print();
      document.body.append(frame);
      throw new CancellationError();
    },
  };
}
