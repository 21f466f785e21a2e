function defineRestoreColumns(table: string): string {
  return `
    -- The ID of the entry that this row is a restored version of, where that ID was in use.
    ALTER TABLE ${table} ADD COLUMN original_id TEXT;
    -- When a backup or a snapshot supplied this trashed row. Its retention period starts then.
    ALTER TABLE ${table} ADD COLUMN imported_at INTEGER;`;
}

export const ENTRY_MIGRATION = `
  ${defineRestoreColumns('folders')}
  ${defineRestoreColumns('documents')}
  -- How many of the document's revisions were a repair or a migration, not an edit.
  ALTER TABLE documents ADD COLUMN repair_count INTEGER NOT NULL DEFAULT 0;
  -- A PageOrigin, for a trashed notebook of one page that holds a deleted page.
  ALTER TABLE documents ADD COLUMN page_origin TEXT;
  CREATE INDEX documents_by_page_origin ON documents (page_origin ->> 'notebookId')
    WHERE page_origin IS NOT NULL;`;
