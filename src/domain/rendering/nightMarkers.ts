/**
 * Night mode inverts lightness, so the lightest marker colours, above all yellow, would be almost
 * as dark as the page. Their tint is darkened first, in proportion to the blue and red it absorbs.
 */
import { formatColor, getTint } from '../drawing/color';
import type { DrawCommand, Paint } from '../drawing/drawCommands';
import { isMultiplied } from './darkRegionPass';

const RED_WEIGHT = 0.2;
const GREEN_WEIGHT = -0.2;
const BLUE_WEIGHT = 0.5;
const OFFSET = -(RED_WEIGHT + GREEN_WEIGHT + BLUE_WEIGHT);

/** Maps an opaque tint to the darkened one. White stays white. */
// prettier-ignore
export const NIGHT_MARKER_COLOR_MATRIX = [
  1 + RED_WEIGHT, GREEN_WEIGHT, BLUE_WEIGHT, 0, OFFSET,
  RED_WEIGHT, 1 + GREEN_WEIGHT, BLUE_WEIGHT, 0, OFFSET,
  RED_WEIGHT, GREEN_WEIGHT, 1 + BLUE_WEIGHT, 0, OFFSET,
  0, 0, 0, 1, 0,
];

/** Returns the night form of the multiplying paint of a marker or a highlight. */
export function getNightMarkerPaint({ color, opacity }: Paint): Paint {
  'worklet';
  const tint = getTint(color, opacity);
  const shift = RED_WEIGHT * tint[0] + GREEN_WEIGHT * tint[1] + BLUE_WEIGHT * tint[2] + OFFSET;
  return {
    color: formatColor(tint.map((value) => value + shift)),
    opacity: 1,
    blendMode: 'multiply',
  };
}

export function adaptCommandToNight(command: DrawCommand): DrawCommand {
  return isMultiplied(command)
    ? { ...command, paint: getNightMarkerPaint(command.paint) }
    : command;
}
