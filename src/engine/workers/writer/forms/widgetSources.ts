import type { Point } from '../../../../domain/geometry/geometry';
import { multiplyMatrices, transformRect } from '../../../../domain/geometry/matrix';
import {
  getFrameGeometry,
  getPageToDisplayMatrix,
  getUserToPageMatrix,
  normaliseRotation,
  type PdfPageFrame,
  type Rotation,
} from '../../../../domain/geometry/pageGeometry';
import { readBox, readPageFrame } from '../objects/pageFrame';
import { resolveDict, type CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';

const ALIGNMENT_TOLERANCE_PT = 6;

export interface WidgetSource {
  readonly dict: CosDict;
  readonly page: CosDict;
  readonly frame: PdfPageFrame;
  readonly pageIndex: number;
  readonly annotationIndex: number;
}

/** The page rotation at which the widget's text is upright. */
export function readWidgetRotation(widget: CosDict): Rotation {
  return normaliseRotation(widget.getDict('MK')?.getNumber('R') ?? 0);
}

function getOrigin({ dict, frame }: WidgetSource, rotation: Rotation): Point {
  const pageToDisplay = getPageToDisplayMatrix({ ...getFrameGeometry(frame), rotation });
  const box = readBox(dict, 'Rect') ?? { x: 0, y: 0, width: 0, height: 0 };
  return transformRect(multiplyMatrices(getUserToPageMatrix(frame), pageToDisplay), box);
}

/**
 * Sorts into rows when `primaryAxis` is y, and into columns when it is x. The axes are those of the
 * majority of the widgets, so rotating the page does not change the order.
 */
function sortByPosition(sources: readonly WidgetSource[], primaryAxis: 'x' | 'y'): WidgetSource[] {
  const secondaryAxis = primaryAxis === 'x' ? 'y' : 'x';
  const rotation = sources.map(({ dict }) => readWidgetRotation(dict)).sort()[sources.length >> 1];
  const entries = sources
    .map((source) => ({ source, ...getOrigin(source, rotation) }))
    .sort((first, second) => first[primaryAxis] - second[primaryAxis]);
  let groupStartPt = -Infinity;
  for (const entry of entries) {
    if (entry[primaryAxis] - groupStartPt > ALIGNMENT_TOLERANCE_PT)
      groupStartPt = entry[primaryAxis];
    entry[primaryAxis] = groupStartPt;
  }
  return entries
    .sort(
      (first, second) =>
        first[primaryAxis] - second[primaryAxis] || first[secondaryAxis] - second[secondaryAxis],
    )
    .map(({ source }) => source);
}

/** Numbers the annotations of the structure tree in depth-first order. */
function rankByStructure(catalog: CosDict): Map<CosDict, number> {
  const ranks = new Map<CosDict, number>();
  const visitedNodes = new Set<CosDict>();
  const stack = catalog.getDicts('StructTreeRoot');
  for (let node = stack.pop(); node; node = stack.pop()) {
    if (visitedNodes.has(node)) continue;
    visitedNodes.add(node);
    for (const annotation of node.getDicts('Obj')) ranks.set(annotation, visitedNodes.size);
    for (const child of node.getDicts('K').reverse()) stack.push(child);
  }
  return ranks;
}

function listPageWidgets(page: CosDict, pageIndex: number): WidgetSource[] {
  const frame = readPageFrame(page);
  return page.getArray('Annots').flatMap((value, annotationIndex) => {
    const dict = resolveDict(value);
    if (dict?.get('Subtype') !== '/Widget') return [];
    return { dict, page, frame, pageIndex, annotationIndex };
  });
}

/**
 * Lists each page's widgets in the order of its /Tabs (ISO 32000-2, 12.5.1). The default is row by
 * row, since many producers write /Annots in no useful order.
 */
export function listWidgetSources({
  catalog,
  pages,
}: Pick<SourceFile, 'catalog' | 'pages'>): WidgetSource[] {
  let structureRanks: Map<CosDict, number> | undefined;
  const getStructureRank = ({ dict }: WidgetSource): number =>
    (structureRanks ??= rankByStructure(catalog)).get(dict) ?? Number.MAX_SAFE_INTEGER;
  return pages.flatMap((page, pageIndex) => {
    const sources = listPageWidgets(page, pageIndex);
    const tabOrder = page.get('Tabs');
    if (tabOrder === '/A' || tabOrder === '/W') return sources;
    if (tabOrder !== '/S') return sortByPosition(sources, tabOrder === '/C' ? 'x' : 'y');
    return sources.sort((first, second) => getStructureRank(first) - getStructureRank(second));
  });
}
