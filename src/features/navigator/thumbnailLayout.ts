import type { Page } from '../../domain/entities';
import { clampValue } from '../../domain/geometry/geometry';
import { getDisplayedSize } from '../../domain/geometry/pageGeometry';
import { getPageGeometry } from '../../domain/pages/page';

const MIN_CELL_WIDTH_DP = { portrait: 112, landscape: 150 };
/** Heights divided by widths. A more extreme page is fitted inside its cell. */
const MIN_ASPECT_RATIO = 0.3;
const MAX_ASPECT_RATIO = 2;
const DEFAULT_ASPECT_RATIO = Math.SQRT2;

export interface ThumbnailRow {
  readonly offsetDp: number;
  readonly heightDp: number;
  readonly cells: readonly { readonly pageIndex: number; readonly heightDp: number }[];
}

interface ThumbnailLayout {
  readonly columnCount: number;
  readonly cellWidthDp: number;
  readonly rows: readonly ThumbnailRow[];
}

/** An unmeasured page takes the shape of the page before it. */
function listAspectRatios(pages: readonly Page[]): number[] {
  let aspectRatio = DEFAULT_ASPECT_RATIO;
  return pages.map((page) => {
    const geometry = getPageGeometry(page);
    if (!geometry) return aspectRatio;
    const { width, height } = getDisplayedSize(geometry);
    return (aspectRatio = clampValue(height / width, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO));
  });
}

/** `insetsDp` is the part of a cell's width and height that its page does not fill. */
export function layOutThumbnails(
  pages: readonly Page[],
  widthDp: number,
  insetsDp: { readonly width: number; readonly height: number },
): ThumbnailLayout {
  const aspectRatios = listAspectRatios(pages);
  const minCellWidthDp = MIN_CELL_WIDTH_DP[aspectRatios[0] < 1 ? 'landscape' : 'portrait'];
  const columnCount = Math.max(2, Math.floor(widthDp / minCellWidthDp));
  const cellWidthDp = Math.floor(widthDp / columnCount);
  const rows: ThumbnailRow[] = [];
  for (let startIndex = 0, offsetDp = 0; startIndex < pages.length; startIndex += columnCount) {
    const cells = aspectRatios.slice(startIndex, startIndex + columnCount).map((ratio, column) => ({
      pageIndex: startIndex + column,
      heightDp: Math.round((cellWidthDp - insetsDp.width) * ratio + insetsDp.height),
    }));
    const heightDp = Math.max(...cells.map((cell) => cell.heightDp));
    rows.push({ offsetDp, heightDp, cells });
    offsetDp += heightDp;
  }
  return { columnCount, cellWidthDp, rows };
}
