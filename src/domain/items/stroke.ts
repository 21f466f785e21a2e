import * as z from 'zod/mini';
import { createInkCommand } from '../drawing/drawCommands';
import type { Point } from '../geometry/geometry';
import { multiplyMatrices, transformPoint, type Matrix } from '../geometry/matrix';
import { inkPathSchema } from '../ink/inkSchemas';
import { decodePoints, encodePoints } from '../ink/pointCodec';
import { getStrokeBounds, isStrokeNearSegment, listSegmentBounds } from '../ink/strokeGeometry';
import {
  itemSchema,
  type InferItem,
  type ItemDefinition,
  type ReferenceMapping,
} from './ItemDefinition';
import { getMatrixScale } from './rectItem';

const schema = z.extend(itemSchema, {
  ...inkPathSchema.shape,
  kind: z.literal('stroke'),
  /** May name a deleted clip, in which case the stroke has no audio. */
  audioClipId: z.nullable(z.string()),
  /** The position of the first point in the clip. */
  audioOffsetMs: z.nullable(z.number()),
  /** The ink annotation on the same page that groups this stroke. Null in a notebook. */
  annotationId: z.nullable(z.string()),
});

type Stroke = InferItem<typeof schema>;

/** A stored point has an error of up to 0.025 pt, which is a third of this width. */
const MIN_SCALED_WIDTH_PT = 0.075;
const WIDTH_SIGNIFICANT_DIGITS = 5;
const MAX_TESTED_POINT_COUNT = 5;

/** Successive transforms start from the first stroke's points, so rounding errors do not add up. */
const originsByStroke = new WeakMap<Stroke, { original: Stroke; matrix: Matrix }>();

function applyMatrix(item: Stroke, stepMatrix: Matrix): Stroke {
  const origin = originsByStroke.get(item);
  const original = origin?.original ?? item;
  const matrix = origin ? multiplyMatrices(origin.matrix, stepMatrix) : stepMatrix;
  const points = decodePoints(original.encodedPoints).map((point) => {
    const { x, y } = transformPoint(matrix, point);
    return { x, y, pressure: point.pressure, timeMs: point.timeMs };
  });
  const widthPt = Number(
    (original.widthPt * getMatrixScale(matrix)).toPrecision(WIDTH_SIGNIFICANT_DIGITS),
  );
  const result = { ...item, encodedPoints: encodePoints(points), widthPt };
  originsByStroke.set(result, { original, matrix });
  return result;
}

/** True when most of a sample of the points is inside. */
function isEnclosed({ encodedPoints }: Stroke, isInside: (point: Point) => boolean): boolean {
  const points = decodePoints(encodedPoints);
  const step = Math.ceil(points.length / MAX_TESTED_POINT_COUNT);
  const testedPoints = points.filter((_, index) => index % step === 0);
  return 2 * testedPoints.filter(isInside).length > testedPoints.length;
}

function mapReferences(item: Stroke, { mapClipId, mapItemId }: ReferenceMapping): Stroke {
  let { audioClipId, annotationId } = item;
  if (mapClipId && audioClipId) audioClipId = mapClipId(audioClipId);
  if (mapItemId && annotationId) annotationId = mapItemId(annotationId);
  // An unchanged stroke keeps its identity, which is its key in `originsByStroke`.
  if (audioClipId === item.audioClipId && annotationId === item.annotationId) return item;
  const audioOffsetMs = audioClipId === null ? null : item.audioOffsetMs;
  return { ...item, audioClipId, audioOffsetMs, annotationId };
}

export const stroke = {
  schema,
  manipulation: 'moveAndResize',
  isGroup: false,
  getBounds: getStrokeBounds,
  listPartBounds: listSegmentBounds,
  isHit: (item, point, tolerancePt) =>
    isStrokeNearSegment(item, { start: point, end: point }, tolerancePt),
  applyMatrix,
  getLayer: ({ tool }) => tool,
  listDrawCommands: (item) => [createInkCommand(item)],
  getCoverage: ({ tool }) => (tool === 'marker' ? 'blended' : 'opaque'),
  isEnclosed,
  getMinScale: ({ widthPt }) => MIN_SCALED_WIDTH_PT / widthPt,
  applyColor: (item, color) => ({ ...item, color }),
  getNote: null,
  getFileId: null,
  getGroupId: ({ annotationId }) => annotationId,
  mapReferences,
} satisfies ItemDefinition<Stroke>;
