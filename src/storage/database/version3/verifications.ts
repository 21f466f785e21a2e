export const VERIFICATION_MIGRATION = `
  -- A written PDF whose pages are not all compared with their sources yet.
  CREATE TABLE pending_verifications (
    file_id TEXT NOT NULL PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    source_file_ids TEXT NOT NULL,
    plan TEXT NOT NULL,
    -- The page IDs of the first source, in their order before the plan.
    source_page_ids TEXT NOT NULL
  );
  CREATE VIEW retained_files AS
    SELECT value AS file_id FROM pending_verifications, json_each(source_file_ids);

  -- Kept until the user has been told.
  CREATE TABLE verification_failures (file_id TEXT NOT NULL PRIMARY KEY, data TEXT NOT NULL);`;
