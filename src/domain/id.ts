import { v4, v5 } from 'uuid';

/** Returns a random UUID as 32 lower-case hexadecimal digits, which SQLite's `unhex` accepts. */
export function createId(): string {
  return v4().replaceAll('-', '');
}

/** Returns an ID that depends only on the JSON of `parts`, and does not reveal them. */
export function deriveId(...parts: readonly unknown[]): string {
  return v5(JSON.stringify(parts), v5.URL).replaceAll('-', '');
}
