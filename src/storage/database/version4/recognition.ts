export const RECOGNITION_MIGRATION = `
  -- A JSON array of RecognisedLine. It is empty for a recognised page without text.
  CREATE TABLE recognised_texts (
    page_key INTEGER PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    lines TEXT NOT NULL
  );
  -- The documents whose recognition this device resumes after a restart.
  CREATE TABLE recognition_queue (
    document_id TEXT NOT NULL UNIQUE REFERENCES documents ON DELETE CASCADE
  );

  -- Pages with so little text that they may be scans are extracted again, which sets is_scan.
  ALTER TABLE page_texts ADD COLUMN is_scan INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX page_texts_scanned ON page_texts (page_key) WHERE is_scan;
  UPDATE page_texts SET version = 0 WHERE octet_length(text) <= 200;
  UPDATE documents SET is_indexed = 0 WHERE id IN (
    SELECT document_id FROM page_texts CROSS JOIN pages USING (page_key) WHERE version = 0);`;
