/** Wraps each of `functions` to return a promise, as a native module's async functions do. */
export function toAsyncFunctions(functions) {
  return Object.fromEntries(
    Object.entries(functions).map(([name, call]) => [name, async (...args) => call(...args)]),
  );
}
