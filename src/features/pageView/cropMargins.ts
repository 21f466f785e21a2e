/** Decides how much of a page to show. Pages are cropped alike, so that their text has one size. */
import {
  containsRect,
  getRectIntersection,
  getRectUnion,
  inflateRect,
  type Rect,
} from '../../domain/geometry/geometry';
import {
  getWritableRect,
  type PageGeometry,
  type SourceGeometry,
} from '../../domain/geometry/pageGeometry';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';

const SIDES = ['left', 'top', 'right', 'bottom'] as const;
const PADDING_PT = 6;
const MAX_MARGIN_FRACTION = 0.25;

/** Fractions of the unrotated page. */
export type CropMargins = Readonly<Record<(typeof SIDES)[number], number>>;

export interface PageSample {
  readonly pdfPageIndex: number;
  readonly geometry: SourceGeometry;
  /** In source points. */
  readonly contentBounds: Rect;
}

function getMargins({ geometry: { widthPt, heightPt }, contentBounds }: PageSample): CropMargins {
  const { x, y, width, height } = inflateRect(contentBounds, PADDING_PT);
  return {
    left: x / widthPt,
    top: y / heightPt,
    right: 1 - (x + width) / widthPt,
    bottom: 1 - (y + height) / heightPt,
  };
}

/** Ignores the smallest margin of several, which may be that of a cover or of a wide table. */
function getUsualMargin(samples: readonly PageSample[], side: keyof CropMargins): number {
  const margins = samples
    .map((sample) => getMargins(sample)[side])
    .sort((first, second) => first - second);
  const margin = margins[margins.length > 2 ? 1 : 0] ?? 0;
  return Math.min(MAX_MARGIN_FRACTION, Math.max(0, margin));
}

/** Returns the margins of even and of odd pages, which leave both the same size. */
export function getUsualMargins(samples: readonly PageSample[]): CropMargins[] {
  const sides = [0, 1].map((parity) => {
    const paritySamples = samples.filter(({ pdfPageIndex }) => pdfPageIndex % 2 === parity);
    const ownSamples = paritySamples.length > 0 ? paritySamples : samples;
    return { left: getUsualMargin(ownSamples, 'left'), right: getUsualMargin(ownSamples, 'right') };
  });
  const [top, bottom] = [getUsualMargin(samples, 'top'), getUsualMargin(samples, 'bottom')];
  const total = Math.min(...sides.map(({ left, right }) => left + right));
  return sides.map(({ left, right }) => {
    const scale = total > 0 ? total / (left + right) : 0;
    return { left: left * scale, top, right: right * scale, bottom };
  });
}

/** Returns the added margins, and a line across each inserted space. */
function listAddedRects(geometry: PageGeometry, crop: Rect): Rect[] {
  if (!geometry.space) return [];
  const { marginsPt, gaps } = geometry.space;
  const page = getWritableRect(geometry);
  const [right, bottom] = [page.x + page.width, page.y + page.height];
  const edges = {
    left: { ...page, width: 0 },
    top: { ...page, height: 0 },
    right: { ...page, x: right, width: 0 },
    bottom: { ...page, y: bottom, height: 0 },
  };
  const gapRects = gaps.map(({ axis, offsetPt, sizePt }) => {
    const earlierGaps = gaps.filter((gap) => gap.axis === axis && gap.offsetPt < offsetPt);
    const startPt = earlierGaps.reduce((sum, gap) => sum + gap.sizePt, offsetPt);
    return { ...crop, [axis]: startPt, [axis === 'x' ? 'width' : 'height']: sizePt };
  });
  return [...SIDES.flatMap((side) => (marginsPt[side] > 0 ? edges[side] : [])), ...gapRects];
}

/**
 * Returns the part of the page to show, in page points. It contains the added space, `contentBounds`,
 * which are in source points, and `itemBounds`.
 */
export function getCropRect(
  geometry: PageGeometry,
  { left, top, right, bottom }: CropMargins,
  contentBounds?: Rect | null,
  itemBounds?: Rect,
): Rect | null {
  const { widthPt, heightPt } = geometry;
  const usualRect = {
    x: left * widthPt,
    y: top * heightPt,
    width: (1 - left - right) * widthPt,
    height: (1 - top - bottom) * heightPt,
  };
  if (!geometry.space && !contentBounds && !itemBounds) return usualRect;
  const includeRect = (crop: Rect, rect: Rect | null | undefined): Rect =>
    rect && !containsRect(crop, rect) ? getRectUnion([crop, inflateRect(rect, PADDING_PT)]) : crop;
  const sourceRect = includeRect(usualRect, contentBounds);
  const crop = geometry.space ? getRectUnion(splitSourceRect(geometry, sourceRect)) : sourceRect;
  const grownCrop = includeRect(crop, itemBounds);
  if (grownCrop === usualRect && !geometry.space) return usualRect;
  return getRectIntersection(
    getRectUnion([grownCrop, ...listAddedRects(geometry, crop)]),
    getWritableRect(geometry),
  );
}
