// Validates what the app reads back from the key-value store, `meta` and `drafts`. Plain
// predicates, because launch reads the settings and must not evaluate yup.
import { isIsoDate } from '@/domain/calendar/iso-date';
import { isJsonObject } from '@/domain/json';

const MAX_TIME_MS = Date.UTC(9999, 0);

export type Validator<Value> = (value: unknown) => value is Value;

export type Validated<Shape> = {
  [Name in keyof Shape]: Shape[Name] extends Validator<infer Value> ? Value : never;
};

/** Returns undefined when `json` is null, is malformed or fails `isValid`. */
export function parseStoredValue<Value>(
  json: string | null,
  isValid: Validator<Value>,
): Value | undefined {
  if (json === null) return undefined;
  try {
    const value: unknown = JSON.parse(json);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** A time in milliseconds since 1970, or undefined when `json` is not one. */
export function parseStoredTime(json: string | null): number | undefined {
  const time = parseStoredValue(json, finiteNumber());
  return time !== undefined && time >= 0 && time <= MAX_TIME_MS ? time : undefined;
}

export function text(rule: (text: string) => boolean = () => true): Validator<string> {
  return (value): value is string => typeof value === 'string' && rule(value);
}

export const isTimeOfDay = (value: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
export const isHexColor = (value: string) => /^#[\da-f]{6}$/i.test(value);

export const date = () => text(isIsoDate);
export const timeOfDay = () => text(isTimeOfDay);
export const hexColor = () => text(isHexColor);

export function flag(): Validator<boolean> {
  return (value) => typeof value === 'boolean';
}

export function finiteNumber(): Validator<number> {
  return (value): value is number => Number.isFinite(value);
}

export function choice<const Value>(values: readonly Value[]): Validator<Value> {
  return (value): value is Value => values.includes(value as Value);
}

export function nullable<Value>(isValid: Validator<Value>): Validator<Value | null> {
  return (value): value is Value | null => value === null || isValid(value);
}

export function optional<Value>(isValid: Validator<Value>): Validator<Value | undefined> {
  return (value): value is Value | undefined => value === undefined || isValid(value);
}

export function arrayOf<Value>(isValid: Validator<Value>): Validator<Value[]> {
  return (value): value is Value[] => Array.isArray(value) && value.every(isValid);
}

export function objectOf<Shape extends Record<string, Validator<unknown>>>(
  shape: Shape,
): Validator<Validated<Shape>> {
  return (value): value is Validated<Shape> =>
    isJsonObject(value) && Object.entries(shape).every(([name, isValid]) => isValid(value[name]));
}
