const { readFileSync, writeFileSync } = require('node:fs');

/** Applies `[pattern, replacement]` pairs. Throws if a library update has removed a pattern. */
module.exports = function patchFile(path, replacements) {
  let source = readFileSync(path, 'utf8');
  for (const [pattern, replacement] of replacements) {
    const patched = source.replace(pattern, replacement);
    if (patched === source) throw new Error(`${path} does not match ${pattern}.`);
    source = patched;
  }
  writeFileSync(path, source);
};
