import type { ByteSink } from '@/services/ports/files';
import type { Task } from '@/services/task';

import { encodeEntryData } from './codec';
import { encodeCentralHeader, encodeDirectory, encodeLocalHeader } from './headers';
import { METHODS, type Compression } from './layouts';

export interface ZipWriter {
  addEntry(name: string, content: Uint8Array, compression: Compression, task: Task): Promise<void>;
  /** Completes the archive. The caller closes the sink. */
  writeDirectory(): Promise<void>;
}

/** Streams entries to `sink`, keeping only their headers in memory. Uses ZIP64 where needed. */
export function createZipWriter(sink: ByteSink): ZipWriter {
  const centralHeaders: Uint8Array[] = [];
  let offset = 0;

  return {
    async addEntry(name, content, compression, task) {
      const { data, crc32 } = await encodeEntryData(content, compression, task);
      const entry = {
        name,
        crc32,
        size: content.length,
        compressedSize: data.length,
        // jszip never compresses an empty file.
        method: content.length === 0 ? METHODS.STORE : METHODS[compression],
        headerOffset: offset,
      };
      const header = encodeLocalHeader(entry);
      await sink.write(header);
      await sink.write(data);
      centralHeaders.push(encodeCentralHeader(entry));
      offset += header.length + data.length;
      await task.reportProgress(1);
    },
    writeDirectory: () => sink.write(encodeDirectory(centralHeaders, offset)),
  };
}
