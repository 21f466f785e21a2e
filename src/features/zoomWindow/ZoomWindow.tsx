import { RoundedRect } from '@shopify/react-native-skia';
import { reaction } from 'mobx';
import type { CanvasExtension, Drag, DrawnStroke, PagePointer } from '../../canvas/CanvasExtension';
import type { Editor } from '../../canvas/Editor';
import {
  findPageIndex,
  getMaxOffset,
  getPageScale,
  getViewAnchor,
} from '../../canvas/viewport/pageLayout';
import { Viewport } from '../../canvas/viewport/Viewport';
import { getPointBounds, type Rect } from '../../domain/geometry';
import { getLineSpacing } from '../../domain/paper';
import type { Unsubscribe } from '../../domain/task';
import { lightColors } from '../../ui/tokens';

const MAX_ZOOM = 10;
const MIN_INITIAL_ZOOM = 2.2;
/** Makes a ruled line about 60 dp tall, which suits a fingertip. */
const INITIAL_DP_PER_POINT = 2.5;
/** Long enough to lift the pen between two strokes of one letter. */
const ADVANCE_DELAY_MS = 650;
// Fractions of the strip's width.
export const ADVANCE_ZONE_START = 0.72;
const POSITION_AFTER_ADVANCE = 0.2;

/** A second, magnified view of the document that follows the handwriting along the line. */
export class ZoomWindow {
  readonly viewport: Viewport;
  private advanceTimer: ReturnType<typeof setTimeout> | undefined;

  private isFrameHeld = false;

  constructor(private readonly editor: Editor) {
    const { layout, position, currentPageIndex } = editor.viewport;
    const zoom = Math.max(
      MIN_INITIAL_ZOOM,
      INITIAL_DP_PER_POINT / getPageScale(layout, 1, currentPageIndex),
    );
    this.viewport = new Viewport(editor.model, MAX_ZOOM);
    this.viewport.setPosition({
      ...position,
      xFraction: 0,
      yFraction: Math.max(0, position.yFraction) + 0.06,
      zoom,
    });
  }

  /** The part of a page that the strip shows. */
  get frame(): { pageIndex: number; rect: Rect } {
    const { layout, camera, screenRect } = this.viewport;
    const pageIndex = findPageIndex(layout, camera, screenRect.height / 2);
    return { pageIndex, rect: this.viewport.mapRectToPage(pageIndex, screenRect) };
  }

  /** How far along the line the strip last stopped. */
  get linePercent(): number {
    const { layout, restCamera } = this.viewport;
    return Math.max(0, Math.round(100 * getViewAnchor(layout, restCamera, 0).xFraction));
  }

  /** For the strip's canvas. */
  readonly stripExtension: CanvasExtension = {
    handleStrokeStart: () => clearTimeout(this.advanceTimer),
    handleStrokeEnd: (stroke) => {
      this.advanceTimer = setTimeout(() => this.advancePast(stroke), ADVANCE_DELAY_MS);
    },
  };

  start(): Unsubscribe {
    const stopFollowing = reaction(
      () => this.viewport.restCamera,
      () =>
        this.isFrameHeld || this.editor.viewport.revealRect(this.frame.pageIndex, this.frame.rect),
    );
    return () => {
      clearTimeout(this.advanceTimer);
      stopFollowing();
      this.viewport.dispose();
    };
  }

  moveAlongLine(widthFraction: number): void {
    clearTimeout(this.advanceTimer);
    this.viewport.animateScrollBy({ x: widthFraction * this.viewport.screenRect.width, y: 0 });
  }

  moveToNextLine(): void {
    clearTimeout(this.advanceTimer);
    const { viewport, frame } = this;
    const { layout, camera } = viewport;
    const spacingPt = getLineSpacing(this.editor.model.pages[frame.pageIndex].paperStyle);
    viewport.animateScrollBy({
      x: layout.marginDp * camera.zoom - camera.x,
      y: spacingPt * viewport.getPageScale(frame.pageIndex),
    });
  }

  beginFrameDrag(start: PagePointer): Drag {
    const { viewport } = this;
    const { x, y, zoom } = viewport.camera;
    const ratio = viewport.getPageScale(start.pageIndex) / start.scale;
    this.isFrameHeld = true;
    const releaseFrame = (): void => {
      this.isFrameHeld = false;
    };
    return {
      end: releaseFrame,
      cancel: releaseFrame,
      move: ({ screenPoint }) =>
        viewport.setCamera({
          x: x + ratio * (screenPoint.x - start.screenPoint.x),
          y: y + ratio * (screenPoint.y - start.screenPoint.y),
          zoom,
        }),
    };
  }

  private advancePast({ pageIndex, points }: DrawnStroke): void {
    const { layout, camera, screenRect } = this.viewport;
    const { x, width } = this.viewport.mapRectToScreen(pageIndex, getPointBounds(points));
    const endFraction = (x + width) / screenRect.width;
    if (endFraction < ADVANCE_ZONE_START) return;
    const remainingFraction =
      (getMaxOffset(layout, camera.zoom).x - layout.marginDp * camera.zoom - camera.x) /
      screenRect.width;
    if (remainingFraction < 0.05) this.moveToNextLine();
    else this.moveAlongLine(Math.min(remainingFraction, endFraction - POSITION_AFTER_ADVANCE));
  }
}

/** Shows the strip's frame on the main canvas, where it can be dragged. */
export function createFrameExtension(zoomWindow: ZoomWindow): CanvasExtension {
  return {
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
      const shape = { ...zoomWindow.frame.rect, r: 4 / scale, color: lightColors.accent };
      return (
        <>
          <RoundedRect {...shape} opacity={0.08} />
          <RoundedRect {...shape} style="stroke" strokeWidth={1.5 / scale} />
        </>
      );
    },
  };
}
