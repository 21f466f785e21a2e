import { getRawDatabase } from '../libraryState';
import type { TestStorage } from '../testStorage';

/** Keyed by "<token> <document ID>". The value is true outside the trash. */
type WorkState = Map<string, boolean>;

/** A token is a stroke's `createdAt`, or one word of a note. Moves and copies keep it. */
export function readWork(device: TestStorage): WorkState {
  const rows = getRawDatabase(device)
    .prepare(
      `SELECT text, documents.id, deleted_at IS NULL AS is_live FROM (
         SELECT page_key, 'w' || (base_time + time_offset_ms) || 'w' AS text FROM strokes
         JOIN stroke_styles ON page_key = stroke_key >> 28 AND stroke_styles.style_index = strokes.style_index
         UNION ALL SELECT page_key, data ->> 'noteText' FROM items)
       JOIN pages USING (page_key) JOIN documents ON documents.id = document_id`,
    )
    .all();
  return new Map(
    rows.flatMap(({ text, id, is_live: isLive }) =>
      (String(text).match(/w\d+w/g) ?? []).map(
        (token) => [`${token} ${String(id)}`, isLive === 1] as const,
      ),
    ),
  );
}

/** Follows what users add and remove, without any knowledge of how sync works. */
export class WorkLedger {
  private readonly addedKeys = new Set<string>();
  private readonly removedKeys = new Set<string>();
  private readonly trashedKeys = new Set<string>();
  /** The documents that a user has put work in first. Any other is a conflict copy. */
  private readonly userDocumentIds = new Set<string>();

  /** A user can only remove what the device shows, so whatever `after` lacks had been seen. */
  recordOperation(before: WorkState, after: WorkState, newDocumentIds: readonly string[]) {
    for (const id of newDocumentIds) this.userDocumentIds.add(id);
    for (const [key, isLive] of after) {
      if (!before.has(key)) this.addedKeys.add(key);
      if (!isLive && before.get(key) !== false)
        this.trashedKeys.add(this.getLedgerKey(key)).add(key);
    }
    for (const key of before.keys()) {
      if (!after.has(key)) this.removedKeys.add(this.getLedgerKey(key)).add(key);
    }
  }

  /** Returns the work that is neither in its document nor in a conflict copy, or is wrongly in the trash. */
  listLosses(state: WorkState) {
    const copyStates = new Map<string, boolean>();
    for (const [key, isLive] of state) {
      copyStates.set(this.getLedgerKey(key), isLive || !!copyStates.get(this.getLedgerKey(key)));
    }
    return [...this.addedKeys].filter((key) => {
      const keys = [key, key.split(' ')[0]];
      if (keys.some((other) => this.removedKeys.has(other))) return false;
      const states = [state.get(key), copyStates.get(keys[1])];
      const mayBeTrashed = keys.some((other) => this.trashedKeys.has(other));
      return !states.includes(true) && !(mayBeTrashed && states.includes(false));
    });
  }

  /** All conflict copies count as one document, whose key is the token alone. */
  private getLedgerKey(key: string) {
    const [token, documentId] = key.split(' ');
    return this.userDocumentIds.has(documentId) ? key : token;
  }
}
