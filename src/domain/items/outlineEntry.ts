import * as z from 'zod/mini';
import type { Point, Rect } from '../geometry/geometry';
import { transformPoint } from '../geometry/matrix';
import {
  indexSchema,
  itemSchema,
  UNDRAWN_DEFAULTS,
  UNSELECTABLE_DEFAULTS,
  type InferItem,
  type ItemDefinition,
} from './ItemDefinition';

/** In an edit of one of the PDF's own entries, a null `title` or `depth` keeps the file's. */
const schema = z.extend(itemSchema, {
  kind: z.literal('outlineEntry'),
  title: z.nullable(z.string()),
  depth: z.nullable(indexSchema),
  /** Null targets the whole page. */
  point: z.nullable(z.object({ x: z.number(), y: z.number() })),
  /** The neighbour of an entry that the user has moved out of page order. */
  placement: z.nullable(z.object({ side: z.enum(['before', 'after']), entryId: z.string() })),
  /** Identifies the PDF's entry among those of this page. Null for an entry that the user added. */
  sourceRank: z.nullable(indexSchema),
  /** The title of the PDF's entry. Storage erases it for an encrypted document. */
  quotedText: z.nullable(z.string()),
  isDeleted: z.boolean(),
});

function getBounds({ point }: { readonly point: Point | null }): Rect {
  return { x: point?.x ?? 0, y: point?.y ?? 0, width: 0, height: 0 };
}

/** An outline entry, or an edit of one, stored on the page that it leads to. It is not drawn. */
export const outlineEntry = {
  ...UNSELECTABLE_DEFAULTS,
  ...UNDRAWN_DEFAULTS,
  schema,
  getBounds,
  listPartBounds: (item) => [getBounds(item)],
  applyMatrix: (item, matrix) => ({
    ...item,
    point: item.point && transformPoint(matrix, item.point),
  }),
} satisfies ItemDefinition<InferItem<typeof schema>>;
