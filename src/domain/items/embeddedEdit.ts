import * as z from 'zod/mini';
import { colorSchema } from '../ink/inkSchemas';
import type { EmbeddedType } from '../pdfContent';
import { indexSchema, itemSchema, type InferItem, type ItemDefinition } from './ItemDefinition';
import { orientedRectSchema, UNDRAWN_RECT_DEFAULTS, RECT_GEOMETRY } from './rectItem';

const MANIPULATIONS = {
  highlight: 'none',
  underline: 'none',
  squiggly: 'none',
  strikeout: 'none',
  sticky: 'move',
  caret: 'move',
  other: 'move',
  ink: 'moveAndResize',
  freeText: 'moveAndResize',
  shape: 'moveAndResize',
  stamp: 'moveAndResize',
} as const satisfies Record<EmbeddedType, string>;

/** It holds nothing of the annotation's content, which may be encrypted. Null keeps the file's value. */
const schema = z.extend(itemSchema, {
  kind: z.literal('embeddedEdit'),
  /** See `EmbeddedMessage`. The item's ID derives from it. */
  rank: indexSchema,
  markType: z.enum(Object.keys(MANIPULATIONS) as EmbeddedType[]),
  isLocked: z.boolean(),
  /** Unless `isMoved`, the annotation's rectangle at its last edit. */
  rect: orientedRectSchema,
  isMoved: z.boolean(),
  color: z.nullable(colorSchema),
  /** Empty for a note that the user has removed. */
  noteText: z.nullable(z.string()),
  erasedStrokeIndexes: z.readonly(z.array(indexSchema)),
  /** All of it is erased, and its thread remains as a sticky note. */
  isErased: z.boolean(),
  isDeleted: z.boolean(),
  updatedAt: z.number(),
});

/** What the user has changed of an annotation in the file. `domain/comments` applies it. */
export const embeddedEdit = {
  ...UNDRAWN_RECT_DEFAULTS,
  schema,
  manipulation({ markType, isLocked, isErased }) {
    return isLocked ? 'none' : MANIPULATIONS[isErased ? 'sticky' : markType];
  },
  applyMatrix: (item, matrix) => ({ ...RECT_GEOMETRY.applyMatrix(item, matrix), isMoved: true }),
  applyColor: (item, color) => ({ ...item, color }),
  mapReferences: null,
} satisfies ItemDefinition<InferItem<typeof schema>>;
