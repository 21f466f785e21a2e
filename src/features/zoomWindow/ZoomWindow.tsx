import { RoundedRect } from '@shopify/react-native-skia';
import { compareStructural, reaction } from 'mobx';
import {
  findPageIndex,
  getPageScale,
  getPageScreenRect,
  getViewAnchor,
} from '../../canvas/viewport/pageLayout';
import type { DocumentView } from '../../canvas/viewport/revealChange';
import { Viewport } from '../../canvas/viewport/Viewport';
import type { ReadingPosition } from '../../domain/entities';
import {
  clampValue,
  containsPoint,
  getPointBounds,
  getRectCenter,
  type Rect,
} from '../../domain/geometry/geometry';
import { getLineSpacingPt } from '../../domain/paper';
import type { Unsubscribe } from '../../domain/task';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import { INPUT_PRIORITY, type Drag, type InputHandler } from '../../editor/tools/InputHandler';
import type { DrawnStroke, PagePointer } from '../../canvas/input/pagePointer';

const MAX_ZOOM = 10;
const MIN_INITIAL_ZOOM = 2.2;
/** Keeps the frame narrower than a main view that is zoomed in. */
const MIN_ZOOM_PER_MAIN_ZOOM = 1.25;
/** Makes a ruled line about 60 dp tall, which suits a fingertip. */
const INITIAL_DP_PER_POINT = 2.5;
/** The frame's distance from the top of its page, as a fraction of the page's height. */
const FIRST_LINE_FRACTION = 0.06;
/** Long enough to lift the pen between two letters. */
const ADVANCE_DELAY_MS = 650;
/** Before a wrap, which hides the last word, and after a stem, which may still get a bar or a dot. */
const LONG_ADVANCE_DELAY_MS = 2000;
const MIN_STEM_HEIGHT_PER_WIDTH = 2;
// Fractions of the strip's width.
export const ADVANCE_ZONE_START_FRACTION = 0.72;
const INK_END_FRACTION_AFTER_ADVANCE = 0.2;
const MIN_ADVANCE_FRACTION = 0.05;

/** A second, magnified view of the document that follows the handwriting along the line. */
export class ZoomWindow {
  readonly viewport: Viewport;
  private advanceTimer: ReturnType<typeof setTimeout> | undefined;
  /** The right edge of the ink written since the strip last moved, as a fraction of its width. */
  private inkEndFraction = 0;
  private isDraggingFrame = false;
  /** Where the frame was before the main view scrolled away from it, until the next stroke. */
  private returnTarget: { position: ReadingPosition; rect: Rect } | null = null;

  constructor(
    private readonly mainView: DocumentView,
    /** Called when there is no line after the current one. It may append a page. */
    private readonly handleDocumentEnd: () => void,
  ) {
    const { layout, currentPageIndex } = mainView.viewport;
    this.viewport = new Viewport(mainView.model, MAX_ZOOM);
    this.moveIntoMainView(
      Math.max(MIN_INITIAL_ZOOM, INITIAL_DP_PER_POINT / getPageScale(layout, 1, currentPageIndex)),
    );
  }

  /** The part of a page that the strip shows. */
  get frame(): { pageIndex: number; rect: Rect } {
    const { layout, camera, screenRect } = this.viewport;
    const pageIndex = findPageIndex(layout, camera, getRectCenter(screenRect));
    return { pageIndex, rect: this.viewport.mapRectToPage(pageIndex, screenRect) };
  }

  /** The strip's last idle position, as a percentage of the page's width. */
  get linePercent(): number {
    const { layout, idleCamera } = this.viewport;
    return Math.max(0, Math.round(100 * getViewAnchor(layout, idleCamera, 0).xFraction));
  }

  /** For the strip's canvas. */
  readonly stripHandler: InputHandler = {
    priority: INPUT_PRIORITY.zoomWindow,
    handleStrokeStart: () => {
      clearTimeout(this.advanceTimer);
      this.returnTarget = null;
      this.revealFrame();
    },
    handleStrokeEnd: (stroke) => this.scheduleAdvance(stroke),
  };

  /** Keeps the frame on its page and in the main view, whichever of the two moves. */
  startReactions(): Unsubscribe {
    const stopStripReaction = reaction(
      () => this.viewport.idleCamera,
      () => this.isDraggingFrame || this.clampAndRevealFrame(),
      { equals: compareStructural },
    );
    const stopMainReaction = reaction(
      () => this.mainView.viewport.idleCamera,
      () => this.isDraggingFrame || this.followMainView(),
      // Both viewports must have updated their layouts after a page change.
      { scheduler: (run) => void Promise.resolve().then(run) },
    );
    this.clampAndRevealFrame();
    return () => {
      clearTimeout(this.advanceTimer);
      stopStripReaction();
      stopMainReaction();
      this.viewport.dispose();
    };
  }

  moveAlongLine(widthFraction: number): void {
    this.cancelAdvance();
    this.viewport.animateScrollBy({ x: widthFraction * this.viewport.screenRect.width, y: 0 });
  }

  moveToNextLine(): void {
    this.cancelAdvance();
    const { viewport, frame, pageRect } = this;
    const { model } = this.mainView;
    const spacingDp =
      getLineSpacingPt(model.pages[frame.pageIndex].paperStyle) *
      viewport.getPageScale(frame.pageIndex);
    if (pageRect.y + pageRect.height - viewport.screenRect.height >= spacingDp) {
      viewport.animateScrollBy({ x: pageRect.x, y: spacingDp });
      return;
    }
    if (frame.pageIndex === model.pages.length - 1) this.handleDocumentEnd();
    const pageId = model.pages.at(frame.pageIndex + 1)?.id;
    const { zoom } = viewport.camera;
    if (pageId)
      viewport.setPosition({ pageId, xFraction: 0, yFraction: FIRST_LINE_FRACTION, zoom });
  }

