import type { Page } from '../entities';
import { clampValue } from '../geometry/geometry';
import {
  getWritableRect,
  PAGE_SIDES,
  type PageGeometry,
  type PageSide,
  type Rotation,
} from '../geometry/pageGeometry';
import type { PageItem } from '../items/pageItems';
import {
  getInterval,
  getPageSpace,
  listVisibleBounds,
  NOTE_PADDING_PT,
  updateSpace,
} from './pageSpace';

/** Keeps a Letter page with both margins within the 14,400 pt that PDF readers accept. */
const MAX_MARGIN_PT = 6000;

/** Returns the side of the unrotated page that is shown at `displayedSide`. */
function getUnrotatedSide(displayedSide: PageSide, rotation: Rotation): PageSide {
  return PAGE_SIDES[(PAGE_SIDES.indexOf(displayedSide) + 4 - rotation / 90) % 4];
}

function getSideAxis(side: PageSide): 'x' | 'y' {
  return side === 'left' || side === 'right' ? 'x' : 'y';
}

export function getMarginPt(geometry: PageGeometry, displayedSide: PageSide): number {
  return getPageSpace(geometry).marginsPt[getUnrotatedSide(displayedSide, geometry.rotation)];
}

/** Returns the margin at `displayedSide` after it has grown by `fraction` of the page's own size. */
export function getEnlargedMarginPt(
  geometry: PageGeometry,
  displayedSide: PageSide,
  fraction: number,
): number {
  const axis = getSideAxis(getUnrotatedSide(displayedSide, geometry.rotation));
  const addedPt = Math.round(fraction * (axis === 'x' ? geometry.widthPt : geometry.heightPt));
  return Math.min(MAX_MARGIN_PT, getMarginPt(geometry, displayedSide) + addedPt);
}

/** Returns the smallest margin at `displayedSide` that hides none of `items`. */
export function getOccupiedMarginPt(
  geometry: PageGeometry,
  displayedSide: PageSide,
  items: readonly PageItem[],
): number {
  const side = getUnrotatedSide(displayedSide, geometry.rotation);
  const axis = getSideAxis(side);
  const marginPt = getMarginPt(geometry, displayedSide);
  const innerEndPt = getInterval(getWritableRect(geometry), axis).endPt - marginPt;
  const depthPt = listVisibleBounds(items).reduce((maxPt, bounds) => {
    const { startPt, endPt } = getInterval(bounds, axis);
    return Math.max(maxPt, side === 'left' || side === 'top' ? -startPt : endPt - innerEndPt);
  }, 0);
  return clampValue(depthPt > 0 ? Math.ceil(depthPt) + NOTE_PADDING_PT : 0, 0, marginPt);
}

export function setMargin(
  page: Page,
  { rotation }: PageGeometry,
  displayedSide: PageSide,
  marginPt: number,
): Page {
  const side = getUnrotatedSide(displayedSide, rotation);
  return updateSpace(page, { marginsPt: { ...getPageSpace(page).marginsPt, [side]: marginPt } });
}
