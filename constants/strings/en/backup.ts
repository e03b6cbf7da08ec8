export const backup = {
  cleanupFailed: "A temporary file couldn't be removed. It will be the next time the app starts.",
  progress: {
    percent: '{{percent}}%',
    keepOpen: 'Keep the app open until this finishes.',
  },
  zip: {
    notZip: "It isn't a zip file.",
    truncated: 'The end of the file is missing. Download or copy it again.',
    corrupt: 'The file is damaged. Try another copy of it.',
    encrypted: 'The file has a password. Zip it again without one.',
    unsupportedMethod: 'The file uses an unusual compression. Zip it again with standard settings.',
    tooManyEntries: 'It holds more than {{limit, number}} files.',
    entryTooLarge: 'A file inside it is larger than {{limit, number}} MB.',
  },
};
