/**
 * A multiply blend leaves black unchanged. Inside a page's dark regions, a marker or highlight is
 * therefore drawn a second time in screen blend mode, in a colour derived from its tint on white.
 */
import { formatColor, getTint } from '../drawing/color';
import type { DrawCommand, InkCommand, Paint, PathCommand } from '../drawing/drawCommands';
import { clampValue, getPointBounds, intersectsRect, type Rect } from '../geometry/geometry';
import { MARKER_OPACITY } from '../ink/inkPath';
import { getStrokeBounds } from '../ink/strokeGeometry';

type PaintedCommand = InkCommand | PathCommand;

/** A channel increases with the tint's absorption in the other two, which preserves the hue. */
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

/** Returns the paint of the second pass of a marker or highlight of `color`. */
export function getDarkRegionPaint(color: string): Paint {
  'worklet';
  const tint = getTint(color, MARKER_OPACITY);
  const sum = tint[0] + tint[1] + tint[2];
  const channels = tint.map(
    (value) =>
      MARKER_OPACITY * clampValue(OWN_WEIGHT * value + OTHER_WEIGHT * (sum - value) + OFFSET, 0, 1),
  );
  return { color: formatColor(channels), opacity: 1, blendMode: 'screen' };
}

export function isMultiplied(command: DrawCommand): command is PaintedCommand {
  return 'paint' in command && command.paint.blendMode === 'multiply';
}

function createScreenPass(
  commands: readonly PaintedCommand[],
  regions: readonly Rect[],
): DrawCommand[] {
  if (regions.length === 0) return [];
  const bounds = commands.flatMap((command) =>
    command.kind === 'ink' ? getStrokeBounds(command.path) : command.polylines.map(getPointBounds),
  );
  const clipRects = regions.filter((region) => bounds.some((rect) => intersectsRect(rect, region)));
  if (clipRects.length === 0) return [];
  const passCommands = commands.map((command) => ({
    ...command,
    paint: getDarkRegionPaint(command.paint.color),
  }));
  return [{ kind: 'group', clipRects, commands: passCommands }];
}

/**
 * Returns the second pass of the multiplied `commands`, to be drawn directly after them: one group,
 * or nothing. `getDarkRegions` is called only if there is such a command.
 */
export function buildDarkRegionPass(
  commands: readonly DrawCommand[],
  getDarkRegions: () => readonly Rect[],
): DrawCommand[] {
  const multipliedCommands = commands.filter(isMultiplied);
  return multipliedCommands.length > 0
    ? createScreenPass(multipliedCommands, getDarkRegions())
    : [];
}

/** Follows each multiplied command with its second pass. */
export function addDarkRegionPasses(
  commands: readonly DrawCommand[],
  getDarkRegions: () => readonly Rect[],
): DrawCommand[] {
  return commands.flatMap((command) => [
    command,
    ...buildDarkRegionPass([command], getDarkRegions),
  ]);
}
