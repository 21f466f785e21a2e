/** The stroke under the pen, and finished strokes whose tiles are not drawn yet. UI thread only. */
import {
  BlendMode,
  ClipOp,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkPathBuilder,
} from '@shopify/react-native-skia';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { getInkPaint, type Paint } from '../../domain/drawing/drawCommands';
import type { Point, Rect } from '../../domain/geometry/geometry';
import { transformPoint } from '../../domain/geometry/matrix';
import { getDrawnWidthPt, type InkPoint, type InkStyle } from '../../domain/ink/inkPath';
import {
  appendOutlinePoint,
  buildTipContours,
  createOutlineBuilder,
  type OutlineBuilder,
} from '../../domain/ink/outline';
import { getWritableRect } from '../../domain/geometry/pageGeometry';
import { getDarkPaperInkColor } from '../../domain/rendering/darkPaperInk';
import { getDarkRegionPaint } from '../../domain/rendering/darkRegionPass';
import { getNightMarkerPaint } from '../../domain/rendering/nightMarkers';
import { createTintPaint } from '../drawing/SkiaPainter';
import { clipToRects, createOutlinePath } from '../drawing/skiaPaths';
import { getPageDrawMatrix, readCamera, type SharedCamera } from '../viewport/sharedCamera';
import { getLayoutGeometry, getPageToScreenMatrix } from '../viewport/pageLayout';

/**
 * Darken equals multiply on white, and lighten equals screen on black. Both are idempotent, so a
 * stroke stays uniform where its paths overlap, and while its tile replaces it.
 */
const BLEND_MODES = {
  normal: BlendMode.SrcOver,
  multiply: BlendMode.Darken,
  screen: BlendMode.Lighten,
};

/** Exceeds the anti-aliasing, the smoothing and the rounding of the page's origin. */
const CHANGE_MARGIN_DP = 8;

export interface ActiveStroke {
  readonly sequenceNumber: number;
  readonly pageIndex: number;
  readonly style: InkStyle;
  readonly paint: SkPaint;
  readonly finishedBuilder: SkPathBuilder;
  finishedPath: SkPath | null;
  outline: OutlineBuilder;
  /** Their convex hull contains the part of the centreline that changed since it was drawn. */
  readonly changedPoints: Point[];
}

export interface ActiveInk {
  /** `revision` signals a stroke's extension. Any other change replaces the array. */
  readonly strokes: SharedValue<ActiveStroke[]>;
  readonly revision: SharedValue<number>;
}

export function createActiveInk(): ActiveInk {
  return { strokes: makeMutable<ActiveStroke[]>([]), revision: makeMutable(0) };
}

function incrementRevision(ink: ActiveInk): number {
  'worklet';
  ink.revision.set(ink.revision.get() + 1);
  return ink.revision.get();
}

function createActivePaint(paint: Paint): SkPaint {
  'worklet';
  return createTintPaint(paint, BLEND_MODES[paint.blendMode]);
}

export function addActiveStroke(
  ink: ActiveInk,
  pageIndex: number,
  style: InkStyle,
  isOnDarkPaper = false,
): ActiveStroke {
  'worklet';
  const isLightened = isOnDarkPaper && style.tool === 'pen';
  const color = isLightened ? getDarkPaperInkColor(style.color) : style.color;
  const stroke = {
    sequenceNumber: incrementRevision(ink),
    pageIndex,
    style,
    paint: createActivePaint(getInkPaint({ ...style, color })),
    finishedBuilder: Skia.PathBuilder.Make(),
    finishedPath: null,
    outline: createOutlineBuilder(style),
    changedPoints: [],
  };
  ink.strokes.set(ink.strokes.get().concat(stroke));
  return stroke;
}

