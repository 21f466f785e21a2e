/** docs/developer/storage.md explains the tables. */
import { ENTRY_MIGRATION } from './version3/entries';
import { PAGE_MIGRATION } from './version3/pages';
import { PAGE_TEXT_MIGRATION } from './version3/pageTexts';
import { VERIFICATION_MIGRATION } from './version3/verifications';
import { CLIP_MIGRATION } from './version4/clips';
import { COMMENT_MIGRATION } from './version4/comments';
import { EXCERPT_MIGRATION } from './version4/excerpts';
import { HANDWRITING_MIGRATION } from './version4/handwriting';
import { LIBRARY_FLAG_MIGRATION } from './version4/libraryFlags';
import { RECOGNITION_MIGRATION } from './version4/recognition';
import { SYNC_MIGRATION } from './version4/sync';

const ENTRY_COLUMNS = `
  id TEXT NOT NULL PRIMARY KEY,
  parent_id TEXT REFERENCES folders ON DELETE SET NULL,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  folded_name TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  deleted_at INTEGER,
  -- The trash entry that this row was deleted with: the row itself or one of its ancestors.
  trash_root_id TEXT CHECK ((trash_root_id IS NULL) = (deleted_at IS NULL))`;

function defineEntryIndexes(table: string): string {
  return `
    CREATE INDEX ${table}_by_name_key ON ${table} (parent_id, name_key);
    CREATE INDEX ${table}_by_sort_key ON ${table} (parent_id, sort_key) WHERE deleted_at IS NULL;
    CREATE INDEX ${table}_in_trash ON ${table} (trash_root_id) WHERE trash_root_id IS NOT NULL;`;
}

/** Keeps `files.state` in step with the `file_id` column of `table`. */
function defineFileTriggers(table: string, unreferencedState: string): string {
  const retainFile = `UPDATE files SET state = 'stored' WHERE id = new.file_id;`;
  const releaseFile = `
    UPDATE files SET state = '${unreferencedState}' WHERE id = old.file_id
      AND NOT EXISTS (SELECT 1 FROM file_references WHERE file_id = old.file_id);`;
  return `
    CREATE INDEX ${table}_by_file ON ${table} (file_id) WHERE file_id IS NOT NULL;
    CREATE TRIGGER ${table}_retain_file AFTER INSERT ON ${table} BEGIN ${retainFile} END;
    CREATE TRIGGER ${table}_release_file AFTER DELETE ON ${table} BEGIN ${releaseFile} END;
    CREATE TRIGGER ${table}_replace_file AFTER UPDATE OF file_id ON ${table}
      BEGIN ${retainFile} ${releaseFile} END;`;
}

