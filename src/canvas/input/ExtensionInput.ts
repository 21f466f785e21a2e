import { getDistance } from '../../domain/geometry/geometry';
import type { CaptureKind, PointerSample } from '../../domain/input/pointerEvent';
import type { CanvasExtension, Drag, DragTarget } from '../CanvasExtension';
import type { PagePointer } from './pagePointer';
import type { DocumentModel } from '../../documents/DocumentModel';
import { findPageIndex, getPageScale, type Camera } from '../viewport/pageLayout';
import type { Viewport } from '../viewport/Viewport';
import { findDragTarget, mapPointToPage } from './pointerInput';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_DISTANCE_DP = 32;

/** Delivers taps and drags to a canvas's extensions, on the JavaScript thread. */
export class ExtensionInput {
  private activeDrag: Drag | null = null;
  private unhandledTap: PointerSample | null = null;

  constructor(
    private readonly model: DocumentModel,
    private readonly viewport: Viewport,
    private readonly getExtensions: () => readonly CanvasExtension[],
  ) {}

  listDragTargets(): DragTarget[] {
    return this.getExtensions().flatMap((extension) => extension.dragTargets ?? []);
  }

  handleCapture(kind: CaptureKind, sample: PointerSample, camera: Camera): void {
    if (sample.phase === 'down') return this.beginDrag(kind, sample, camera);
    if (sample.phase === 'cancel') return this.cancelDrag();
    this.activeDrag?.move(this.locatePointer(sample, camera));
    if (sample.phase !== 'up') return;
    this.activeDrag?.end?.();
    this.activeDrag = null;
  }

  cancelDrag(): void {
    this.activeDrag?.cancel?.();
    this.activeDrag = null;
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
    if (isDoubleTap) return this.viewport.toggleZoom({ x: sample.x, y: sample.y });
    const pointer = this.locatePointer(sample, camera);
    this.viewport.focusPage(pointer.pageIndex);
    if (!this.getExtensions().some((extension) => extension.handleTap?.(pointer)))
      this.unhandledTap = sample;
  }

  handleSecondaryClick(sample: PointerSample, camera: Camera): void {
    const pointer = this.locatePointer(sample, camera);
    this.viewport.focusPage(pointer.pageIndex);
    this.requestDrag('handleLongPress', pointer)?.end?.();
  }

  private beginDrag(kind: CaptureKind, sample: PointerSample, camera: Camera): void {
    this.cancelDrag();
    const targets = kind === 'target' ? this.listDragTargets() : [];
    const target = findDragTarget(targets, this.viewport.layout, camera, sample);
    const pointer = this.locatePointer(sample, camera, target?.pageIndex);
    this.viewport.focusPage(pointer.pageIndex);
    this.activeDrag =
      target?.beginDrag(pointer) ??
      this.requestDrag(kind === 'longPress' ? 'handleLongPress' : 'beginDrag', pointer) ??
      this.beginScrollDrag(pointer);
  }

  private requestDrag(method: 'beginDrag' | 'handleLongPress', pointer: PagePointer): Drag | null {
    for (const extension of this.getExtensions()) {
      const drag = extension[method]?.(pointer);
      if (drag) return drag;
    }
    return null;
  }

  /** A captured pointer that no extension takes scrolls the view. */
  private beginScrollDrag(start: PagePointer): Drag {
    let previous = start.screenPoint;
    return {
      move: ({ screenPoint }) => {
        this.viewport.scrollBy({ x: previous.x - screenPoint.x, y: previous.y - screenPoint.y });
        previous = screenPoint;
      },
    };
  }

  private locatePointer(
    sample: PointerSample,
    camera: Camera,
    pageIndex = findPageIndex(this.viewport.layout, camera, sample.y),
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
