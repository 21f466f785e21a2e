import { getItemKey } from '../changes/changeSet';
import { getRectCenter, intersectsRect } from '../geometry/geometry';
import { invertMatrix, transformPoint } from '../geometry/matrix';
import { getDisplayedSize, getPageToDisplayMatrix } from '../geometry/pageGeometry';
import { groupBy } from '../groupBy';
import { createId } from '../id';
import { createAnnotationFields, createIconRect } from '../items/annotationFactory';
import { detachedMark } from '../items/detachedMark';
import {
  filterItems,
  getItemBounds,
  getItemNote,
  isAnnotation,
  isStroke,
  mapItemReferences,
} from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import type { AnchoringContext, Placement, Relocation } from './anchoring/AnchoringContext';
import type { MissingMark } from './updatePlan';

/** A detached mark lies in the right margin, where it covers no text. */
const DETACHED_MARK_X_FRACTION = 0.965;

/** Collects the relocated items by new page, and the others by the old page that must keep them. */
export class ItemDistributor {
  readonly newPageItems = new Map<number, Map<string, PageItem>>();
  readonly keptPageItems = new Map<number, PageItem[]>();
  readonly missingMarks: MissingMark[] = [];
  placedCount = 0;
  private repliesByParentKey = new Map<string, PageItem[]>();

  constructor(
    private readonly context: AnchoringContext,
    private readonly oldPageIndexesById: ReadonlyMap<string, number>,
    private readonly canStoreQuotes: boolean,
  ) {}

  /** Call it first. A reply among `items` then moves to its parent's page. */
  addReplies(items: readonly PageItem[]): void {
    this.repliesByParentKey = groupBy(filterItems(items, 'reply'), (reply) =>
      getItemKey({ ...reply, id: reply.parentId }),
    );
  }

  /** Give it the relocations of matched pages first: their ink has priority. */
  async addRelocation(relocation: Relocation): Promise<void> {
    const { oldItems, placements, missingText } = relocation;
    if (placements.length > 0 && !this.coversOtherInk(relocation)) {
      this.placedCount++;
      return placements.forEach((placement) => this.addPlacement(placement));
    }
    if (!missingText) return oldItems.forEach((item) => this.keepItem(item));
    const { quotedText, position } = missingText;
    const [item] = oldItems;
    const noteText = getItemNote(item)?.noteText ?? null;
    this.missingMarks.push({ oldPageIndex: this.getOldPageIndex(item), quotedText, noteText });
    if (!position || !this.canStoreQuotes) return oldItems.forEach((other) => this.keepItem(other));

    const { pageIndex, rect } = position;
    const { geometry: sourceGeometry } = await this.context.loadPage('new', pageIndex);
    const geometry = { ...sourceGeometry, space: this.context.getSpace('new', pageIndex) };
    const pageToDisplay = getPageToDisplayMatrix(geometry);
    const center = transformPoint(invertMatrix(pageToDisplay), {
      x: DETACHED_MARK_X_FRACTION * getDisplayedSize(geometry).width,
      y: transformPoint(pageToDisplay, getRectCenter(rect)).y,
    });
    const content = { pageId: item.pageId, nextZIndex: item.zIndex };
    const fields = isAnnotation(item)
      ? item
      : { ...createAnnotationFields(content, [], detachedMark.defaultColor), id: item.id };
    const rects = [createIconRect(geometry, center)];
    // Storage would take a stamp's `fileId` for a reference.
    const mark = { ...fields, fileId: undefined };
    this.addPlacement({
      pageIndex,
      items: [{ ...mark, type: 'detachedMark', rects, quotedText }],
    });
  }

  /** Items from different pages can have the same ID, if one page was a copy of the other. */
  addPlacement({ pageIndex, items: parents }: Placement): void {
    const items = parents.flatMap((item) => this.includeReplies(item));
    const itemsById = this.newPageItems.get(pageIndex) ?? new Map<string, PageItem>();
    this.newPageItems.set(pageIndex, itemsById);
    const newIds = new Map(
      items.filter(({ id }) => itemsById.has(id)).map(({ id }) => [id, createId()]),
    );
    for (const item of mapItemReferences(items, { mapItemId: (id) => newIds.get(id) ?? id })) {
      const id = newIds.get(item.id);
      itemsById.set(id ?? item.id, id ? { ...item, id } : item);
    }
  }

  keepItem(item: PageItem): void {
    const pageIndex = this.getOldPageIndex(item);
    const items = this.keptPageItems.get(pageIndex) ?? [];
    this.keptPageItems.set(pageIndex, items);
    items.push(...this.includeReplies(item));
  }

  private includeReplies(item: PageItem): PageItem[] {
    const replies =
      item.kind === 'embeddedEdit' ? [] : this.repliesByParentKey.get(getItemKey(item));
    return [item, ...(replies ?? [])];
  }

  private getOldPageIndex({ pageId }: PageItem): number {
    const pageIndex = this.oldPageIndexesById.get(pageId);
    if (pageIndex === undefined) throw new RangeError(`pageId ${pageId} is not a page of the file`);
    return pageIndex;
  }

  /** Notes on two animation steps can have the same position on their slide. */
  private coversOtherInk({ oldItems: [oldItem], placements: [placement] }: Relocation): boolean {
    const { pageLinks } = this.context.alignment;
    if (pageLinks.newIndexes[this.getOldPageIndex(oldItem)] >= 0) return false;
    const strokeBounds = placement.items.filter(isStroke).map(getItemBounds);
    if (strokeBounds.length === 0) return false;
    return [...(this.newPageItems.get(placement.pageIndex)?.values() ?? [])]
      .filter((item) => isStroke(item) && item.pageId !== oldItem.pageId)
      .map(getItemBounds)
      .some((other) => strokeBounds.some((bounds) => intersectsRect(bounds, other)));
  }
}
