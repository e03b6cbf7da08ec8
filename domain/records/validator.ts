import type { AnyObjectSchema, Schema } from 'yup';

import { isJsonObject, type JsonObject } from '@/domain/json';

import type { Kind } from './kinds';
import { DEPENDENT_FIELDS, SCHEMAS } from './schemas';

type Validator = (value: unknown) => boolean;

function matchesSchema(schema: Schema, value: JsonObject): boolean {
  try {
    return schema.isValidSync(value, { strict: true });
  } catch {
    // A cross-field rule can throw when the other field is malformed.
    return false;
  }
}

const isPrimitive = (value: unknown) => value === null || typeof value !== 'object';

/**
 * Equivalent to a strict validation against `schema`, but faster for a series of similar values:
 * it skips each primitive field that is the same as in the last valid value.
 */
export function createValidator(
  schema: AnyObjectSchema,
  dependentFields: readonly string[] = [],
): Validator {
  const fieldNames = Object.keys(schema.fields);
  const schemasByFields: Record<string, Schema> = {};
  let lastValid: JsonObject | undefined;

  function isKnownValid(name: string, value: unknown): boolean {
    if (!lastValid || dependentFields.includes(name)) return false;
    return value === lastValid[name] && isPrimitive(value);
  }

  return (value) => {
    if (!isJsonObject(value)) return false;
    const names = fieldNames.filter((name) => !isKnownValid(name, value[name]));
    const isValid = matchesSchema((schemasByFields[names.join()] ??= schema.pick(names)), value);
    if (isValid) lastValid = { ...value };
    return isValid;
  };
}

const validatorsByKind: Partial<Record<Kind, Validator>> = {};

export function isValidRecord(kind: Kind, value: unknown): boolean {
  const isValid = (validatorsByKind[kind] ??= createValidator(
    SCHEMAS[kind],
    DEPENDENT_FIELDS[kind],
  ));
  return isValid(value);
}
