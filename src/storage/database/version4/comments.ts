export const COMMENT_MIGRATION = `
  CREATE INDEX items_with_embedded_edit ON items (page_key) WHERE kind = 'embeddedEdit';

  -- Pages with comments are extracted again, which adds a third value, the rank, to each of them.
  UPDATE page_texts SET version = 0 WHERE annotation_count > 0;
  UPDATE documents SET is_indexed = 0 WHERE id IN (
    SELECT document_id FROM page_texts CROSS JOIN pages USING (page_key) WHERE annotation_count > 0);`;
