import { transformPoint } from '../../../../domain/geometry/matrix';
import {
  getMarginOffset,
  getPageToUserMatrix,
  type PageSpace,
} from '../../../../domain/geometry/pageGeometry';
import type { Destination } from '../../../../domain/pdfContent';
import type { ExportOutline } from '../../../rpc/writeJob';
import { toNumberArray } from '../content/operators';
import { encodeText } from '../objects/byteStrings';
import { CosString, createDict, type CosDict, type CosValue } from '../objects/model';
import { readPageFrame } from '../objects/pageFrame';
import { buildOutline, readOutline } from '../pagePlan/outline';

/** `dict` already includes `space`. */
interface WrittenPage {
  readonly dict: CosDict;
  readonly space?: PageSpace | null;
}

/** The null parameter of /XYZ keeps the zoom. */
function createDestination(
  { pageIndex, point }: Destination,
  pages: readonly WrittenPage[],
): CosValue {
  const { dict: page, space } = pages[pageIndex];
  if (point === null) return [page.toReference(), '/Fit'];
  const offset = getMarginOffset(space);
  const framePoint = { x: point.x + offset.x, y: point.y + offset.y };
  const { x, y } = transformPoint(getPageToUserMatrix(readPageFrame(page)), framePoint);
  return [page.toReference(), '/XYZ', ...toNumberArray([x, y]), null];
}

/** Replaces the outline of `catalog`, and returns the dictionaries that it changed. */
export function writeOutline(
  catalog: CosDict,
  { items, sourceItemCount }: ExportOutline,
  pages: readonly WrittenPage[],
): CosDict[] {
  const fileItems = [...readOutline(catalog).keys()];
  // PDFium may traverse a damaged outline differently, and its indexes then identify nothing.
  const sourceItems = fileItems.length === sourceItemCount ? fileItems : [];
  const outline = new Map<CosDict, CosDict | null>();
  const ancestors: CosDict[] = [];
  for (const { title, depth, destination, sourceIndex } of items) {
    const item =
      sourceItems[sourceIndex ?? -1] ??
      createDict({ Dest: destination && createDestination(destination, pages) });
    item.set('Title', new CosString(encodeText(title)));
    // An entry that gains its first children starts open.
    item.set('Count', item.get('Count') ?? '1');
    outline.set(item, ancestors[depth - 1] ?? null);
    ancestors[depth] = item;
  }
  catalog.set('Outlines', buildOutline([outline]));
  return [catalog, ...outline.keys()];
}
