import * as z from 'zod/mini';
import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import {
  getDistanceToSegment,
  getPointBounds,
  getRectCenter,
  inflateRect,
  type Point,
  type Rect,
} from '../geometry/geometry';
import { transformPoint } from '../geometry/matrix';
import { colorSchema } from '../ink/inkSchemas';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import { getUnitSquareToPageMatrix } from './imageGeometry';
import { MIN_COVER_THICKNESS_PT, type InferItem } from './ItemDefinition';
import { getMatrixScale, verticesSchema } from './rectItem';

/** See `ShapeGeometry`. */
const geometrySchema = z.object({
  subtype: z.enum(['Line', 'PolyLine', 'Polygon', 'Square', 'Circle']),
  vertices: verticesSchema,
  lineWidthPt: z.number(),
  fillColor: z.nullable(colorSchema),
  opacity: z.number(),
  lineEndings: z.readonly(z.array(z.string())),
});

const schema = z.extend(annotationSchema, { type: z.literal('shape'), geometry: geometrySchema });

type Shape = InferItem<typeof schema>;

interface Outline {
  /** A closed outline repeats its first point. */
  readonly points: readonly Point[];
  readonly isClosed: boolean;
}

const ELLIPSE_SEGMENT_COUNT = 96;

/** Polylines in line widths, for a line that ends at the origin and points along x. */
const LINE_ENDINGS: Readonly<Partial<Record<string, readonly number[]>>> = {
  OpenArrow: [-6, 3, 0, 0, -6, -3],
  ClosedArrow: [-6, 3, 0, 0, -6, -3, -6, 3],
  ROpenArrow: [6, 3, 0, 0, 6, -3],
  RClosedArrow: [6, 3, 0, 0, 6, -3, 6, 3],
  Square: [3, 3, -3, 3, -3, -3, 3, -3, 3, 3],
  Diamond: [3, 0, 0, 3, -3, 0, 0, -3, 3, 0],
  Butt: [0, 3, 0, -3],
  Slash: [1.5, 2.6, -1.5, -2.6],
};

function createEllipse(rect: Rect): Outline {
  const { x, y } = getRectCenter(rect);
  const points = Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: x + (rect.width / 2) * Math.cos(angle),
      y: y + (rect.height / 2) * Math.sin(angle),
    };
  });
  return { points, isClosed: true };
}

/** Returns the polyline and its endings. */
export function listLineOutlines(
  points: readonly Point[],
  endingNames: readonly string[],
  lineWidth: number,
): Outline[] {
  if (points.length < 2) return [];
  const endings = [points, [...points].reverse()].flatMap(([tip, previous], index) => {
    if (endingNames[index] === 'Circle')
      return createEllipse(inflateRect({ ...tip, width: 0, height: 0 }, 3 * lineWidth));
    const angle = Math.atan2(tip.y - previous.y, tip.x - previous.x);
    const [cosine, sine] = [lineWidth * Math.cos(angle), lineWidth * Math.sin(angle)];
    const coordinates = LINE_ENDINGS[endingNames[index]] ?? [];
    const corners = Array.from({ length: coordinates.length / 2 }, (_, cornerIndex) =>
      transformPoint([cosine, sine, -sine, cosine, tip.x, tip.y], {
        x: coordinates[2 * cornerIndex],
        y: coordinates[2 * cornerIndex + 1],
      }),
    );
    return corners.length > 0 ? { points: corners, isClosed: corners.length > 3 } : [];
  });
  return [{ points, isClosed: false }, ...endings];
}

/** In page points. */
export function listShapeVertices({ rects, geometry }: Pick<Shape, 'rects' | 'geometry'>): Point[] {
  const matrix = getUnitSquareToPageMatrix(rects[0]);
  return geometry.vertices.map((vertex) => transformPoint(matrix, vertex));
}

export function listShapeOutlines(item: Shape): Outline[] {
  const { subtype, lineEndings, lineWidthPt } = item.geometry;
  const vertices = listShapeVertices(item);
  if (subtype === 'Line' || subtype === 'PolyLine')
    return listLineOutlines(vertices, lineEndings, lineWidthPt);
  if (subtype === 'Circle') return [createEllipse(getPointBounds(vertices))];
  return [{ points: [...vertices, vertices[0]], isClosed: true }];
}

function listShapeCommands(item: Shape): DrawCommand[] {
  const { lineWidthPt, fillColor, opacity } = item.geometry;
  const outlines = listShapeOutlines(item);
  const areas = outlines.filter(({ isClosed }) => isClosed).map(({ points }) => points);
  const commands: DrawCommand[] = [];
  if (fillColor && areas.length > 0) {
    const paint = { ...createOpaquePaint(fillColor), opacity };
    commands.push({ kind: 'path', polylines: areas, paint });
  }
  if (lineWidthPt > 0) {
    const paint = { ...createOpaquePaint(item.color), opacity };
    const polylines = outlines.map(({ points }) => points);
    commands.push({ kind: 'path', polylines, paint, lineWidthPt });
  }
  return commands;
}

/** Only the outline of an unfilled shape is hit, so that what it encloses stays usable. */
function isShapeHit(item: Shape, point: Point, tolerancePt: number): boolean {
  const { subtype, fillColor, lineWidthPt } = item.geometry;
  if (fillColor && subtype !== 'Line' && subtype !== 'PolyLine')
    return ANNOTATION_DEFAULTS.isHit(item, point, tolerancePt);
  return listShapeOutlines(item).some(({ points }) =>
    points.some(
      (end, index) =>
        getDistanceToSegment(point, points[Math.max(0, index - 1)], end) <=
        tolerancePt + lineWidthPt,
    ),
  );
}

/** A line, rectangle, ellipse or polygon that was made in another app. */
export const shape = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Shape',
  icon: 'stop',
  palette: 'pen',
  defaultColor: '#000000',
  manipulation: 'moveAndResize',
  isHit: isShapeHit,
  applyMatrix: (item, matrix) => ({
    ...ANNOTATION_DEFAULTS.applyMatrix(item, matrix),
    geometry: { ...item.geometry, lineWidthPt: item.geometry.lineWidthPt * getMatrixScale(matrix) },
  }),
  applyColor(item, color) {
    const { fillColor, lineWidthPt } = item.geometry;
    const hasOneColor = lineWidthPt === 0 || fillColor === item.color;
    const geometry = { ...item.geometry, fillColor: hasOneColor ? color : fillColor };
    return { ...item, color, geometry };
  },
  getLayer: () => 'markup',
  listDrawCommands: listShapeCommands,
  getCoverage: ({ geometry }) =>
    geometry.fillColor || geometry.lineWidthPt >= MIN_COVER_THICKNESS_PT ? 'opaque' : 'sparse',
} as const satisfies AnnotationDefinition<Shape>;
