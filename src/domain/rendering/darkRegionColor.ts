/**
 * A multiply blend leaves black unchanged. Inside a page's dark regions, a marker or highlight is
 * therefore drawn a second time in screen blend mode, in a colour derived from its tint on white.
 */
import { clampValue } from '../geometry/geometry';
import { MARKER_OPACITY } from '../ink/inkPath';
import type { PageItem } from '../items/pageItems';

/** A channel is lit by what the tint absorbs of the other two, which preserves the hue. */
const OWN_WEIGHT = 0.72;
const OTHER_WEIGHT = -1.8;
const OFFSET = -OWN_WEIGHT - 2 * OTHER_WEIGHT;

/** Maps an opaque tint to the screened colour. White becomes black, which changes nothing. */
// prettier-ignore
export const DARK_REGION_COLOR_MATRIX = [
  OWN_WEIGHT, OTHER_WEIGHT, OTHER_WEIGHT, 0, OFFSET,
  OTHER_WEIGHT, OWN_WEIGHT, OTHER_WEIGHT, 0, OFFSET,
  OTHER_WEIGHT, OTHER_WEIGHT, OWN_WEIGHT, 0, OFFSET,
  0, 0, 0, MARKER_OPACITY, 0,
];

/** Returns the opaque colour that a marker of colour `rgb` leaves on black. Channels are in [0, 1]. */
export function getDarkRegionColor(rgb: ArrayLike<number>): number[] {
  'worklet';
  const tint = [0, 1, 2].map((channel) => 1 - MARKER_OPACITY * (1 - rgb[channel]));
  const sum = tint[0] + tint[1] + tint[2];
  return tint.map(
    (value) =>
      MARKER_OPACITY * clampValue(OWN_WEIGHT * value + OTHER_WEIGHT * (sum - value) + OFFSET, 0, 1),
  );
}

export function isBlendedItem(item: PageItem): boolean {
  if (item.kind === 'stroke') return item.tool === 'marker';
  return item.kind === 'annotation' && item.type === 'highlight';
}
