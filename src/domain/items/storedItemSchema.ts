import * as z from 'zod/mini';
import { ITEM_DEFINITIONS } from './pageItems';

/** Any item without its `pageId`. Unknown fields are kept, so that a restore loses none. */
export const storedItemSchema = z.union(
  Object.values(ITEM_DEFINITIONS).map(({ schema }) => z.looseObject(schema.shape) as typeof schema),
);
