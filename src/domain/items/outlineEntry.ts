import * as z from 'zod/mini';
import type { Point, Rect } from '../geometry/geometry';
import { transformPoint } from '../geometry/matrix';
import { itemSchema, type InferItem, type ItemDefinition } from './ItemDefinition';

const index = z.int().check(z.nonnegative());

/** In an edit of one of the PDF's own entries, a null `title` or `depth` keeps the file's. */
const schema = z.extend(itemSchema, {
  kind: z.literal('outlineEntry'),
  title: z.nullable(z.string()),
  depth: z.nullable(index),
  /** Null targets the whole page. */
  point: z.nullable(z.object({ x: z.number(), y: z.number() })),
  /** The neighbour of an entry that the user has moved out of page order. */
  placement: z.nullable(z.object({ side: z.enum(['before', 'after']), entryId: z.string() })),
  /** Identifies the PDF's entry among those of this page. Null for an entry that the user added. */
  sourceRank: z.nullable(index),
  /** The title of the PDF's entry. Storage erases it for an encrypted document. */
  quotedText: z.nullable(z.string()),
  isDeleted: z.boolean(),
});

function getBounds({ point }: { readonly point: Point | null }): Rect {
  return { x: point?.x ?? 0, y: point?.y ?? 0, width: 0, height: 0 };
}

/** An outline entry, or an edit of one, stored on the page that it leads to. It is not drawn. */
export const outlineEntry = {
  schema,
  manipulation: 'none',
  isGroup: false,
  getBounds,
  listPartBounds: (item) => [getBounds(item)],
  isHit: () => false,
  applyMatrix: (item, matrix) => ({
    ...item,
    point: item.point && transformPoint(matrix, item.point),
  }),
  getLayer: () => 'objects',
  listDrawCommands: () => [],
  getCoverage: () => 'sparse',
  isEnclosed: null,
  getMinScale: null,
  applyColor: null,
  getNote: null,
  getFileId: null,
  getGroupId: null,
  mapReferences: null,
} satisfies ItemDefinition<InferItem<typeof schema>>;
