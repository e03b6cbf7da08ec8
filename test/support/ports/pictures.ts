import { readFileSync } from 'node:fs';

/** Copies bytes as they are. Decoding and turning pictures is tested in the browser. */
export function createTestPictures({ files }) {
  const pictures = {
    /** The pictures that the user will pick. Each `uri` is a file path. */
    nextPick: [],
    pick: async () => pictures.nextPick,
    recoverPicked: async () => [],
    deletedPaths: [],
    deletePicked: async (path) => void pictures.deletedPaths.push(path),
    async writeJpeg(sourcePath, to) {
      await files.write(to, readFileSync(sourcePath));
      return { width: 4, height: 3 };
    },
  };
  return pictures;
}
