/** Draws a selection's frame and handles. Positions are in page points, and `scale` in dp per point. */
import { Circle, DashPathEffect, Group, Path, Rect as RectShape } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { getRectCorners, inflateRect, type Point, type Rect } from '../../domain/geometry/geometry';
import { lightColors, PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import { toSkiaMatrix } from '../../canvas/drawing/picture';

export const FRAME_MARGIN_DP = 6;
const CORNER_RADIUS_DP = 6;
const MOVE_HANDLE_RADIUS_DP = 13;
/** SVG path data of four arrows, in dp from their centre. */
const MOVE_ICON_PATH =
  'M-8 0H8M0-8V8M-5.5-2.5L-8 0l2.5 2.5M5.5-2.5L8 0L5.5 2.5M-2.5-5.5L0-8l2.5 2.5M-2.5 5.5L0 8l2.5-2.5';

function renderHandle(
  { x, y }: Point,
  radiusDp: number,
  scale: number,
  icon?: ReactNode,
): ReactNode {
  return (
    <Group key={`${x} ${y}`} matrix={toSkiaMatrix([1 / scale, 0, 0, 1 / scale, x, y])}>
      <Circle cx={0} cy={0} r={radiusDp + 1.5} color={lightColors.paper} />
      <Circle cx={0} cy={0} r={radiusDp} color={PAGE_ACCENT_COLOR} />
      {icon}
    </Group>
  );
}

export function renderFrame(bounds: Rect, scale: number, hasHandles: boolean): ReactNode {
  const rect = inflateRect(bounds, FRAME_MARGIN_DP / scale);
  return (
    <>
      <RectShape rect={rect} style="stroke" strokeWidth={1.5 / scale} color={PAGE_ACCENT_COLOR}>
        <DashPathEffect intervals={[5 / scale, 4 / scale]} />
      </RectShape>
      {hasHandles &&
        getRectCorners(rect).map((corner) => renderHandle(corner, CORNER_RADIUS_DP, scale))}
    </>
  );
}

export function getMoveHandleCenter({ x, y, width, height }: Rect, scale: number): Point {
  return { x: x + width / 2, y: y + height + FRAME_MARGIN_DP / scale };
}

export function renderMoveHandle(bounds: Rect, scale: number): ReactNode {
  return renderHandle(
    getMoveHandleCenter(bounds, scale),
    MOVE_HANDLE_RADIUS_DP,
    scale,
    <Path
      path={MOVE_ICON_PATH}
      style="stroke"
      strokeWidth={1.5}
      strokeCap="round"
      strokeJoin="round"
      color={lightColors.paper}
    />,
  );
}
