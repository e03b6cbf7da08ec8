import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '@/services/ports/printer';

import { moveFile } from './files';
import { getFileUri } from './folders';

async function readDataUri(fileUri: string, mimeType: string): Promise<string> {
  return `data:${mimeType};base64,${await new File(fileUri).base64()}`;
}

async function readFontDataUri(moduleId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  return readDataUri(localUri!, 'font/ttf');
}

function getPlatformOptions(html: string, margin: number): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  // Android takes its margins only from CSS, and would apply the system's font scale.
  return { html: `${html}<style>@page { margin: ${margin}pt }</style>`, textZoom: 100 };
}

export function createPrinter(): Printer {
  return {
    readJpegDataUri: (path) => readDataUri(getFileUri(path), 'image/jpeg'),
    readFontDataUris: async () => ({
      regular: await readFontDataUri(Figtree_400Regular),
      bold: await readFontDataUri(Figtree_700Bold),
    }),
    async writePdf(html, { width, height, margin }, to) {
      const { uri } = await printToFileAsync({
        width,
        height,
        ...getPlatformOptions(html, margin),
      });
      await moveFile(uri, to);
    },
  };
}
