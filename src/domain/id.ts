import { v4 } from 'uuid';

/** Returns a random UUID as 32 lower-case hexadecimal digits, which SQLite's `unhex` accepts. */
export function createId(): string {
  return v4().replaceAll('-', '');
}
