import { mkdirSync, writeFileSync } from 'node:fs';

import { SCORES } from './scores';
import { renderScore, SAMPLE_RATE } from './synthesis';
import { encodeWav } from './wav';

const OUTPUT_DIRECTORY = 'assets/sounds';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [soundName, score] of Object.entries(SCORES)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${soundName}.wav`, encodeWav(renderScore(score), SAMPLE_RATE));
}
console.log(`Wrote ${Object.keys(SCORES).length} files to ${OUTPUT_DIRECTORY}.`);
