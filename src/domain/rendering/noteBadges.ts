import type { DrawCommand } from '../drawing/drawCommands';
import { clampValue } from '../geometry/geometry';
import { transformRect } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  getWritableRect,
  type OrientedRect,
  type PageGeometry,
} from '../geometry/pageGeometry';
import { listStickyCommands } from '../items/sticky';

const MIN_SIZE_PT = 9;
const MIN_SIZE_DP = 9;
const BADGE_COLOR = '#fff3b0';

/**
 * Returns the badges that show which marks have a note: one above the end of each anchor, inside
 * the page. `scale` is the dp per page point. Exports have no badges.
 */
export function listNoteBadgeRects(
  anchors: readonly OrientedRect[],
  geometry: PageGeometry,
  scale: number,
): OrientedRect[] {
  const sizePt = Math.max(MIN_SIZE_PT, MIN_SIZE_DP / scale);
  const bounds = getWritableRect(geometry);
  return anchors.map((anchor) => {
    const rect = transformRect(getContentToPageMatrix(anchor), {
      x: getContentSize(anchor).width - sizePt / 3,
      y: -0.8 * sizePt,
      width: sizePt,
      height: sizePt,
    });
    const x = clampValue(rect.x, bounds.x, bounds.x + bounds.width - sizePt);
    const y = clampValue(rect.y, bounds.y, bounds.y + bounds.height - sizePt);
    return { ...anchor, ...rect, x, y };
  });
}

export function listNoteBadgeCommands(rect: OrientedRect): DrawCommand[] {
  return listStickyCommands(rect, BADGE_COLOR);
}
