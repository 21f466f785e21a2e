import * as z from 'zod/mini';
import {
  itemSchema,
  UNDRAWN_DEFAULTS,
  UNSELECTABLE_DEFAULTS,
  type InferItem,
  type ItemDefinition,
} from './ItemDefinition';
import { orientedRectSchema, RECT_LIST_GEOMETRY } from './rectItem';

const schema = z.extend(itemSchema, {
  kind: z.literal('excerptAnchor'),
  /** `removedText` is text that a new version lacks. The anchor then lies near where it was. */
  target: z.enum(['text', 'area', 'removedText']),
  /** In source points, so that no gap changes them. One per line of text, or the area. */
  rects: z.readonly(z.array(orientedRectSchema).check(z.minLength(1))),
});

/**
 * The position in a PDF from which an excerpt was taken. As an item it follows page edits, copies
 * and new versions. It is not drawn, and holds none of the content.
 */
export const excerptAnchor = {
  ...UNSELECTABLE_DEFAULTS,
  ...RECT_LIST_GEOMETRY,
  ...UNDRAWN_DEFAULTS,
  schema,
} satisfies ItemDefinition<InferItem<typeof schema>>;
