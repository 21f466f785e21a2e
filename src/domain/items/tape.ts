import * as z from 'zod/mini';
import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import { getRectCorners, type Point } from '../geometry/geometry';
import { transformPoint } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../geometry/pageGeometry';
import { colorSchema } from '../ink/inkSchemas';
import { itemSchema, type InferItem, type ItemDefinition } from './ItemDefinition';
import { orientedRectSchema, RECT_GEOMETRY } from './rectItem';

const schema = z.extend(itemSchema, {
  kind: z.literal('tape'),
  rect: orientedRectSchema,
  color: colorSchema,
});

type Tape = InferItem<typeof schema>;

const STRIPE_PAINT = { ...createOpaquePaint('#ffffff'), opacity: 0.3 };
const STRIPE_WIDTH_PT = 7;
const MAX_STRIPE_COUNT = 200;
const REVEALED_OPACITY = 0.14;
const REVEALED_BORDER_WIDTH_PT = 1;

/** Diagonal stripes distinguish tape from a highlight and from a redaction. */
function listStripes(rect: OrientedRect): Point[][] {
  const { width, height } = getContentSize(rect);
  const matrix = getContentToPageMatrix(rect);
  const stripeWidthPt = Math.max(STRIPE_WIDTH_PT, (width + height) / (2 * MAX_STRIPE_COUNT));
  const stripes: Point[][] = [];
  for (let x = stripeWidthPt; x < width + height; x += 2 * stripeWidthPt) {
    const corners = [
      { x, y: 0 },
      { x: x + stripeWidthPt, y: 0 },
      { x: x + stripeWidthPt - height, y: height },
      { x: x - height, y: height },
    ];
    stripes.push(corners.map((corner) => transformPoint(matrix, corner)));
  }
  return stripes;
}

/** A tint and a border, which show where to tap to cover the content again. */
export function listRevealedTapeCommands({ rect, color }: Tape): DrawCommand[] {
  const corners = getRectCorners(rect);
  const polylines = [[...corners, corners[0]]];
  const paint = createOpaquePaint(color);
  return [
    { kind: 'path', polylines, paint: { ...paint, opacity: REVEALED_OPACITY } },
    { kind: 'path', polylines, paint, lineWidthPt: REVEALED_BORDER_WIDTH_PT },
  ];
}

/** A strip that covers content on screen until it is tapped. */
export const tape = {
  ...RECT_GEOMETRY,
  schema,
  manipulation: 'moveAndResize',
  getLayer: () => 'objects',
  listDrawCommands: ({ rect, color }): DrawCommand[] => [
    { kind: 'path', polylines: [getRectCorners(rect)], paint: createOpaquePaint(color) },
    {
      kind: 'group',
      clipRects: [rect],
      commands: [{ kind: 'path', polylines: listStripes(rect), paint: STRIPE_PAINT }],
    },
  ],
  getCoverage: () => 'screenOnly',
  applyColor: (item, color) => ({ ...item, color }),
  getNote: null,
  getFileId: null,
  mapReferences: null,
} satisfies ItemDefinition<Tape>;
