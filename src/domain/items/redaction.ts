import * as z from 'zod/mini';
import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import { getRectCorners } from '../geometry/geometry';
import {
  itemSchema,
  UNSELECTABLE_DEFAULTS,
  type InferItem,
  type ItemDefinition,
} from './ItemDefinition';
import { orientedRectSchema, RECT_LIST_GEOMETRY } from './rectItem';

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
  ...UNSELECTABLE_DEFAULTS,
  ...RECT_LIST_GEOMETRY,
  schema,
  getLayer: () => 'text',
  listDrawCommands: ({ rects }): DrawCommand[] => {
    const polylines = rects.map(getRectCorners).map((corners) => [...corners, corners[0]]);
    return [
      { kind: 'path', polylines, paint: TINT_PAINT },
      { kind: 'path', polylines, paint: BORDER_PAINT, lineWidthPt: BORDER_WIDTH_PT },
    ];
  },
  getCoverage: () => 'sparse',
} satisfies ItemDefinition<InferItem<typeof schema>>;
