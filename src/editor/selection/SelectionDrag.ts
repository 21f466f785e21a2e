import { makeMutable } from 'react-native-reanimated';
import { getDistance, getRectCenter, type Point, type Rect } from '../../domain/geometry/geometry';
import { transformPoint, type Matrix } from '../../domain/geometry/matrix';
import { getWritableRect, type PageGeometry } from '../../domain/geometry/pageGeometry';
import type { PageItem } from '../../domain/items/pageItems';
import { getMinScale, getScalingMatrix } from '../../domain/items/itemTransform';
import { confineToPage } from '../../domain/items/confineToPage';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { toSkiaMatrix } from '../../canvas/drawing/picture';
import type { Editor } from '../Editor';
import { collectItems, copyItemsToPage } from './itemTransfer';
import type { ChangeSet } from '../../domain/changes/changeSet';
import type { Drag } from '../tools/InputHandler';
import { isSelectableItem, isStroke, transformItem } from '../../domain/items/itemOperations';

const MIN_DRAG_DISTANCE_DP = 4;

/**
 * Moves the selection, or scales it around `fixedCorner`. During the drag, strokes are removed from
 * the page and drawn as tiles under `previewMatrix`, so the frame cost is independent of their count.
 */
export class SelectionDrag implements Drag {
  private matrix: Matrix = [1, 0, 0, 1, 0, 0];
  readonly previewMatrix = makeMutable(toSkiaMatrix(this.matrix));
  private readonly items: readonly PageItem[];
  private readonly objects: readonly PageItem[];
  private readonly geometry: PageGeometry;
  private readonly minScale: number;
  private displayedItems: readonly PageItem[];
  private hasMoved = false;
  private latestPointer: PagePointer;

  constructor(
    private readonly editor: Editor,
    private readonly startPointer: PagePointer,
    readonly bounds: Rect,
    private readonly fixedCorner: Point | null,
  ) {
    this.items = this.displayedItems = editor.selection.items;
    this.objects = this.items.filter((item) => !isStroke(item));
    this.geometry = editor.viewport.getPageGeometry(startPointer.pageIndex);
    this.minScale = fixedCorner ? getMinScale(this.items) : 1;
    this.latestPointer = startPointer;
  }

  move(pointer: PagePointer): ChangeSet | undefined {
    this.hasMoved ||=
      getDistance(this.startPointer.screenPoint, pointer.screenPoint) >= MIN_DRAG_DISTANCE_DP;
    if (!this.hasMoved) return undefined;
    this.editor.selection.setDragging(true);
    this.latestPointer = pointer;
    this.setMatrix(this.computeMatrix(pointer.mapToPage(this.startPointer.pageIndex)));
    return this.replaceDisplayedItems(this.objects.map((item) => transformItem(item, this.matrix)));
  }

  end(): ChangeSet | undefined {
    if (!this.hasMoved) return undefined;
    const items = this.transferToTargetPage() ?? this.transformOnSourcePage();
    this.editor.selection.selectItems(items.filter(isSelectableItem));
    this.editor.viewport.focusPage(this.editor.model.getPageIndex(items[0].pageId));
    return this.replaceDisplayedItems(items);
  }

  private computeMatrix(point: Point): Matrix {
    const { startPointer, fixedCorner, bounds, geometry } = this;
    if (!fixedCorner)
      return [1, 0, 0, 1, point.x - startPointer.point.x, point.y - startPointer.point.y];
    const center = getRectCenter(bounds);
    const diagonal = { x: 2 * (center.x - fixedCorner.x), y: 2 * (center.y - fixedCorner.y) };
    const lengthPt = Math.hypot(diagonal.x, diagonal.y);
    const growthPt =
      ((point.x - startPointer.point.x) * diagonal.x +
        (point.y - startPointer.point.y) * diagonal.y) /
      lengthPt;
    const { width, height } = getWritableRect(geometry);
    const maxScale = Math.min(width / bounds.width, height / bounds.height);
    return getScalingMatrix(
      Math.min(maxScale, Math.max(this.minScale, 1 + growthPt / lengthPt)),
      fixedCorner,
    );
  }

  private transformOnSourcePage(): PageItem[] {
    this.setMatrix(confineToPage(this.matrix, this.bounds, this.geometry));
    return this.items.map((item) => transformItem(item, this.matrix));
  }

  private transferToTargetPage(): PageItem[] | null {
    const { editor, startPointer, latestPointer } = this;
    const content = editor.model.contents.getContent(latestPointer.pageId);
    if (this.fixedCorner || latestPointer.pageId === startPointer.pageId || !content) return null;
    // An annotation of the file belongs to its page.
    if (this.items.some(({ kind }) => kind === 'embeddedEdit')) return null;
    const center = transformPoint(this.matrix, getRectCenter(this.bounds));
    const screenRect = editor.viewport.mapRectToScreen(startPointer.pageIndex, {
      ...center,
      width: 0,
      height: 0,
    });
    return copyItemsToPage(
      editor,
      collectItems(editor, this.items),
      content,
      editor.viewport.mapRectToPage(latestPointer.pageIndex, screenRect),
    );
  }

  private setMatrix(matrix: Matrix): void {
    this.matrix = matrix;
    this.previewMatrix.set(toSkiaMatrix(matrix));
  }

  private replaceDisplayedItems(items: readonly PageItem[]): ChangeSet {
    const change = { removed: this.displayedItems, added: items };
    this.displayedItems = items;
    return change;
  }
}
