import RBush from 'rbush';
import { getRectUnion, inflateRect, type Rect } from '../../geometry/geometry';
import {
  getItemBounds,
  getItemGroupId,
  isGroupItem,
  isItemResizable,
} from '../../items/itemOperations';
import type { PageItem } from '../../items/pageItems';

/** Drawings, pictures and text boxes that are closer than this belong together. */
const MAX_GAP_PT = 4;

/** Items that move together. */
export interface Piece {
  readonly items: readonly PageItem[];
  readonly bounds: Rect;
}

interface Entry {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
  readonly items: readonly PageItem[];
}

export function createPiece(items: readonly PageItem[]): Piece {
  return { items, bounds: getRectUnion(items.map(getItemBounds)) };
}

function createEntry(items: readonly PageItem[]): Entry {
  const { x, y, width, height } = inflateRect(createPiece(items).bounds, MAX_GAP_PT / 2);
  return { minX: x, minY: y, maxX: x + width, maxY: y + height, items };
}

/** A drawing is one piece, together with whatever it touches. An icon is a piece of its own. */
export function groupIntoPieces(items: readonly PageItem[]): Piece[] {
  const pieces: Piece[] = [];
  const itemsByGroupId = new Map<string, PageItem[]>();
  for (const item of items) {
    const groupId = getItemGroupId(item) ?? item.id;
    if (!isGroupItem(item) && !isItemResizable(item)) pieces.push(createPiece([item]));
    else if (itemsByGroupId.has(groupId)) itemsByGroupId.get(groupId)?.push(item);
    else itemsByGroupId.set(groupId, [item]);
  }
  const remainingEntries = new Set([...itemsByGroupId.values()].map(createEntry));
  const index = new RBush<Entry>().load([...remainingEntries]);
  for (const firstEntry of remainingEntries) {
    const entries = [firstEntry];
    remainingEntries.delete(firstEntry);
    for (const entry of entries) {
      entries.push(...index.search(entry).filter((other) => remainingEntries.delete(other)));
    }
    pieces.push(createPiece(entries.flatMap((entry) => entry.items)));
  }
  return pieces;
}
