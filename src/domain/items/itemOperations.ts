/** Dispatches on an item's type. `ItemDefinition` documents each operation. */
import type { DrawCommand } from '../drawing/drawCommands';
import type { Point, Rect } from '../geometry/geometry';
import type { Matrix } from '../geometry/matrix';
import type { OrientedRect } from '../geometry/pageGeometry';
import type { AnnotationDefinition } from './AnnotationDefinition';
import type {
  ItemDefinition,
  ItemLayer,
  ItemNote,
  Manipulation,
  ReferenceMapping,
} from './ItemDefinition';
import {
  ITEM_DEFINITIONS,
  type Annotation,
  type ItemOfType,
  type ItemType,
  type PageItem,
  type Stroke,
} from './pageItems';

export function isAnnotation(item: PageItem): item is Annotation {
  return item.kind === 'annotation';
}

/** Strokes are numerous, so they have packed rows, a spatial index and tiles of their own. */
export function isStroke(item: PageItem): item is Stroke {
  return item.kind === 'stroke';
}

export function getItemType(item: PageItem): ItemType {
  return isAnnotation(item) ? item.type : item.kind;
}

/** Selects the items of a feature's own type. */
export function filterItems<Type extends ItemType>(
  items: readonly PageItem[],
  type: Type,
): ItemOfType<Type>[] {
  return items.filter((item): item is ItemOfType<Type> => getItemType(item) === type);
}

export function getDefinition<Item extends Annotation>(item: Item): AnnotationDefinition<Item>;
export function getDefinition<Item extends PageItem>(item: Item): ItemDefinition<Item>;
export function getDefinition(item: PageItem): unknown {
  return ITEM_DEFINITIONS[getItemType(item)];
}

/** Returns the kinds to read from storage for every item whose definition has `operation`. */
export function listKindsWithOperation(operation: 'getNote' | 'getFileId'): PageItem['kind'][] {
  const definitions = Object.values(ITEM_DEFINITIONS).filter((definition) => definition[operation]);
  return [...new Set(definitions.map(({ schema }) => schema.shape.kind.def.values[0]))];
}

/** The kinds that count as the user's notes. Form values, tape and outline entries do not. */
export const NOTE_ITEM_KINDS: readonly PageItem['kind'][] = [
  'stroke',
  ...listKindsWithOperation('getNote'),
  ...listKindsWithOperation('getFileId'),
];

export function isNoteItem(item: PageItem): boolean {
  return NOTE_ITEM_KINDS.includes(item.kind);
}

export function isGroupItem(item: PageItem): boolean {
  return getDefinition(item).isGroup;
}

export function getItemGroupId(item: PageItem): string | null {
  return getDefinition(item).getGroupId?.(item) ?? null;
}

export function isIconAnnotation(annotation: Annotation): boolean {
  return getDefinition(annotation).isIcon;
}

/** False for a group or a reply, which only accompany the items that they refer to. */
export function isSelectableItem(item: PageItem): boolean {
  return !isGroupItem(item) && item.kind !== 'reply';
}

function getManipulation(item: PageItem): Manipulation {
  const { manipulation } = getDefinition(item);
  return typeof manipulation === 'function' ? manipulation(item) : manipulation;
}

export function isItemMovable(item: PageItem): boolean {
  return getManipulation(item) !== 'none';
}

export function isItemResizable(item: PageItem): boolean {
  return getManipulation(item) === 'moveAndResize';
}

export function getItemBounds(item: PageItem): Rect {
  return getDefinition(item).getBounds(item);
}

export function listItemPartBounds(item: PageItem): readonly Rect[] {
  return getDefinition(item).listPartBounds(item);
}

export function isItemHit(item: PageItem, point: Point, tolerancePt = 0): boolean {
  return getDefinition(item).isHit(item, point, tolerancePt);
}

export function getItemLayer(item: PageItem): ItemLayer {
  return getDefinition(item).getLayer(item);
}

export function listDrawCommands(item: PageItem): DrawCommand[] {
  return getDefinition(item).listDrawCommands(item);
}

/** Returns the rectangle to badge when nothing else shows that the item has a note. */
export function getNoteBadgeAnchor(item: PageItem): OrientedRect | null {
  if (!isAnnotation(item) || item.noteText === null) return null;
  return isIconAnnotation(item) || item.type === 'freeText' ? null : item.rects[0];
}

export function isBlendedItem(item: PageItem): boolean {
  return getDefinition(item).getCoverage(item) === 'blended';
}

export function isOpaqueItem(item: PageItem): boolean {
  return getDefinition(item).getCoverage(item) === 'opaque';
}

export function isScreenOnlyItem(item: PageItem): boolean {
  return getDefinition(item).getCoverage(item) === 'screenOnly';
}

export function transformItem(item: PageItem, matrix: Matrix): PageItem {
  return getDefinition(item).applyMatrix(item, matrix);
}

export function recolorItem(item: PageItem, color: string): PageItem {
  return getDefinition(item).applyColor?.(item, color) ?? item;
}

export function getItemNote(item: PageItem): ItemNote<PageItem> | null {
  return getDefinition(item).getNote?.(item) ?? null;
}

export function getItemFileId(item: PageItem): string | null {
  return getDefinition(item).getFileId?.(item) ?? null;
}

export function listItemFileIds(items: readonly PageItem[]): string[] {
  return items.map(getItemFileId).filter((fileId) => fileId !== null);
}

/** Omits the items that cannot exist without a reference that `mapping` drops. */
export function mapItemReferences(
  items: readonly PageItem[],
  mapping: ReferenceMapping,
): PageItem[] {
  return items
    .map((item) => {
      const { mapReferences } = getDefinition(item);
      return mapReferences ? mapReferences(item, mapping) : item;
    })
    .filter((item) => item !== null);
}
