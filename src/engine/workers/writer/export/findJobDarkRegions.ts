import { isBlendedItem } from '../../../../domain/items/itemOperations';
import type { Rect } from '../../../../domain/geometry/geometry';
import type { AnnotatedJob } from '../../../rpc/writeJob';
import type { CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import type { WriteContext } from '../writeContext';
import { readPageContent } from '../editing/isolateContent';

/** A fill, an XObject, a shading, an inline image or a wide line. A match inside a string is harmless. */
const AREA_OPERATION = /\s(?:[fFbB]\*?|Do|sh|BI|\d\d[\d.]*\s+w)(?![^\s/%])/;

function canPaintArea(page: CosDict): boolean {
  const content = readPageContent(page);
  if (!content) return false;
  return (
    AREA_OPERATION.test(new TextDecoder().decode(content.data)) ||
    page.getDicts('Annots').some((annotation) => annotation.get('Subtype') !== '/Link')
  );
}

/** Returns the dark regions by page index. Pages that hold only text are not rendered. */
export async function findJobDarkRegions(
  job: AnnotatedJob,
  { bytes, password, pages }: SourceFile,
  context: WriteContext,
): Promise<Map<number, Rect[]>> {
  const pageIndexes = job.pages
    .filter(({ items, pageIndex }) => items.some(isBlendedItem) && canPaintArea(pages[pageIndex]))
    .map(({ pageIndex }) => pageIndex);
  if (pageIndexes.length === 0) return new Map();
  return context.readDarkRegions(bytes, { password, pageIndexes });
}
