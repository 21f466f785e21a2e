import type { PaperStyle } from '../entities';
import type { PageGeometry } from '../geometry/pageGeometry';
import { getLineSpacingPt, parsePaperStyle } from '../paper';
import { getVerticalAxis, type GapEdit } from './gaps';
import type { Interval } from './pageSpace';

/** A shorter drag changes nothing, and a gap that would stay this small closes. */
const MIN_SIZE_PT = 8;

/** What is known when a drag begins. */
export interface GapOrigin extends Pick<GapEdit, 'detours'> {
  readonly geometry: PageGeometry;
  readonly paperStyle: PaperStyle | null;
  /** Where a drag downwards opens the page. */
  readonly positionPt: number;
  /** What a drag upwards can remove. */
  readonly closableInterval: Interval | null;
}

export interface GapPlan extends GapEdit {
  /** The band that the edit adds or removes, on the page as it is now. */
  readonly band: Interval;
}

/** `distancePt` is positive downwards. On ruled paper the size is whole lines, which keeps ink on them. */
export function planGapEdit(origin: GapOrigin, distancePt: number): GapPlan {
  const { geometry, paperStyle, positionPt, detours, closableInterval } = origin;
  const { axis, direction } = getVerticalAxis(geometry);
  const isRuled = paperStyle !== null && parsePaperStyle(paperStyle).ruling !== 'blank';
  const stepPt = isRuled ? getLineSpacingPt(paperStyle) : 1;
  const lengthPt =
    Math.abs(distancePt) < MIN_SIZE_PT
      ? 0
      : Math.max(1, Math.round(Math.abs(distancePt) / stepPt)) * stepPt;
  const createBand = (edgePt: number, offsetPt: number): Interval => ({
    startPt: Math.min(edgePt, edgePt + offsetPt),
    endPt: Math.max(edgePt, edgePt + offsetPt),
  });
  if (distancePt >= 0 || !closableInterval) {
    const sizePt = distancePt > 0 ? lengthPt : 0;
    return { axis, positionPt, detours, sizePt, band: createBand(positionPt, direction * sizePt) };
  }
  const { startPt, endPt } = closableInterval;
  const freePt = endPt - startPt;
  const maxPt = isRuled ? Math.floor(freePt / stepPt + 1e-6) * stepPt : freePt;
  const sizePt = lengthPt > 0 && lengthPt > maxPt - MIN_SIZE_PT ? maxPt : lengthPt;
  const band = createBand(direction === 1 ? endPt : startPt, -direction * sizePt);
  return { axis, positionPt: (startPt + endPt) / 2, sizePt: 0 - sizePt, band };
}
