import { removeEmbeddedRanks } from '../../domain/comments/ranks';
import type { Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { getSourceRect, getWritableRect } from '../../domain/geometry/pageGeometry';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';
import { filterItems } from '../../domain/items/itemOperations';
import type { PageItem, RedactionMark } from '../../domain/items/pageItems';
import { getPageGeometry } from '../../domain/pages/page';
import { createBlackBoxes } from '../../domain/redaction/createBlackBoxes';
import { clearQuotes, redactItems } from '../../domain/redaction/redactItems';
import type { TextRedactor } from '../../domain/redaction/TextRedactor';
import type { PdfDocument } from '../../engine/PdfDocument';

/** What redaction has done to the file and to the pictures of one page. */
interface PageRedaction {
  readonly pdf: PdfDocument;
  readonly texts: TextRedactor;
  readonly removedRanks: readonly number[];
  /** In source points. */
  readonly erasedRects: readonly Rect[];
  readonly pictureFileIds: ReadonlyMap<string, string>;
}

async function loadBlackBoxes(
  pdf: PdfDocument,
  page: Page,
  marks: readonly RedactionMark[],
): Promise<PageItem[]> {
  const { pdfPageIndex = null, space } = page;
  if (marks.length === 0) return [];
  if (pdfPageIndex === null)
    return createBlackBoxes(marks, getWritableRect(getPageGeometry(page)!), []);
  if (!space) return [];
  const geometry = { ...(await pdf.getPageGeometries(pdfPageIndex, 1))[0], space };
  const sourceRects = splitSourceRect(geometry, getSourceRect(geometry));
  return createBlackBoxes(marks, getWritableRect(geometry), sourceRects);
}

/** Returns the items that `page` has in the redacted copy. */
export async function redactPageItems(
  page: Page,
  items: readonly PageItem[],
  { pdf, texts, removedRanks, erasedRects, pictureFileIds }: PageRedaction,
): Promise<PageItem[]> {
  const erasedAreas = erasedRects.flatMap((rect) => splitSourceRect(page, rect));
  const remainingItems = removeEmbeddedRanks(clearQuotes(items, erasedAreas), removedRanks);
  return [
    ...redactItems(remainingItems, texts, page, pictureFileIds),
    ...(await loadBlackBoxes(pdf, page, filterItems(items, 'redaction'))),
  ];
}
