import * as z from 'zod/mini';
import { authorShape, itemSchema, type InferItem, type ItemDefinition } from './ItemDefinition';
import { orientedRectSchema, UNDRAWN_RECT_DEFAULTS } from './rectItem';

const schema = z.extend(itemSchema, {
  ...authorShape,
  kind: z.literal('reply'),
  /** An item of the same page, or the ID that an edit of one of the file's annotations has. */
  parentId: z.string(),
  /** The parent's position when the reply was created. An undo reveals it. */
  rect: orientedRectSchema,
  /** Null for a change of state. */
  noteText: z.nullable(z.string()),
  /** The latest non-null `state` is that of the thread. */
  state: z.nullable(z.enum(['resolved', 'reopened'])),
  updatedAt: z.number(),
});

/** One message of a thread. Each is an item of its own, so that no two writers change the same. */
export const reply = {
  ...UNDRAWN_RECT_DEFAULTS,
  schema,
  manipulation: 'none',
  applyColor: null,
  mapReferences(item, { mapItemId }) {
    const parentId = mapItemId ? mapItemId(item.parentId) : item.parentId;
    if (parentId === null) return null;
    return parentId === item.parentId ? item : { ...item, parentId };
  },
} satisfies ItemDefinition<InferItem<typeof schema>>;
