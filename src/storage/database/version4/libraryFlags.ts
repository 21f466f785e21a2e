export const LIBRARY_FLAG_MIGRATION = `
  ALTER TABLE documents ADD COLUMN is_favourite INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX favourite_documents ON documents (sort_key) WHERE is_favourite AND deleted_at IS NULL;

  -- Derived, so that a listing reads no page.
  ALTER TABLE documents ADD COLUMN has_notes INTEGER NOT NULL DEFAULT 0;
  UPDATE documents SET has_notes = 1 WHERE id IN (
    SELECT document_id FROM pages WHERE page_key IN (
      SELECT page_key FROM items WHERE kind != 'formValue'
      UNION SELECT page_key FROM stroke_styles WHERE EXISTS (
        SELECT 1 FROM strokes
        WHERE stroke_key >= page_key << 28 AND stroke_key < (page_key + 1) << 28)));`;
