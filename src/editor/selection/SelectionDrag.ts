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
import { collectItems, placeItems } from './itemTransfer';
import type { ChangeSet } from '../../domain/changes/changeSet';
import type { Drag } from '../tools/InputHandler';
import { isGroupItem, isStroke, transformItem } from '../../domain/items/itemOperations';

const MIN_TRAVEL_DP = 4;

/**
 * Moves the selection, or scales it around `fixedCorner`. Strokes leave the page for the duration
 * and are shown as tiles under `previewMatrix`, so a frame costs the same for any number of them.
 */
export class SelectionDrag implements Drag {
  private matrix: Matrix = [1, 0, 0, 1, 0, 0];
  readonly previewMatrix = makeMutable(toSkiaMatrix(this.matrix));
  private readonly items: readonly PageItem[];
  private readonly objects: readonly PageItem[];
  private readonly geometry: PageGeometry;
  private readonly minScale: number;
  private shownItems: readonly PageItem[];
  private hasMoved = false;
  private latest: PagePointer;

  constructor(
    private readonly editor: Editor,
    private readonly start: PagePointer,
    readonly bounds: Rect,
    private readonly fixedCorner: Point | null,
  ) {
    this.items = this.shownItems = editor.selection.items;
    this.objects = this.items.filter((item) => !isStroke(item));
    this.geometry = editor.viewport.getPageGeometry(start.pageIndex);
    this.minScale = fixedCorner ? getMinScale(this.items) : 1;
    this.latest = start;
  }

  move(pointer: PagePointer): ChangeSet | undefined {
    this.hasMoved ||= getDistance(this.start.screenPoint, pointer.screenPoint) >= MIN_TRAVEL_DP;
    if (!this.hasMoved) return undefined;
    this.editor.selection.setDragging(true);
    this.latest = pointer;
    this.setMatrix(this.computeMatrix(pointer.mapToPage(this.start.pageIndex)));
    return this.replaceShownItems(this.objects.map((item) => transformItem(item, this.matrix)));
  }

  end(): ChangeSet | undefined {
    if (!this.hasMoved) return undefined;
    const items = this.placeOnOtherPage() ?? this.placeOnSamePage();
    this.editor.selection.selectItems(items.filter((item) => !isGroupItem(item)));
    this.editor.viewport.focusPage(this.editor.model.getPageIndex(items[0].pageId));
    return this.replaceShownItems(items);
  }

  private computeMatrix(point: Point): Matrix {
    const { start, fixedCorner, bounds, geometry } = this;
    if (!fixedCorner) return [1, 0, 0, 1, point.x - start.point.x, point.y - start.point.y];
    const center = getRectCenter(bounds);
    const diagonal = { x: 2 * (center.x - fixedCorner.x), y: 2 * (center.y - fixedCorner.y) };
    const lengthPt = Math.hypot(diagonal.x, diagonal.y);
    const growthPt =
      ((point.x - start.point.x) * diagonal.x + (point.y - start.point.y) * diagonal.y) / lengthPt;
    const { width, height } = getWritableRect(geometry);
    const maxScale = Math.min(width / bounds.width, height / bounds.height);
    return getScalingMatrix(
      Math.min(maxScale, Math.max(this.minScale, 1 + growthPt / lengthPt)),
      fixedCorner,
    );
  }

  private placeOnSamePage(): PageItem[] {
    this.setMatrix(confineToPage(this.matrix, this.bounds, this.geometry));
    return this.items.map((item) => transformItem(item, this.matrix));
  }

  private placeOnOtherPage(): PageItem[] | null {
    const { editor, start, latest } = this;
    const content = editor.model.contents.getContent(latest.pageId);
    if (this.fixedCorner || latest.pageId === start.pageId || !content) return null;
    const center = transformPoint(this.matrix, getRectCenter(this.bounds));
    const screenRect = editor.viewport.mapRectToScreen(start.pageIndex, {
      ...center,
      width: 0,
      height: 0,
    });
    return placeItems(
      editor,
      collectItems(editor, this.items),
      content,
      editor.viewport.mapRectToPage(latest.pageIndex, screenRect),
    );
  }

  private setMatrix(matrix: Matrix): void {
    this.matrix = matrix;
    this.previewMatrix.set(toSkiaMatrix(matrix));
  }

  private replaceShownItems(items: readonly PageItem[]): ChangeSet {
    const change = { removed: this.shownItems, added: items };
    this.shownItems = items;
    return change;
  }
}
