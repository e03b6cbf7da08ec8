export type JsonObject = Record<string, unknown>;

/** Deeper than any field of ours, and far below what overflows the stack of a recursive walk. */
const MAX_DEPTH = 16;
/** The size of a `\uXXXX` escape. */
const MAX_BYTES_PER_CODE_UNIT = 6;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNestedTooDeeply(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (depth === MAX_DEPTH) return true;
  return Object.values(value).some((child) => isNestedTooDeeply(child, depth + 1));
}

/** Whether a string or key within `value` takes more than `maxSize` bytes as UTF-8 JSON. */
export function containsOversizedString(value: unknown, maxSize: number): boolean {
  if (typeof value === 'string') {
    if (value.length * MAX_BYTES_PER_CODE_UNIT < maxSize) return false;
    return new TextEncoder().encode(JSON.stringify(value)).length > maxSize;
  }
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(
    ([key, child]) =>
      containsOversizedString(key, maxSize) || containsOversizedString(child, maxSize),
  );
}
