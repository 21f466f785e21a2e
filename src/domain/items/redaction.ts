import * as z from 'zod/mini';
import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import { getRectCorners, getRectUnion } from '../geometry/geometry';
import { itemSchema, type InferItem, type ItemDefinition } from './ItemDefinition';
import { isAnyRectHit, orientedRectSchema, transformOrientedRect } from './rectItem';

const schema = z.extend(itemSchema, {
  kind: z.literal('redaction'),
  origin: z.enum(['area', 'selection', 'search']),
  /** One per line of text, or the area. */
  rects: z.readonly(z.array(orientedRectSchema)),
  /** The query of a search hit. Storage erases it for an encrypted document. */
  quotedText: z.nullable(z.string()),
});

const TINT_PAINT = { ...createOpaquePaint('#000000'), opacity: 0.3 };
const BORDER_PAINT = createOpaquePaint('#e5231b');
const BORDER_WIDTH_PT = 1;

/** Content that every copy of the document omits. It stays legible in the document itself. */
export const redaction = {
  schema,
  manipulation: 'none',
  isGroup: false,
  getBounds: ({ rects }) => getRectUnion(rects),
  listPartBounds: ({ rects }) => rects,
  isHit: ({ rects }, point, tolerancePt) => isAnyRectHit(rects, point, tolerancePt),
  applyMatrix: (item, matrix) => ({
    ...item,
    rects: item.rects.map((rect) => transformOrientedRect(matrix, rect)),
  }),
  getLayer: () => 'text',
  listDrawCommands: ({ rects }): DrawCommand[] => {
    const polylines = rects.map(getRectCorners).map((corners) => [...corners, corners[0]]);
    return [
      { kind: 'path', polylines, paint: TINT_PAINT },
      { kind: 'path', polylines, paint: BORDER_PAINT, lineWidthPt: BORDER_WIDTH_PT },
    ];
  },
  getCoverage: () => 'sparse',
  isEnclosed: null,
  getMinScale: null,
  applyColor: null,
  getNote: null,
  getFileId: null,
  getGroupId: null,
  mapReferences: null,
} satisfies ItemDefinition<InferItem<typeof schema>>;
