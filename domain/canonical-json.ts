function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Equal values give equal strings, regardless of key order. */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}

export function isSameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  return typeof a === 'object' && toCanonicalJson(a) === toCanonicalJson(b);
}
