import { Group } from '@shopify/react-native-skia';
import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { ReactNode } from 'react';
import {
  containsPoint,
  getRectCorners,
  inflateRect,
  type Point,
  type Rect,
} from '../../domain/geometry/geometry';
import type { PageItem } from '../../domain/items/pageItems';
import { listPaperDarkRegions } from '../../domain/rendering/paperCommands';
import type { Unsubscribe } from '../../domain/task';
import { TOUCH_TARGET_SIZE_DP } from '../../ui/theme/tokens';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { Drawing } from '../../canvas/drawing/Drawing';
import type { Editor } from '../Editor';
import { PageContent } from '../../documents/PageContent';
import { InkLayers } from '../../canvas/tiles/InkLayers';
import { SelectionDrag } from './SelectionDrag';
import {
  FRAME_MARGIN_DP,
  getMoveHandleCenter,
  renderFrame,
  renderMoveHandle,
} from './selectionFrame';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import {
  INPUT_PRIORITY,
  type Drag,
  type DragTarget,
  type InputHandler,
} from '../tools/InputHandler';
import { isItemResizable } from '../../domain/items/itemOperations';

const MAX_PREVIEW_SIDE_PX = 2048;

/**
 * Draws the frame of `editor.selection`, and drags it by its interior or by a corner. An ink tool
 * draws in the interior instead, and the frame then has a handle that moves it.
 */
export class SelectionHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.itemSelection;
  /** The selected strokes, pre-rendered so that a drag starts without a blank frame. */
  private previewInk: InkLayers | null = null;
  private activeDrag: { readonly drag: SelectionDrag; readonly pageId: string } | null = null;

  constructor(private readonly editor: Editor) {
    makeObservable<this, 'activeDrag' | 'finishDrag'>(this, {
      activeDrag: observableRef,
      finishDrag: action,
    });
  }

  startReactions(): Unsubscribe {
    const { selection } = this.editor;
    const stopReaction = reaction(
      () => !selection.isDragging && selection.items,
      (items) => items && this.preparePreview(items),
      { fireImmediately: true },
    );
    return () => {
      stopReaction();
      this.previewInk?.dispose();
    };
  }

  get hasSelection(): boolean {
    return this.editor.selection.frame !== null;
  }

  get dragTargets(): DragTarget[] {
    const { frame, items } = this.editor.selection;
    if (!frame) return [];
    const scale = this.editor.viewport.getPageScale(frame.pageIndex);
    const createTarget = (rect: Rect, marginDp: number, fixedCorner: Point | null): DragTarget => ({
      pageIndex: frame.pageIndex,
      rect: inflateRect(rect, marginDp / scale),
      beginDrag: (pointer) => this.beginSelectionDrag(pointer, frame.rect, fixedCorner),
    });
    const handles = items.some(isItemResizable)
      ? getRectCorners(inflateRect(frame.rect, FRAME_MARGIN_DP / scale))
      : [];
    const insetDp =
      Math.min(frame.rect.width * scale, frame.rect.height * scale, TOUCH_TARGET_SIZE_DP) / 4;
    const createHandle = (center: Point, fixedCorner: Point | null): DragTarget =>
      createTarget({ ...center, width: 0, height: 0 }, TOUCH_TARGET_SIZE_DP / 2, fixedCorner);
    const { isInkToolActive } = this;
    return [
      ...(isInkToolActive ? [createHandle(getMoveHandleCenter(frame.rect, scale), null)] : []),
      // The centre precedes the corner targets, which overlap it in a small selection.
      { ...createTarget(frame.rect, -insetDp, null), hasToolPrecedence: isInkToolActive },
      ...handles.map((handle, index) =>
        createHandle(handle, getRectCorners(frame.rect)[(index + 2) % 4]),
      ),
      {
        ...createTarget(frame.rect, 2 * FRAME_MARGIN_DP, null),
        hasToolPrecedence: isInkToolActive,
      },
    ];
  }

  handleStrokeStart(): void {
    this.editor.selection.clear();
  }

  /** A tap outside the selection clears it, and still propagates to the other handlers. */
  handleTap(pointer: PagePointer): boolean {
    const isInside = this.dragTargets.some(({ pageIndex, rect }) =>
      containsPoint(rect, pointer.mapToPage(pageIndex)),
    );
    if (!isInside) this.editor.selection.clear();
    return false;
  }

  renderPageLayer(layer: PageLayerName, { pageId, scale }: RenderedPage): ReactNode {
    if (layer !== 'selection') return null;
    const { frame, items, isDragging } = this.editor.selection;
    if (!isDragging) {
      return (
        frame?.pageId === pageId && (
          <>
            {renderFrame(frame.rect, scale, items.some(isItemResizable))}
            {this.isInkToolActive && renderMoveHandle(frame.rect, scale)}
          </>
        )
      );
    }
    return (
      this.activeDrag?.pageId === pageId && (
        <Group matrix={this.activeDrag.drag.previewMatrix}>
          {this.previewInk && <Drawing draw={this.previewInk.drawTiles} />}
          {renderFrame(this.activeDrag.drag.bounds, scale, false)}
        </Group>
      )
    );
  }

  private get isInkToolActive(): boolean {
    return this.editor.tools.activeTool.input === 'ink';
  }

  private preparePreview(items: readonly PageItem[]): void {
    const { viewport, selection } = this.editor;
    this.previewInk?.dispose();
    this.previewInk = null;
    if (!selection.frame) return;
    const { pageId, pageIndex, rect } = selection.frame;
    const content = new PageContent(pageId);
    content.applyChange({ added: items, removed: [] });
    const pixelsPerPoint = Math.min(
      viewport.getPageScale(pageIndex) * viewport.sharedCamera.pixelRatio,
      MAX_PREVIEW_SIDE_PX / Math.max(rect.width, rect.height),
    );
    const geometry = viewport.getPageGeometry(pageIndex);
    const paperStyle = this.editor.getDrawnPaperStyle(pageIndex);
    this.previewInk = new InkLayers(
      this.editor.tileServices,
      geometry,
      content,
      () => listPaperDarkRegions(paperStyle, geometry),
      () => null,
      paperStyle,
      () => this.editor.isNightMode,
    );
    this.previewInk.setView({
      pixelsPerPoint,
      visibleRect: rect,
      prefetchRect: rect,
      isBaseScale: false,
    });
  }

  private beginSelectionDrag(start: PagePointer, bounds: Rect, fixedCorner: Point | null): Drag {
    const drag = new SelectionDrag(this.editor, start, bounds, fixedCorner);
    if (this.editor.selection.isDragging) this.preparePreview(this.editor.selection.items);
    this.activeDrag = { drag, pageId: start.pageId };
    return {
      move: (pointer) => drag.move(pointer),
      end: () => {
        // The condition is first evaluated after the enclosing action, which applies the change.
        void this.editor.waitUntilInkDrawn().then(() => this.finishDrag(drag));
        return drag.end();
      },
      cancel: () => this.finishDrag(drag),
    };
  }

  private finishDrag(drag: SelectionDrag): void {
    if (this.activeDrag?.drag !== drag) return;
    this.activeDrag = null;
    this.editor.selection.setDragging(false);
  }
}
