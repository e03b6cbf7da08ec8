export type JsonObject = Record<string, unknown>;

/** Deeper than any field of ours, and far below what overflows the stack of a recursive walk. */
const MAX_DEPTH = 16;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNestedTooDeeply(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (depth === MAX_DEPTH) return true;
  return Object.values(value).some((child) => isNestedTooDeeply(child, depth + 1));
}
