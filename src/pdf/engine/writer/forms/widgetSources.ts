import type { Point } from '../../../../domain/geometry';
import { multiplyMatrices, transformRect } from '../../../../domain/matrix';
import {
  getFrameGeometry,
  getPageToDisplayMatrix,
  getUserToPageMatrix,
  type PdfPageFrame,
} from '../../../../domain/pageGeometry';
import { readBox, readPageFrame } from '../export/pageFrame';
import { resolveDict, type CosDict } from '../objects/model';

const ROW_TOLERANCE_PT = 6;

export interface WidgetSource {
  readonly dict: CosDict;
  readonly page: CosDict;
  readonly frame: PdfPageFrame;
  readonly pageIndex: number;
  readonly annotationIndex: number;
}

function getDisplayedOrigin({ dict, frame }: WidgetSource): Point {
  const pageToDisplay = getPageToDisplayMatrix(getFrameGeometry(frame));
  const box = readBox(dict, 'Rect') ?? { x: 0, y: 0, width: 0, height: 0 };
  return transformRect(multiplyMatrices(getUserToPageMatrix(frame), pageToDisplay), box);
}

function sortByRows(sources: readonly WidgetSource[]): WidgetSource[] {
  const entries = sources
    .map((source) => ({ source, ...getDisplayedOrigin(source) }))
    .sort((first, second) => first.y - second.y);
  let rowY = -Infinity;
  for (const entry of entries) {
    if (entry.y - rowY > ROW_TOLERANCE_PT) rowY = entry.y;
    entry.y = rowY;
  }
  return entries
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map(({ source }) => source);
}

/** Lists a page's widgets row by row, since many producers write /Annots in no useful order. */
export function listWidgetSources(page: CosDict, pageIndex: number): WidgetSource[] {
  const frame = readPageFrame(page);
  const sources = page.getArray('Annots').flatMap((value, annotationIndex) => {
    const dict = resolveDict(value);
    if (dict?.get('Subtype') !== '/Widget') return [];
    return { dict, page, frame, pageIndex, annotationIndex };
  });
  return sortByRows(sources);
}
