/** A recording has one `clips` row for each of its documents. All have its ID and its file. */
export const CLIP_MIGRATION = `
  ALTER TABLE clips ADD COLUMN name TEXT;
  ALTER TABLE clips ADD COLUMN flags TEXT NOT NULL DEFAULT '[]';
  -- Only the pages of this row's document.
  ALTER TABLE clips ADD COLUMN page_visits TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE clips ADD COLUMN resume_point TEXT;
  CREATE INDEX clips_by_id ON clips (id);`;
