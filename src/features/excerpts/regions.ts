/** What can become an excerpt in a view of a PDF. */
import type { Region } from '../../documents/excerpts/captureExcerpt';
import type { Thread } from '../../domain/comments/threads';
import { getRectIntersection, getRectUnion } from '../../domain/geometry/geometry';
import { getSourceRect } from '../../domain/geometry/pageGeometry';
import { mapRectToSource, splitSourceRect } from '../../domain/geometry/sourceMapping';
import { isTextMarkupType } from '../../domain/items/markTypes';
import type { Editor } from '../../editor/Editor';
import type { TextSelectionStore } from '../../editor/textSelection/TextSelectionStore';

const MIN_AREA_SIDE_PT = 8;

export function getSelectionRegion({ activeSelection }: TextSelectionStore): Region | null {
  return activeSelection && { type: 'text', parts: activeSelection };
}

export function getMarkRegion({ model }: Editor, mark: Thread | null): Region | null {
  if (!mark || !isTextMarkupType(mark.type)) return null;
  const pageIndex = model.getPageIndex(mark.item.pageId);
  return pageIndex < 0 ? null : { type: 'text', parts: [{ pageIndex, rects: mark.rects }] };
}

/** The lassoed area without the added margins. Null if it has none of the PDF's own page. */
export function getAreaRegion({ model, selection: { area }, viewport }: Editor): Region | null {
  const pageIndex = area ? model.getPageIndex(area.pageId) : -1;
  if (!area || model.pages[pageIndex]?.paperStyle !== null) return null;
  const geometry = viewport.getPageGeometry(pageIndex);
  const pdfRect = getRectUnion(splitSourceRect(geometry, getSourceRect(geometry)));
  const rect = getRectIntersection(area.rect, pdfRect);
  const sourceRect = rect && mapRectToSource(geometry, rect);
  if (!sourceRect || Math.min(sourceRect.width, sourceRect.height) < MIN_AREA_SIDE_PT) return null;
  const rects = [{ ...rect, rotation: geometry.rotation }];
  return { type: 'area', parts: [{ pageIndex, rects }] };
}
