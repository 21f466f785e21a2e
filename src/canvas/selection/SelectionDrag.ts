import { makeMutable } from 'react-native-reanimated';
import { getDistance, getRectCenter, type Point, type Rect } from '../../domain/geometry/geometry';
import { transformPoint, type Matrix } from '../../domain/geometry/matrix';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { PageItem } from '../../domain/items/pageItems';
import {
  confineToPage,
  getMinScale,
  getScalingMatrix,
  transformItem,
} from '../../domain/items/itemTransform';
import type { Drag } from '../CanvasExtension';
import type { PagePointer } from '../input/pagePointer';
import { toSkiaMatrix } from '../drawing/picture';
import type { Editor } from '../../editor/Editor';
import type { PendingEdit } from '../../documents/DocumentModel';
import { collectItems, isInkAnnotation, placeItems } from './itemTransfer';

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
  private edit: PendingEdit | null = null;
  private latest: PagePointer;

  constructor(
    private readonly editor: Editor,
    private readonly start: PagePointer,
    readonly bounds: Rect,
    private readonly fixedCorner: Point | null,
  ) {
    this.items = this.shownItems = editor.selection.items;
    this.objects = this.items.filter((item) => item.kind !== 'stroke');
    this.geometry = editor.viewport.getPageGeometry(start.pageIndex);
    this.minScale = fixedCorner ? getMinScale(this.items) : 1;
    this.latest = start;
  }

  move(pointer: PagePointer): void {
    if (!this.edit && getDistance(this.start.screenPoint, pointer.screenPoint) < MIN_TRAVEL_DP)
      return;
    this.edit ??= this.editor.model.beginEdit();
    this.editor.selection.setDragging(true);
    this.latest = pointer;
    this.setMatrix(this.computeMatrix(pointer.mapToPage(this.start.pageIndex)));
    this.showItems(this.objects.map((item) => transformItem(item, this.matrix)));
  }

  end(): void {
    if (!this.edit) return;
    const items = this.placeOnOtherPage() ?? this.placeOnSamePage();
    this.showItems(items);
    this.editor.selection.selectItems(items.filter((item) => !isInkAnnotation(item)));
    this.edit.commit();
    this.editor.viewport.focusPage(this.editor.model.getPageIndex(items[0].pageId));
  }

  cancel(): void {
    this.edit?.cancel();
  }

  private computeMatrix(point: Point): Matrix {
    const { start, fixedCorner, bounds, geometry } = this;
    if (!fixedCorner) return [1, 0, 0, 1, point.x - start.point.x, point.y - start.point.y];
    const center = getRectCenter(bounds);
    const diagonal = { x: 2 * (center.x - fixedCorner.x), y: 2 * (center.y - fixedCorner.y) };
    const lengthPt = Math.hypot(diagonal.x, diagonal.y);
    const growthPt =
      ((point.x - start.point.x) * diagonal.x + (point.y - start.point.y) * diagonal.y) / lengthPt;
    const maxScale = Math.min(geometry.widthPt / bounds.width, geometry.heightPt / bounds.height);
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

  private showItems(items: readonly PageItem[]): void {
    this.edit?.applyChange({ removed: this.shownItems, added: items });
    this.shownItems = items;
  }
}
