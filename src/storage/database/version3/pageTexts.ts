/** The text of format 2 depended on page rotation and stored a failed page as empty. */
export const PAGE_TEXT_MIGRATION = `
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
  CREATE INDEX items_with_form_value ON items (page_key) WHERE kind = 'formValue';

  -- The rowid is a page_key. It stores neither text nor positions, so a search verifies its results.
  CREATE VIRTUAL TABLE page_text_index USING fts5 (
    text, tokenize = 'trigram case_sensitive 1', detail = none, content = '', contentless_delete = 1
  );
  -- An automatic merge grows with the index, and a stroke's commit would wait for it.
  INSERT INTO page_text_index (page_text_index, rank) VALUES ('automerge', 0);
  CREATE VIRTUAL TABLE page_text_terms USING fts5vocab (page_text_index, instance);
  -- The pages whose current text is not in page_text_index yet.
  CREATE TABLE page_text_queue (page_key INTEGER PRIMARY KEY);
  CREATE TRIGGER folded_page_texts_enqueue AFTER INSERT ON folded_page_texts BEGIN
    INSERT OR IGNORE INTO page_text_queue VALUES (new.page_key);
  END;
  CREATE TRIGGER folded_page_texts_unindex AFTER DELETE ON folded_page_texts BEGIN
    DELETE FROM page_text_queue WHERE page_key = old.page_key;
    DELETE FROM page_text_index WHERE rowid = old.page_key;
  END;`;
