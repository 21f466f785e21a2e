import { Session, throwStorageError } from './Session';
import type { Query } from './sql';

/** Every other table is a cache or bookkeeping of this device, and is in no snapshot or backup. */
const USER_TABLES =
  'folders|documents|pages|page_index_offsets|strokes|stroke_styles|items|recognised_texts|clips|signatures|settings';
/** The cached columns of those tables. */
const CACHED_COLUMNS = 'is_indexed|geometry';
const USER_DATA_WRITE = new RegExp(
  `\\b(INTO|UPDATE( OR \\w+)?|DELETE\\s+FROM)\\s+(${USER_TABLES})\\b(?!\\s+SET (${CACHED_COLUMNS}) =)`,
  'i',
);

export function isUserDataWrite({ text }: Query): boolean {
  return USER_DATA_WRITE.test(text);
}

/** Writes caches and this device's bookkeeping, and throws for a write of user data. */
export class CacheSession extends Session {
  /** Returns the number of changed rows. */
  async runStatement(query: Query): Promise<number> {
    if (isUserDataWrite(query)) {
      throw new Error(`query writes user data outside commitOperation: ${query.text}`);
    }
    return this.connection.runStatement(query.text, query.parameters).catch(throwStorageError);
  }
}
