import { isRestyled } from '../../../../domain/comments/ranks';
import { isBlendedItem } from '../../../../domain/items/itemOperations';
import type { Rect } from '../../../../domain/geometry/geometry';
import type { AnnotatedJob } from '../../../rpc/writeJob';
import type { CosDict } from '../objects/model';
import { readPageFrame } from '../objects/pageFrame';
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
  file: SourceFile,
  context: WriteContext,
): Promise<Map<number, Rect[]>> {
  const regionsByPageIndex = new Map<number, Rect[]>();
  for (const { items, pageIndex } of job.pages) {
    const page = file.pages[pageIndex];
    const hasMarker = items.some(
      (item) => isBlendedItem(item) || (item.kind === 'embeddedEdit' && isRestyled(item)),
    );
    if (!hasMarker || !canPaintArea(page)) continue;
    const regions = await context.readDarkRegions(file, pageIndex, readPageFrame(page));
    regionsByPageIndex.set(pageIndex, regions);
  }
  return regionsByPageIndex;
}
