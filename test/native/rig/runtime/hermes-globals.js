// Evaluated in a bare V8 context, to give it the built-ins of Hermes in place of its own.
globalThis.installHermesGlobals = (getTime) => {
  const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  const SUPPORTED_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  const MISSING_BUILT_INS = [
    [globalThis, ['console', 'Atomics', 'Iterator', 'SharedArrayBuffer', 'WebAssembly']],
    [Array, ['fromAsync']],
    [Array.prototype, ['toSorted']],
    [Object.getPrototypeOf(Uint8Array.prototype), ['toSorted']],
    [Object, ['groupBy']],
    [Map, ['groupBy']],
    [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
    [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !SUPPORTED_INTL.includes(name))],
    [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  ];
  for (const [owner, names] of MISSING_BUILT_INS) {
    for (const name of names) delete owner[name];
  }

  const parseDate = Date.parse;
  // Hermes carries an hour or minute that is out of range, where V8 returns NaN.
  Date.parse = (text) => {
    const match = /^(\d{4}-\d\d-\d\d)T(\d\d):(\d\d)(.*)$/.exec(text);
    if (!match) return parseDate(text);
    const [, date, hours, minutes, rest] = match;
    return parseDate(`${date}T00:00${rest}`) + (Number(hours) * 60 + Number(minutes)) * 60_000;
  };
  Date.now = getTime;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getTime()], newTarget),
  });

  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker() {},
    getRuntimeProperties: () => ({}),
  };
};
