/** The geometry of a grid of equal cells, in density-independent pixels. */
import { clampValue, type Point, type Size } from '../../../domain/geometry/geometry';

export const CELL_FOOTER_HEIGHT_DP = 28;
const CELL_ASPECT_RATIO = 1.28;
const OVERSCAN_ROW_COUNT = 1;
const AUTO_SCROLL_EDGE_DP = 64;
const AUTO_SCROLL_SPEED_DP_PER_MS = 0.8;
/** While the pointer stays at an edge, each interval adds the initial speed, up to the limit. */
const AUTO_SCROLL_RAMP_MS = 700;
const MAX_AUTO_SCROLL_FACTOR = 6;

export interface GridLayout {
  readonly columnCount: number;
  readonly cellWidth: number;
  readonly cellHeight: number;
  readonly left: number;
  readonly viewportHeight: number;
}

export function createGridLayout(
  viewport: Size,
  margin: number,
  minCellWidthDp: number,
): GridLayout {
  const availableWidth = viewport.width - 2 * margin;
  const columnCount = Math.max(2, Math.floor(availableWidth / minCellWidthDp));
  const cellWidth = Math.floor(availableWidth / columnCount);
  return {
    columnCount,
    cellWidth,
    cellHeight: Math.round(cellWidth * CELL_ASPECT_RATIO) + CELL_FOOTER_HEIGHT_DP,
    left: Math.round((viewport.width - columnCount * cellWidth) / 2),
    viewportHeight: viewport.height,
  };
}

export function getContentHeight(layout: GridLayout, cellCount: number): number {
  return Math.ceil(cellCount / layout.columnCount) * layout.cellHeight;
}

export function getCellOrigin(layout: GridLayout, index: number): Point {
  'worklet';
  return {
    x: layout.left + (index % layout.columnCount) * layout.cellWidth,
    y: Math.floor(index / layout.columnCount) * layout.cellHeight,
  };
}

/** Returns the index of the cell nearest to `point`. It can be beyond the last page. */
export function getCellIndex(layout: GridLayout, point: Point): number {
  'worklet';
  const column = Math.floor((point.x - layout.left) / layout.cellWidth);
  const row = Math.max(0, Math.floor(point.y / layout.cellHeight));
  return row * layout.columnCount + clampValue(column, 0, layout.columnCount - 1);
}

/** Returns the half-open range of cell indexes to mount while `firstRowIndex` is at the top. */
export function getMountedRange(layout: GridLayout, firstRowIndex: number): [number, number] {
  const rowCount = Math.ceil(layout.viewportHeight / layout.cellHeight) + 1;
  return [
    Math.max(0, firstRowIndex - OVERSCAN_ROW_COUNT) * layout.columnCount,
    (firstRowIndex + rowCount + OVERSCAN_ROW_COUNT) * layout.columnCount,
  ];
}

/** Returns pixels per millisecond; negative scrolls up. */
export function getAutoScrollVelocity(
  layout: GridLayout,
  pointerY: number,
  elapsedMs: number,
): number {
  'worklet';
  const innerY = clampValue(
    pointerY,
    AUTO_SCROLL_EDGE_DP,
    layout.viewportHeight - AUTO_SCROLL_EDGE_DP,
  );
  const edgeFraction = clampValue((pointerY - innerY) / AUTO_SCROLL_EDGE_DP, -1, 1);
  const factor = Math.min(1 + elapsedMs / AUTO_SCROLL_RAMP_MS, MAX_AUTO_SCROLL_FACTOR);
  return edgeFraction * factor * AUTO_SCROLL_SPEED_DP_PER_MS;
}
