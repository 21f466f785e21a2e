/** Copies items between pages, for dragging, pasting and duplicating. */
import type { Point } from '../../domain/geometry/geometry';
import {
  filterItems,
  getItemGroupId,
  isGroupItem,
  mapItemReferences,
} from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { copyItems, type ItemGroup } from '../../domain/items/itemTransform';
import type { Editor } from '../Editor';
import type { PageContent } from '../../documents/PageContent';

export interface TransferredItems extends ItemGroup {
  readonly documentId: string;
}

/** Includes the ink annotations of the strokes, and any replies, so that notes are copied too. */
export function collectItems(
  { model, viewport }: Editor,
  selectedItems: readonly PageItem[],
): TransferredItems {
  const { pageId } = selectedItems[0];
  const objects = model.contents.getContent(pageId)?.objects ?? [];
  const items = model.embeddedMarks.expandItems(selectedItems);
  const annotationIds = new Set(items.map(getItemGroupId));
  items.push(...objects.filter((item) => isGroupItem(item) && annotationIds.has(item.id)));
  const ids = new Set(items.map(({ id }) => id));
  return {
    documentId: model.documentId,
    items: [...items, ...filterItems(objects, 'reply').filter(({ parentId }) => ids.has(parentId))],
    rotation: viewport.getPageGeometry(model.getPageIndex(pageId)).rotation,
  };
}

/** Returns the items to add to `content`. Audio links are kept only within the same document. */
export function copyItemsToPage(
  editor: Editor,
  source: TransferredItems,
  content: PageContent,
  center: Point,
): PageItem[] {
  const { model, viewport, pdf } = editor;
  const isSameDocument = source.documentId === model.documentId;
  const items = mapItemReferences(
    source.items.filter((item) => pdf !== null || !isGroupItem(item)),
    { mapClipId: (clipId) => (isSameDocument ? clipId : null) },
  );
  const geometry = viewport.getPageGeometry(model.getPageIndex(content.pageId));
  return copyItems(
    { ...source, items },
    { pageId: content.pageId, geometry, center, firstZIndex: content.nextZIndex },
  );
}
