/** The text of format 2 depended on page rotation and stored a failed page as empty. */
export const TEXT_MIGRATION = `
  DROP TABLE page_texts;
  DELETE FROM folded_page_texts;
  UPDATE documents SET is_indexed = 0 WHERE page_count > 0;

  -- The text comes last, so that reading another column does not load it.
  CREATE TABLE page_texts (
    page_key INTEGER PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    version INTEGER NOT NULL DEFAULT 0,
    -- NULL for a page whose extraction failed.
    source TEXT,
    annotation_count INTEGER NOT NULL DEFAULT 0,
    hyphenations TEXT NOT NULL DEFAULT '',
    -- A JSON array of [text, folded text].
    comments TEXT NOT NULL DEFAULT '[]',
    blocks TEXT NOT NULL DEFAULT '[]',
    text TEXT NOT NULL
  );
  CREATE INDEX page_texts_failed ON page_texts (page_key) WHERE source IS NULL;
  CREATE INDEX page_texts_annotated ON page_texts (page_key) WHERE annotation_count > 0;
  CREATE INDEX items_with_form_value ON items (page_key) WHERE kind = 'formValue';`;
