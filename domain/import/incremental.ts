// Parsers are synchronous generators. A long pass yields `YIELD_POINT` at intervals, where the
// caller can report progress and let the screen draw.

const YIELD_INTERVAL = 500;

export const YIELD_POINT = { kind: 'yieldPoint' } as const;

/** A computation to run with `yield*`. */
export type Incremental<Result> = Generator<typeof YIELD_POINT, Result>;

export function* findIncrementally<Value>(
  values: Iterable<Value>,
  predicate: (value: Value, index: number) => unknown,
): Incremental<Value | undefined> {
  let index = 0;
  for (const value of values) {
    if (predicate(value, index)) return value;
    if (++index % YIELD_INTERVAL === 0) yield YIELD_POINT;
  }
  return undefined;
}

export function* forEachIncrementally<Value>(
  values: Iterable<Value>,
  visit: (value: Value, index: number) => void,
): Incremental<void> {
  yield* findIncrementally(values, (value, index) => void visit(value, index));
}
