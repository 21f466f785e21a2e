const BASE_62_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/**
 * Returns an expression for the order key of a page that its document has had from the start.
 * To fractional-indexing, "c" introduces an integer of three digits.
 */
export function buildInitialOrderKey(pageIndex: string): string {
  const digits = [62 * 62, 62, 1].map(
    (weight) => `substr('${BASE_62_DIGITS}', (${pageIndex}) / ${weight} % 62 + 1, 1)`,
  );
  return `'c' || ${digits.join(' || ')}`;
}

/** The columns that replace `pages.page_index`, as expressions over a row of an earlier format. */
export const MIGRATED_PAGE_COLUMNS = {
  order_key: buildInitialOrderKey('page_index'),
  base_index: 'page_index',
  pdf_page_index: 'iif(paper_style IS NULL, page_index, NULL)',
};

export const PAGE_MIGRATION = `
  DROP INDEX pages_by_document;
  DROP INDEX pages_with_bookmark;
  ALTER TABLE pages ADD COLUMN order_key TEXT NOT NULL DEFAULT '';
  ALTER TABLE pages ADD COLUMN pdf_page_index INTEGER;
  -- A PageSpace: the margins and gaps.
  ALTER TABLE pages ADD COLUMN space TEXT;
  UPDATE pages SET order_key = ${MIGRATED_PAGE_COLUMNS.order_key},
    pdf_page_index = ${MIGRATED_PAGE_COLUMNS.pdf_page_index};
  ALTER TABLE pages RENAME COLUMN page_index TO base_index;
  CREATE INDEX pages_by_document ON pages (document_id, order_key, base_index);
  CREATE INDEX pages_with_bookmark ON pages (document_id, order_key)
    WHERE bookmark_label IS NOT NULL;

  -- From order_key up to the next row, the index of a page is its base_index plus index_offset.
  CREATE TABLE page_index_offsets (
    document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    order_key TEXT NOT NULL,
    index_offset INTEGER NOT NULL,
    PRIMARY KEY (document_id, order_key)
  );

  -- 0 while the pages are those of the file, in order, with consecutive IDs and no space.
  ALTER TABLE documents ADD COLUMN has_edited_pages INTEGER NOT NULL DEFAULT 0;
  UPDATE documents SET has_edited_pages = 1 WHERE kind = 'notebook' OR (
    SELECT count(DISTINCT substr(id, 1, length(id) - 5)) > 1
      OR max(substr(id, -5) != format('%05x', base_index))
    FROM pages WHERE document_id = documents.id);

  -- Makes the next snapshot rewrite the pages files, which lack page IDs in earlier formats.
  UPDATE documents SET revision = revision + 1, repair_count = 1;`;
