/** expo-print (`ExpoPrintToFile.swift`, `PrintModule.kt`). A PDF file is the JSON of its options. */
export function createPrinterDouble({ disk }) {
  let fileCount = 0;

  function printToFile(options) {
    const uri = `${disk.cacheDirectory}Print/${++fileCount}.pdf`;
    return { uri: disk.write(uri, JSON.stringify(options)), numberOfPages: 1 };
  }

  return {
    install(runtime) {
      runtime.defineExpoModule('ExpoPrint', {
        constants: { Orientation: { portrait: 'portrait', landscape: 'landscape' } },
        asyncFunctions: { printToFileAsync: printToFile },
      });
    },
  };
}
