/** Writes the HTML in place of a PDF. Printing it is tested in the browser. */
export function createTestPrinter({ files }) {
  return {
    readJpegDataUri: async (path) =>
      `data:image/jpeg;base64,${Buffer.from(await files.read(path)).toString('base64')}`,
    readFontDataUris: async () => ({
      regular: 'data:font/ttf;base64,',
      bold: 'data:font/ttf;base64,',
    }),
    writePdf: (html, _page, to) => files.write(to, Buffer.from(html)),
  };
}