export function extendActiveStroke(
  ink: ActiveInk,
  stroke: ActiveStroke,
  points: readonly InkPoint[],
): void {
  'worklet';
  const { nodes, tip } = stroke.outline;
  stroke.changedPoints.push(...nodes.slice(-2), ...(tip ? [tip] : []));
  for (const point of points) {
    appendOutlinePoint(stroke.outline, point);
    stroke.changedPoints.push(point);
  }
  if (stroke.outline.finishedContours.length > 0) {
    const path = createOutlinePath(stroke.outline.finishedContours.splice(0));
    stroke.finishedBuilder.addPath(path);
    path.dispose();
    stroke.finishedPath?.dispose();
    stroke.finishedPath = stroke.finishedBuilder.build();
  }
  incrementRevision(ink);
}

export function replaceActivePoints(
  ink: ActiveInk,
  stroke: ActiveStroke,
  points: readonly InkPoint[],
): void {
  'worklet';
  stroke.finishedBuilder.reset();
  stroke.finishedPath?.dispose();
  stroke.finishedPath = null;
  stroke.outline = createOutlineBuilder(stroke.style);
  extendActiveStroke(ink, stroke, points);
  ink.strokes.set(ink.strokes.get().slice());
}

export function removeActiveStroke(ink: ActiveInk, sequenceNumber: number): void {
  'worklet';
  const stroke = ink.strokes.get().find((candidate) => candidate.sequenceNumber === sequenceNumber);
  if (!stroke) return;
  ink.strokes.set(ink.strokes.get().filter((candidate) => candidate !== stroke));
  stroke.paint.dispose();
  stroke.finishedBuilder.dispose();
  stroke.finishedPath?.dispose();
}

/** Returns the y range of the viewport in which `strokes` were extended since the last call. */
export function takeChangedRange(
  strokes: readonly ActiveStroke[],
  sharedCamera: SharedCamera,
): { topDp: number; bottomDp: number } {
  'worklet';
  const range = { topDp: Infinity, bottomDp: -Infinity };
  for (const { pageIndex, style, changedPoints } of strokes) {
    const layout = sharedCamera.layout.get();
    const matrix = getPageToScreenMatrix(layout, readCamera(sharedCamera), pageIndex);
    const scale = Math.hypot(matrix[0], matrix[1]);
    const marginDp = CHANGE_MARGIN_DP + 2 * scale * getDrawnWidthPt(style);
    for (const point of changedPoints.splice(0)) {
      const { y } = transformPoint(matrix, point);
      range.topDp = Math.min(range.topDp, y - marginDp);
      range.bottomDp = Math.max(range.bottomDp, y + marginDp);
    }
  }
  return range;
}

export type DarkRegionsByPageIndex = Readonly<Partial<Record<number, readonly Rect[]>>>;

export function drawActiveInk(
  canvas: SkCanvas,
  strokes: readonly ActiveStroke[],
  sharedCamera: SharedCamera,
  darkRegions?: DarkRegionsByPageIndex,
  isNightMode?: boolean,
): void {
  'worklet';
  for (const { pageIndex, finishedPath, outline, paint, style } of strokes) {
    canvas.save();
    canvas.concat(getPageDrawMatrix(sharedCamera, pageIndex));
    canvas.clipRect(
      getWritableRect(getLayoutGeometry(sharedCamera.layout.get(), pageIndex)),
      ClipOp.Intersect,
      false,
    );
    const tipPath = createOutlinePath(buildTipContours(outline));
    const drawShape = (shapePaint: SkPaint): void => {
      if (finishedPath) canvas.drawPath(finishedPath, shapePaint);
      canvas.drawPath(tipPath, shapePaint);
    };
    const nightPaint = isNightMode && createActivePaint(getNightMarkerPaint(getInkPaint(style)));
    drawShape(nightPaint || paint);
    if (nightPaint) nightPaint.dispose();
    const pageRegions = darkRegions?.[pageIndex];
    if (pageRegions?.length) {
      const passPaint = createActivePaint(getDarkRegionPaint(style.color));
      clipToRects(canvas, pageRegions);
      drawShape(passPaint);
      passPaint.dispose();
    }
    tipPath.dispose();
    canvas.restore();
  }
}