  beginFrameDrag(start: PagePointer): Drag {
    const { viewport } = this;
    const { x, y, zoom } = viewport.camera;
    const scaleRatio = viewport.getPageScale(start.pageIndex) / start.scale;
    this.isDraggingFrame = true;
    const endFrameDrag = (): void => {
      this.isDraggingFrame = false;
      this.returnTarget = null;
      this.clampAndRevealFrame();
    };
    return {
      end: endFrameDrag,
      cancel: endFrameDrag,
      move: ({ screenPoint }) =>
        viewport.setCamera({
          x: x + scaleRatio * (screenPoint.x - start.screenPoint.x),
          y: y + scaleRatio * (screenPoint.y - start.screenPoint.y),
          zoom,
        }),
    };
  }

  /** The frame's page, in dp from the top left of the strip. */
  private get pageRect(): Rect {
    return getPageScreenRect(this.viewport.layout, this.viewport.camera, this.frame.pageIndex);
  }

  private moveIntoMainView(minZoom: number): void {
    const { viewport } = this.mainView;
    const { pageId, xFraction, yFraction, zoom } = viewport.getPositionOnPage(
      viewport.insertionPageIndex,
    );
    this.viewport.setPosition({
      pageId,
      xFraction: Math.max(0, xFraction),
      yFraction: Math.min(
        1 - 2 * FIRST_LINE_FRACTION,
        Math.max(0, yFraction) + FIRST_LINE_FRACTION / zoom,
      ),
      zoom: Math.max(minZoom, MIN_ZOOM_PER_MAIN_ZOOM * zoom),
    });
  }

  /** Whether the main view shows `rect`, and no other page has its focus. */
  private isInMainView(pageIndex: number, rect: Rect): boolean {
    const { viewport } = this.mainView;
    if (pageIndex < 0 || ![-1, pageIndex].includes(viewport.focusedPageIndex)) return false;
    return containsPoint(
      viewport.screenRect,
      getRectCenter(viewport.mapRectToScreen(pageIndex, rect)),
    );
  }

  private followMainView(): void {
    const { viewport, frame, returnTarget } = this;
    const { model } = this.mainView;
    if (!viewport.isMeasured) return;
    if (
      returnTarget &&
      this.isInMainView(model.getPageIndex(returnTarget.position.pageId), returnTarget.rect)
    ) {
      this.returnTarget = null;
      viewport.setPosition(returnTarget.position);
    } else if (!this.isInMainView(frame.pageIndex, frame.rect)) {
      this.returnTarget ??= {
        position: viewport.getPositionOnPage(frame.pageIndex),
        rect: frame.rect,
      };
      this.moveIntoMainView(viewport.camera.zoom);
    }
  }

  private clampAndRevealFrame(): void {
    const { viewport, pageRect } = this;
    if (!viewport.isMeasured) return;
    this.cancelAdvance();
    const { camera, screenRect } = viewport;
    const overflowDp = clampValue(0, pageRect.y, pageRect.y + pageRect.height - screenRect.height);
    if (Math.abs(overflowDp) > 1) viewport.setCamera({ ...camera, y: camera.y + overflowDp });
    this.revealFrame();
  }

  private revealFrame(): void {
    this.mainView.viewport.revealRect(this.frame.pageIndex, this.frame.rect, 0);
  }

  private cancelAdvance(): void {
    clearTimeout(this.advanceTimer);
    this.inkEndFraction = 0;
  }

  private scheduleAdvance({ pageIndex, points }: DrawnStroke): void {
    const { viewport, pageRect } = this;
    const stripWidthDp = viewport.screenRect.width;
    const { x, width, height } = viewport.mapRectToScreen(pageIndex, getPointBounds(points));
    this.inkEndFraction = Math.max(this.inkEndFraction, (x + width) / stripWidthDp);
    if (this.inkEndFraction < ADVANCE_ZONE_START_FRACTION) return;
    const remainingFraction = (pageRect.x + pageRect.width) / stripWidthDp - 1;
    const advanceFraction = Math.min(
      remainingFraction,
      this.inkEndFraction - INK_END_FRACTION_AFTER_ADVANCE,
    );
    const shouldWrap = advanceFraction < MIN_ADVANCE_FRACTION;
    const isStem = height > MIN_STEM_HEIGHT_PER_WIDTH * width;
    this.advanceTimer = setTimeout(
      () => (shouldWrap ? this.moveToNextLine() : this.moveAlongLine(advanceFraction)),
      shouldWrap || isStem ? LONG_ADVANCE_DELAY_MS : ADVANCE_DELAY_MS,
    );
  }
}

/** Shows the strip's frame on the main canvas, where it can be dragged. */
export function createFrameHandler(zoomWindow: ZoomWindow): InputHandler {
  return {
    priority: INPUT_PRIORITY.zoomWindow,
    get dragTargets() {
      return [
        {
          ...zoomWindow.frame,
          beginDrag: (start: PagePointer) => zoomWindow.beginFrameDrag(start),
        },
      ];
    },
    renderPageLayer(layer, { pageIndex, scale }) {
      if (layer !== 'selection' || pageIndex !== zoomWindow.frame.pageIndex) return null;
      const shape = { ...zoomWindow.frame.rect, r: 4 / scale, color: PAGE_ACCENT_COLOR };
      return (
        <>
          <RoundedRect {...shape} opacity={0.08} />
          <RoundedRect {...shape} style="stroke" strokeWidth={1.5 / scale} />
        </>
      );
    },
  };
}
