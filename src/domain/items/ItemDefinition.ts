import * as z from 'zod/mini';
import type { DrawCommand } from '../drawing/drawCommands';
import type { Point, Rect } from '../geometry/geometry';
import type { Matrix } from '../geometry/matrix';
import type { OrientedRect } from '../geometry/pageGeometry';

/** In drawing order, from the bottom. */
export const ITEM_LAYERS = ['images', 'markup', 'marker', 'pen', 'objects', 'text'] as const;

export type ItemLayer = (typeof ITEM_LAYERS)[number];

/** The ID of a library entry or of a stored file. It is safe in a path. */
export const entityIdSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));

export const indexSchema = z.int().check(z.nonnegative());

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

/** The field of a comment that can have another author. */
export const authorShape = {
  /** Absent for the user, whose name is a setting. Null for another person without a name. */
  author: z.optional(z.nullable(z.string())),
};

/** A stored item has no `pageId`, because its page contains it. */
export type InferItem<Schema extends z.ZodMiniType> = Readonly<
  z.infer<Schema> & { pageId: string }
>;

/** The types of note that are not an item's own `type`. */
type SharedNoteType = 'freeText' | 'date' | 'tick' | 'cross' | 'excerpt' | 'other';

/** What the notes list, the summary and the search show of an item. */
export interface ItemNote<Item> {
  readonly type: (Item extends { type: infer Type } ? Type : never) | SharedNoteType;
  readonly color: string | null;
  readonly rects: readonly OrientedRect[];
  readonly quotedText: string | null;
  readonly noteText: string | null;
}

/** Each function returns the new ID, or null if there is none. An absent function keeps the ID. */
export interface ReferenceMapping {
  readonly mapFileId?: (fileId: string) => string | null;
  readonly mapDocumentId?: (documentId: string) => string;
  readonly mapClipId?: (clipId: string) => string | null;
  /** For another item on the same page. */
  readonly mapItemId?: (itemId: string) => string | null;
}

/** What a drag of the selected item can do. */
export type Manipulation = 'none' | 'move' | 'moveAndResize';

/** Everything that depends on an item's type. All geometry is in page points. */
export interface ItemDefinition<Item> {
  /** Validates stored items, and is the source of `Item`. */
  readonly schema: z.ZodMiniObject;
  readonly manipulation: Manipulation | ((item: Item) => Manipulation);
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
  readonly getFileId: ((item: Item) => string | null) | null;
  readonly getGroupId: ((item: Item) => string | null) | null;
  /** Returns null when the item cannot exist without a reference that `mapping` drops. */
  readonly mapReferences: ((item: Item, mapping: ReferenceMapping) => Item | null) | null;
}

/** For a type that no selection contains, and that has no note and no reference. */
export const UNSELECTABLE_DEFAULTS = {
  manipulation: 'none',
  isGroup: false,
  isEnclosed: null,
  getMinScale: null,
  applyColor: null,
  getNote: null,
  getFileId: null,
  getGroupId: null,
  mapReferences: null,
} as const;

export const UNDRAWN_DEFAULTS = {
  isHit: (): boolean => false,
  getLayer: () => 'objects' as const,
  listDrawCommands: (): [] => [],
  getCoverage: () => 'sparse' as const,
};

/** A thinner line, such as a border or handwriting, hides no character. */
export const MIN_COVER_THICKNESS_PT = 4;
