import { createHash } from 'node:crypto';

/** A deterministic generator: the same `seed` gives the same sequence. */
export function createRandom(seed) {
  let drawCount = 0;
  const nextInteger = (limit) =>
    createHash('md5').update(`${seed}/${drawCount++}`).digest().readUInt32BE() % limit;
  return {
    nextInteger,
    nextBoolean: (probability) => nextInteger(1000) < probability * 1000,
    /** Undefined when `values` is empty. */
    pickOne: (values) => values[nextInteger(values.length || 1)],
  };
}
