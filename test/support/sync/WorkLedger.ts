import type { DatabaseSync, StatementSync } from 'node:sqlite';
import { listMarks } from '../../../src/domain/comments/embeddedMark';
import { listThreads } from '../../../src/domain/comments/threads';
import type { PageAnnotation } from '../../../src/domain/pdfContent';
import { SAMPLE_RECT } from '../../fixtures/sampleLibrary';
import { getRawDatabase } from '../libraryState';
import type { TestStorage } from '../testStorage';

/** Keyed by "<token> <document ID>". The value is true outside the trash. */
type WorkState = Map<string, boolean>;

/** The one comment of each PDF page. */
const FILE_COMMENT = { rank: 0, type: 'sticky', noteText: null, rects: [SAMPLE_RECT], replies: [] };

const statementsByDatabase = new WeakMap<DatabaseSync, StatementSync>();

/** A token is a stroke's `createdAt`, or one word that a thread shows. Moves and copies keep it. */
export function readWork(device: TestStorage): WorkState {
  const database = getRawDatabase(device);
  const statement =
    statementsByDatabase.get(database) ??
    database.prepare(
      `SELECT documents.id, deleted_at IS NULL AS is_live, paper_style,
         (SELECT json_group_array(json(data)) FROM items WHERE page_key = pages.page_key) AS items,
         (SELECT group_concat('w' || (base_time + time_offset_ms) || 'w') FROM stroke_styles
           JOIN strokes USING (style_index)
           WHERE page_key = pages.page_key AND stroke_key >> 28 = page_key) AS stroke_tokens
       FROM pages JOIN documents ON documents.id = document_id`,
    );
  statementsByDatabase.set(database, statement);
  const state: WorkState = new Map();
  for (const page of statement.all()) {
    const items = JSON.parse(String(page.items));
    const annotations = page.paper_style ? [] : [FILE_COMMENT as unknown as PageAnnotation];
    const texts = listThreads(items, listMarks('', annotations, items))
      .flatMap((thread) => [thread, ...thread.replies])
      .map(({ noteText }) => noteText);
    for (const token of [page.stroke_tokens, ...texts].join().match(/w\d+w/g) ?? [])
      state.set(`${token} ${String(page.id)}`, page.is_live === 1);
  }
  return state;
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
