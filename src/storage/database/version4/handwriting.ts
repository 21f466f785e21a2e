/** The low bits of a rowid of `handwriting_index`, which number the rows of one line. */
export const WINDOW_BIT_COUNT = 5;

/** `pageKeys` selects a `page_key`. */
function enqueuePages(pageKeys: string): string {
  return `
    INSERT INTO handwriting_queue (page_key) ${pageKeys}
    ON CONFLICT DO UPDATE SET ink_token = excluded.ink_token;`;
}

const INKED_PAGES = `
  SELECT page_key FROM pages WHERE EXISTS (SELECT 1 FROM strokes
    WHERE stroke_key >= page_key << 28 AND stroke_key < (page_key + 1) << 28)`;

export const HANDWRITING_MIGRATION = `
  -- The pages whose strokes have changed since their lines were stored. A search ignores those lines.
  CREATE TABLE handwriting_queue (
    page_key INTEGER PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    -- Differs after each change, so that the lines of an earlier state are not stored.
    ink_token INTEGER NOT NULL DEFAULT (random() >> 33)
  );
  ${enqueuePages(INKED_PAGES)}
  CREATE TRIGGER strokes_enqueue_insert AFTER INSERT ON strokes BEGIN
    ${enqueuePages('VALUES (new.stroke_key >> 28)')}
  END;
  -- The page is gone already if its deletion is what removes the stroke.
  CREATE TRIGGER strokes_enqueue_delete AFTER DELETE ON strokes BEGIN
    ${enqueuePages('SELECT page_key FROM pages WHERE page_key = old.stroke_key >> 28')}
  END;

  CREATE TABLE handwritten_lines (
    line_key INTEGER PRIMARY KEY,
    page_key INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    ink_key TEXT NOT NULL,
    is_joined INTEGER NOT NULL,
    -- A HandwrittenLine.
    data TEXT NOT NULL,
    UNIQUE (page_key, ink_key)
  );
  CREATE INDEX handwritten_lines_joined ON handwritten_lines (page_key) WHERE is_joined;

  -- The high bits of the rowid are a line_key. The terms are the pairs of letters that may occur.
  CREATE VIRTUAL TABLE handwriting_index USING fts5 (
    terms, tokenize = 'ascii', detail = none, content = '', contentless_delete = 1
  );
  INSERT INTO handwriting_index (handwriting_index, rank) VALUES ('automerge', 0);
  CREATE TRIGGER handwritten_lines_unindex AFTER DELETE ON handwritten_lines BEGIN
    DELETE FROM handwriting_index WHERE rowid >= old.line_key << ${WINDOW_BIT_COUNT}
      AND rowid < (old.line_key + 1) << ${WINDOW_BIT_COUNT};
  END;

  CREATE TRIGGER documents_erase_handwriting AFTER UPDATE OF is_encrypted ON documents
  WHEN new.is_encrypted BEGIN
    DELETE FROM handwritten_lines
    WHERE page_key IN (SELECT page_key FROM pages WHERE document_id = new.id);
    ${enqueuePages(`${INKED_PAGES} AND document_id = new.id`)}
  END;`;
