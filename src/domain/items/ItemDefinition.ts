import * as z from 'zod/mini';
import type { DrawCommand } from '../drawing/drawCommands';
import type { Point, Rect } from '../geometry/geometry';
import type { Matrix } from '../geometry/matrix';
import type { EmbeddedAnnotation } from '../pdfContent';

/** In drawing order, from the bottom. */
export const ITEM_LAYERS = ['images', 'markup', 'marker', 'pen', 'objects', 'text'] as const;

export type ItemLayer = (typeof ITEM_LAYERS)[number];

/** The ID of a library entry or of a stored file. It is safe in a path. */
export const entityIdSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));

export const itemSchema = z.object({
  /** Unique within a page; a copy of the page keeps it. */
  id: z.string(),
  /** A non-negative integer. Within a layer, higher values are drawn later. Not unique. */
  zIndex: z.number(),
  createdAt: z.number(),
});

/** The fields of an item, other than a stroke, that was added while a recording ran or played. */
export const audioLinkShape = {
  /** May name a deleted clip, in which case the item has no audio. */
  audioClipId: z.optional(z.string()),
  audioOffsetMs: z.optional(z.number()),
};

/** A stored item has no `pageId`, because its page contains it. */
export type InferItem<Schema extends z.ZodMiniType> = Readonly<
  z.infer<Schema> & { pageId: string }
>;

/** What the notes list, the summary and the search show of an item. */
export interface ItemNote<Item> extends Omit<EmbeddedAnnotation, 'pageIndex' | 'type' | 'author'> {
  readonly type: (Item extends { type: infer Type } ? Type : never) | EmbeddedAnnotation['type'];
}

/** Each function returns the new ID, or null if there is none. An absent function keeps the ID. */
export interface ReferenceMapping {
  readonly mapFileId?: (fileId: string) => string | null;
  readonly mapDocumentId?: (documentId: string) => string;
  readonly mapClipId?: (clipId: string) => string | null;
  /** For another item on the same page. */
  readonly mapItemId?: (itemId: string) => string | null;
}

/** Everything that depends on an item's type. All geometry is in page points. */
export interface ItemDefinition<Item> {
  /** Validates stored items, and is the source of `Item`. */
  readonly schema: z.ZodMiniObject;
  /** What a drag of the selected item can do. */
  readonly manipulation: 'none' | 'move' | 'moveAndResize';
  /** A group has no shape of its own: it bounds the items whose `getGroupId` returns its ID. */
  readonly isGroup: boolean;

  readonly getBounds: (item: Item) => Rect;
  /** Returns rectangles that contain the item more tightly than its bounds. */
  readonly listPartBounds: (item: Item) => readonly Rect[];
  readonly isHit: (item: Item, point: Point, tolerancePt: number) => boolean;
  /** `matrix` is a uniform scale with a translation and quarter turns. */
  readonly applyMatrix: (item: Item, matrix: Matrix) => Item;
  readonly getLayer: (item: Item) => ItemLayer;
  readonly listDrawCommands: (item: Item) => DrawCommand[];
  /**
   * Text stays legible beneath a `blended` item, which multiplies, and beneath a `sparse` one. A
   * `screenOnly` item hides it in the app's views, and is in no export.
   */
  readonly getCoverage: (item: Item) => 'opaque' | 'blended' | 'sparse' | 'screenOnly';

  // Each of the following is null for a type to which it does not apply.

  /** Whether a lasso selects the item. `isInside` tests a point against the lasso. */
  readonly isEnclosed: ((item: Item, isInside: (point: Point) => boolean) => boolean) | null;
  /** Returns the smallest scale from which the item can be enlarged again with its shape intact. */
  readonly getMinScale: ((item: Item) => number) | null;
  readonly applyColor: ((item: Item, color: string) => Item) | null;
  readonly getNote: ((item: Item) => ItemNote<Item>) | null;
  readonly getFileId: ((item: Item) => string) | null;
  readonly getGroupId: ((item: Item) => string | null) | null;
  /** Returns null when the item cannot exist without a reference that `mapping` drops. */
  readonly mapReferences: ((item: Item, mapping: ReferenceMapping) => Item | null) | null;
}
