import { getDistance, type Point } from '../../domain/geometry/geometry';
import { transformPoint } from '../../domain/geometry/matrix';
import type { CaptureKind, PointerSample } from '../../domain/input/pointerEvent';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { DocumentModel, PendingEdit } from '../../documents/DocumentModel';
import { findPageIndex, getPageScale, type Camera } from '../../canvas/viewport/pageLayout';
import type { Viewport } from '../../canvas/viewport/Viewport';
import { findDragTarget, mapPointToPage } from '../../canvas/input/pointerInput';
import type { ChangeSet } from '../../domain/changes/changeSet';
import type { Drag, DragTarget, InputHandler } from '../tools/InputHandler';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_DISTANCE_DP = 32;

/** Throws on a duplicate priority, which would make the result depend on the order of `handlers`. */
function sortByPriority(handlers: readonly InputHandler[]): InputHandler[] {
  const sortedHandlers = [...handlers].sort((first, second) => second.priority - first.priority);
  const duplicate = sortedHandlers.find(
    ({ priority }, index) => priority === sortedHandlers.at(index + 1)?.priority,
  );
  if (duplicate) throw new RangeError(`Two input handlers have priority ${duplicate.priority}`);
  return sortedHandlers;
}

/** Delivers taps and drags to a canvas's handlers by priority, and applies their changes. */
export class InputDispatcher {
  private activeDrag: Drag | null = null;
  private pendingEdit: PendingEdit | null = null;
  private unhandledTap: PointerSample | null = null;

  constructor(
    private readonly model: DocumentModel,
    private readonly viewport: Viewport,
    private readonly getHandlers: () => readonly InputHandler[],
    private readonly eraser: Pick<InputHandler, 'beginDrag'>,
  ) {}

  listDragTargets(): DragTarget[] {
    return sortByPriority(this.getHandlers()).flatMap((handler) => handler.dragTargets ?? []);
  }

  handleCapture(kind: CaptureKind, sample: PointerSample, camera: Camera): void {
    if (sample.phase === 'down') return this.beginDrag(kind, sample, camera);
    if (sample.phase === 'cancel') return this.cancelDrag();
    this.applyPendingChange(this.activeDrag?.move(this.createPagePointer(sample, camera)));
    if (sample.phase !== 'up') return;
    this.endDrag();
  }

  cancelDrag(): void {
    this.activeDrag?.cancel?.();
    this.releaseDrag()?.cancel();
  }

  /** A tap is delivered at once; only one that nothing handled can begin a double tap. */
  handleTap(sample: PointerSample, camera: Camera): void {
    const previous = this.unhandledTap;
    this.unhandledTap = null;
    const isDoubleTap =
      previous !== null &&
      sample.timeMs - previous.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
      getDistance(previous, sample) < DOUBLE_TAP_DISTANCE_DP;
    if (isDoubleTap && sample.pointerType === 'mouse')
      return this.handleSecondaryClick(sample, camera);
    const pointer = this.createPagePointer(sample, camera);
    if (isDoubleTap) return this.handleDoubleTap(pointer);
    this.viewport.focusPage(pointer.pageIndex);
    if (!this.dispatchTap(pointer)) this.unhandledTap = sample;
  }

  /** Returns whether a handler consumed the tap at `point`, which was captured as a stroke. */
  handleStylusTap(pageIndex: number, point: Point): boolean {
    const screenPoint = transformPoint(this.viewport.getPageToScreenMatrix(pageIndex), point);
    const sample = { ...screenPoint, pointerType: 'stylus' } as const;
    return this.dispatchTap(this.createPagePointer(sample, this.viewport.camera, pageIndex));
  }

  handleSecondaryClick(sample: PointerSample, camera: Camera): void {
    const pointer = this.createPagePointer(sample, camera);
    this.viewport.focusPage(pointer.pageIndex);
    if (this.activeDrag) return;
    this.activateDrag(this.requestDrag('handleLongPress', pointer));
    this.endDrag();
  }

  private dispatchTap(pointer: PagePointer): boolean {
    return sortByPriority(this.getHandlers()).some((handler) => {
      const result = handler.handleTap?.(pointer);
      if (typeof result === 'object') this.model.applyChange(result);
      return result;
    });
  }

  private handleDoubleTap(pointer: PagePointer): void {
    if (!sortByPriority(this.getHandlers()).some((handler) => handler.handleDoubleTap?.(pointer)))
      this.viewport.toggleZoom(pointer.screenPoint);
  }

  private beginDrag(kind: CaptureKind, sample: PointerSample, camera: Camera): void {
    this.cancelDrag();
    const targets = kind === 'target' ? this.listDragTargets() : [];
    const target = findDragTarget(targets, this.viewport.layout, camera, sample);
    const pointer = this.createPagePointer(sample, camera, target?.pageIndex);
    this.viewport.focusPage(pointer.pageIndex);
    this.activateDrag(
      (kind === 'erase' ? this.eraser : target)?.beginDrag?.(pointer) ??
        this.requestDrag(kind === 'longPress' ? 'handleLongPress' : 'beginDrag', pointer) ??
        this.beginScrollDrag(pointer),
    );
  }

  private activateDrag(drag: Drag | null): void {
    this.activeDrag = drag;
    this.applyPendingChange(drag?.initialChange);
  }

  private endDrag(): void {
    this.applyPendingChange(this.activeDrag?.end?.());
    this.releaseDrag()?.commit();
  }

  /** Returns the edit of the drag, if it made one. */
  private releaseDrag(): PendingEdit | null {
    const { pendingEdit } = this;
    this.activeDrag = null;
    this.pendingEdit = null;
    return pendingEdit;
  }

  private applyPendingChange(change: ChangeSet | void): void {
    if (!change) return;
    this.pendingEdit ??= this.model.beginEdit();
    this.pendingEdit.applyChange(change);
  }

  private requestDrag(method: 'beginDrag' | 'handleLongPress', pointer: PagePointer): Drag | null {
    for (const handler of sortByPriority(this.getHandlers())) {
      const drag = handler[method]?.(pointer);
      if (drag) return drag;
    }
    return null;
  }

  /** A captured pointer that no handler consumes scrolls the view. */
  private beginScrollDrag(start: PagePointer): Drag {
    let previous = start.screenPoint;
    return {
      move: ({ screenPoint }) => {
        this.viewport.scrollBy({ x: previous.x - screenPoint.x, y: previous.y - screenPoint.y });
        previous = screenPoint;
      },
    };
  }

  private createPagePointer(
    sample: Pick<PointerSample, 'x' | 'y' | 'pointerType'>,
    camera: Camera,
    pageIndex = findPageIndex(this.viewport.layout, camera, sample),
  ): PagePointer {
    const { layout } = this.viewport;
    return {
      pageId: this.model.pages[pageIndex].id,
      pageIndex,
      point: mapPointToPage(layout, camera, pageIndex, sample),
      screenPoint: { x: sample.x, y: sample.y },
      pointerType: sample.pointerType,
      scale: getPageScale(layout, camera.zoom, pageIndex),
      mapToPage: (otherIndex) => mapPointToPage(layout, camera, otherIndex, sample),
    };
  }
}