const VERSION_1 = `
  CREATE TABLE files (
    id TEXT NOT NULL PRIMARY KEY,
    path TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'temporary'
      CHECK (state IN ('temporary', 'stored', 'detached', 'released')),
    size_bytes INTEGER NOT NULL DEFAULT 0,
    -- Computed when a PDF of the same size is imported.
    sha256 TEXT
  );
  CREATE INDEX files_by_state ON files (state, size_bytes, sha256);

  CREATE TABLE folders (${ENTRY_COLUMNS}, file_count INTEGER NOT NULL DEFAULT 0);
  ${defineEntryIndexes('folders')}

  CREATE TABLE documents (
    ${ENTRY_COLUMNS},
    kind TEXT NOT NULL CHECK (kind IN ('pdf', 'notebook')),
    file_id TEXT REFERENCES files CHECK ((file_id IS NULL) = (kind = 'notebook')),
    size_bytes INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    last_opened_at INTEGER,
    page_count INTEGER NOT NULL,
    is_encrypted INTEGER NOT NULL,
    is_indexed INTEGER NOT NULL DEFAULT 0,
    -- Counts changes to the pages and their content, so a snapshot can skip unchanged documents.
    revision INTEGER NOT NULL DEFAULT 0,
    reading_position TEXT
  );
  ${defineEntryIndexes('documents')}
  CREATE INDEX documents_by_date ON documents (parent_id, modified_at) WHERE deleted_at IS NULL;
  CREATE INDEX documents_by_size ON documents (parent_id, size_bytes) WHERE deleted_at IS NULL;
  CREATE INDEX documents_by_last_opened ON documents (last_opened_at)
    WHERE deleted_at IS NULL AND last_opened_at IS NOT NULL;
  CREATE INDEX documents_to_index ON documents (created_at)
    WHERE kind = 'pdf' AND is_indexed = 0 AND is_encrypted = 0 AND deleted_at IS NULL;

  CREATE TRIGGER documents_count_insert AFTER INSERT ON documents WHEN new.deleted_at IS NULL BEGIN
    UPDATE folders SET file_count = file_count + 1 WHERE id = new.parent_id;
  END;
  -- Only trashed documents are ever deleted, so a deletion changes no count.
  CREATE TRIGGER documents_count_update AFTER UPDATE OF parent_id, deleted_at ON documents BEGIN
    UPDATE folders SET file_count = file_count - 1 WHERE id = old.parent_id AND old.deleted_at IS NULL;
    UPDATE folders SET file_count = file_count + 1 WHERE id = new.parent_id AND new.deleted_at IS NULL;
  END;

  CREATE TABLE pages (
    page_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    geometry TEXT,
    paper_style TEXT,
    bookmark_label TEXT
  );
  CREATE INDEX pages_by_document ON pages (document_id, page_index);
  CREATE INDEX pages_with_bookmark ON pages (document_id, page_index)
    WHERE bookmark_label IS NOT NULL;

  -- The fields that strokes of one page share, as JSON: tool, colour, width, clip and annotation.
  CREATE TABLE stroke_styles (
    page_key INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    style_index INTEGER NOT NULL,
    style TEXT NOT NULL,
    base_time INTEGER NOT NULL,
    PRIMARY KEY (page_key, style_index),
    UNIQUE (page_key, style)
  ) WITHOUT ROWID;

  -- stroke_key is (page_key << 28) + a sequence number, so a page is one range of the table.
  CREATE TABLE strokes (
    stroke_key INTEGER PRIMARY KEY,
    id BLOB NOT NULL,
    style_index INTEGER NOT NULL,
    z_index INTEGER NOT NULL,
    time_offset_ms INTEGER NOT NULL,
    audio_offset_ms INTEGER,
    points BLOB NOT NULL
  );
  CREATE TRIGGER pages_delete_strokes AFTER DELETE ON pages BEGIN
    DELETE FROM strokes
    WHERE stroke_key >= old.page_key << 28 AND stroke_key < (old.page_key + 1) << 28;
  END;

  CREATE TABLE items (
    page_key INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    file_id TEXT REFERENCES files,
    linked_notebook_id TEXT REFERENCES documents ON DELETE CASCADE,
    folded_text TEXT,
    folded_quote TEXT,
    data TEXT NOT NULL,
    PRIMARY KEY (page_key, id)
  );
  CREATE INDEX items_by_notebook ON items (linked_notebook_id) WHERE linked_notebook_id IS NOT NULL;

  CREATE TABLE clips (
    document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    id TEXT NOT NULL,
    file_id TEXT NOT NULL REFERENCES files,
    duration_ms INTEGER,
    started_at INTEGER NOT NULL,
    PRIMARY KEY (document_id, id)
  );
  CREATE INDEX clips_unfinished ON clips (started_at) WHERE duration_ms IS NULL;

  CREATE VIEW file_references AS
    SELECT file_id FROM documents WHERE file_id IS NOT NULL
    UNION ALL SELECT file_id FROM clips
    UNION ALL SELECT file_id FROM items WHERE file_id IS NOT NULL;
  ${defineFileTriggers('documents', 'released')}
  ${defineFileTriggers('clips', 'released')}
  ${defineFileTriggers('items', 'detached')}

  -- Two tables, so that a search reads only the folded text.
  CREATE TABLE page_texts (
    page_key INTEGER PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    text TEXT NOT NULL
  );
  CREATE TABLE folded_page_texts (
    page_key INTEGER PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    text TEXT NOT NULL
  );

  CREATE TABLE thumbnails (
    sequence INTEGER PRIMARY KEY,
    page_key INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    size_px INTEGER NOT NULL,
    version TEXT NOT NULL,
    image TEXT NOT NULL,
    UNIQUE (page_key, size_px)
  );

  CREATE TABLE signatures (id TEXT NOT NULL PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE settings (id TEXT NOT NULL PRIMARY KEY, data TEXT NOT NULL);`;

/** Changes no table: new strokes have an encoding that an app of version 1 would misread. */
const VERSION_2 = '';

const VERSION_3 = ENTRY_MIGRATION + PAGE_MIGRATION + PAGE_TEXT_MIGRATION + VERIFICATION_MIGRATION;

const VERSION_4_PARTS: readonly string[] = [
  CLIP_MIGRATION,
  EXCERPT_MIGRATION,
  LIBRARY_FLAG_MIGRATION,
  RECOGNITION_MIGRATION,
  COMMENT_MIGRATION,
  HANDWRITING_MIGRATION,
  SYNC_MIGRATION,
];

/** `MIGRATIONS[n]` upgrades a database whose `user_version` is n. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  VERSION_1,
  VERSION_2,
  VERSION_3,
  VERSION_4_PARTS.join(''),
];
