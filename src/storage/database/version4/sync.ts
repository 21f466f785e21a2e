/** docs/developer/sync.md explains these tables. They are in no snapshot or backup. */

/** A permanent deletion also erases the replica's copy of the content, whether or not sync is on. */
function defineErasureTrigger(table: string): string {
  return `
    CREATE TRIGGER ${table}_erase_replica AFTER DELETE ON ${table}
    WHEN (SELECT is_attached FROM sync_scopes WHERE id = old.id) BEGIN
      DELETE FROM sync_registers
      WHERE scope_id = old.id AND key != 'entry/trash' AND key NOT GLOB 'write/*';
      UPDATE sync_scopes SET is_erased = 1 WHERE id = old.id;
      INSERT INTO sync_outbox (scope_id, part) VALUES (old.id, 'purge') ON CONFLICT DO NOTHING;
    END;`;
}

export const SYNC_MIGRATION = `
  -- Has one row while sync is on.
  CREATE TABLE sync_library (id TEXT NOT NULL, cursor TEXT);

  CREATE TABLE sync_outbox (
    scope_id TEXT NOT NULL,
    part TEXT NOT NULL,
    page_id TEXT NOT NULL DEFAULT '',
    item_key TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (scope_id, part, page_id, item_key)
  ) WITHOUT ROWID;

  CREATE TABLE sync_scopes (
    id TEXT NOT NULL PRIMARY KEY,
    clock INTEGER NOT NULL,
    state TEXT NOT NULL,
    missing_files TEXT NOT NULL,
    is_attached INTEGER NOT NULL,
    is_erased INTEGER NOT NULL,
    is_placed INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX sync_scopes_unapplied ON sync_scopes (id) WHERE state != 'applied';
  CREATE INDEX sync_scopes_unplaced ON sync_scopes (id) WHERE NOT is_placed;

  CREATE TABLE sync_registers (
    scope_id TEXT NOT NULL,
    key TEXT NOT NULL,
    is_live INTEGER NOT NULL,
    is_pending INTEGER NOT NULL,
    is_published INTEGER NOT NULL,
    file_refs TEXT,
    baseline TEXT,
    entries TEXT NOT NULL,
    PRIMARY KEY (scope_id, key)
  ) WITHOUT ROWID;
  CREATE INDEX sync_registers_pending ON sync_registers (scope_id, key) WHERE is_pending;
  CREATE INDEX sync_registers_unpublished ON sync_registers (scope_id, is_live DESC, key)
    WHERE NOT is_published;
  CREATE INDEX sync_registers_with_files ON sync_registers (file_refs) WHERE file_refs IS NOT NULL;

  CREATE TABLE sync_remote_files (
    name TEXT NOT NULL PRIMARY KEY,
    -- "s.<scope ID>" for a segment and "b.<blob ID>" for a blob.
    owner TEXT NOT NULL,
    state TEXT NOT NULL,
    is_listed INTEGER NOT NULL,
    -- When the current wait for this file began, by the provider's clock.
    noted_at INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX sync_remote_files_by_owner ON sync_remote_files (owner, state);
  CREATE INDEX sync_remote_files_unmerged ON sync_remote_files (state) WHERE state != 'stored';

  CREATE TABLE sync_blobs (
    file_ref TEXT NOT NULL PRIMARY KEY,
    owner TEXT NOT NULL UNIQUE,
    -- The name of an unfinished upload, which the next attempt resumes.
    upload_name TEXT
  ) WITHOUT ROWID;

  CREATE TABLE sync_trash_times (
    entry_id TEXT NOT NULL,
    deleted_at INTEGER NOT NULL,
    server_time INTEGER NOT NULL,
    PRIMARY KEY (entry_id, deleted_at)
  ) WITHOUT ROWID;

  CREATE TABLE sync_notices (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    kind TEXT NOT NULL,
    copy_id TEXT NOT NULL,
    UNIQUE (document_id, kind, copy_id)
  );

  ${['folders', 'documents', 'signatures'].map(defineErasureTrigger).join('')}

  -- Deleting a folder moves its remaining children to the root, which no change list reports.
  CREATE TRIGGER folders_enqueue_children BEFORE DELETE ON folders
  WHEN (SELECT is_attached FROM sync_scopes WHERE id = old.id) BEGIN
    INSERT INTO sync_outbox (scope_id, part)
    SELECT id, 'entry' FROM folders WHERE parent_id = old.id
    UNION ALL SELECT id, 'entry' FROM documents WHERE parent_id = old.id
    ON CONFLICT DO NOTHING;
  END;`;
