/** A register's value is JSON text, so equal values are equal strings. */
import type { Register } from './Register';

/** A schema of zod or zod/mini. */
export interface Schema<Value> {
  safeParse(value: unknown): { success: true; data: Value } | { success: false };
}

/** By key. A null value is absent from the library. */
export type LocalValues = Map<string, string | null>;

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort((first, second) => (first[0] < second[0] ? -1 : 1)),
  );
}

export function encodeValue(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}

export function encodeOptional(value: unknown): string | null {
  return value === null || value === undefined ? null : encodeValue(value);
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns null for an absent or invalid value. */
export function decodeValue<Value>(schema: Schema<Value>, text: string | null): Value | null {
  const result = text === null ? null : schema.safeParse(parseJson(text));
  return result?.success ? result.data : null;
}

/** Returns the valid values of `register`, newest first. */
export function listValues<Value>(schema: Schema<Value>, register: Register): Value[] {
  return register
    .listVersions()
    .map(({ value }) => decodeValue(schema, value))
    .filter((value) => value !== null);
}

export function getValue<Value>(schema: Schema<Value>, register: Register): Value | null {
  return listValues(schema, register).at(0) ?? null;
}
