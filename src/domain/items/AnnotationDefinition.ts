/** An annotation is an item on a PDF page that has a colour, a note and a menu of its own. */
import * as z from 'zod/mini';
import type { Rotation } from '../geometry/pageGeometry';
import type { InkPath, InkStyle } from '../ink/inkPath';
import { colorSchema } from '../ink/inkSchemas';
import {
  audioLinkShape,
  authorShape,
  itemSchema,
  type InferItem,
  type ItemDefinition,
} from './ItemDefinition';
import { orientedRectSchema, RECT_LIST_GEOMETRY } from './rectItem';

export const annotationSchema = z.extend(itemSchema, {
  ...audioLinkShape,
  ...authorShape,
  kind: z.literal('annotation'),
  color: colorSchema,
  /** One per line for text markup; exactly one for the other types. */
  rects: z.readonly(z.array(orientedRectSchema)),
  noteText: z.nullable(z.string()),
  updatedAt: z.number(),
});

type AnnotationBase = InferItem<typeof annotationSchema>;

export interface AnnotationDefinition<Item> extends ItemDefinition<Item> {
  /** The type's name in menus, in the notes list and in the summary. */
  readonly label: string;
  readonly icon: string;
  /** The tool whose colours are offered. */
  readonly palette: InkStyle['tool'];
  readonly defaultColor: string;
  /** An icon represents content that a tap opens, whichever tool is active. */
  readonly isIcon: boolean;
  /** True when the annotation is stored only while it has a note. */
  readonly requiresNote: boolean;
  /** Returns the ink that the notes list shows. `loadMembers` reads the strokes of a group. */
  readonly loadPreview:
    | ((
        item: Item,
        loadMembers: () => Promise<readonly InkPath[]>,
      ) => Promise<{ strokes: readonly InkPath[]; rotation: Rotation }>)
    | null;
}

export const ANNOTATION_DEFAULTS = {
  ...RECT_LIST_GEOMETRY,
  isGroup: false,
  isIcon: false,
  requiresNote: false,
  applyColor: <Item extends AnnotationBase>(item: Item, color: string): Item => ({
    ...item,
    color,
  }),
  getNote: <Item extends AnnotationBase>(item: Item): Item & { quotedText: string | null } => ({
    quotedText: null,
    ...item,
  }),
  isEnclosed: null,
  getMinScale: null,
  getFileId: null,
  getGroupId: null,
  mapReferences: null,
  loadPreview: null,
};
