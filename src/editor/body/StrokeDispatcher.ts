import type { DrawnStroke } from '../../canvas/input/pagePointer';
import type { Viewport } from '../../canvas/viewport/Viewport';
import {
  containsPoint,
  getDistance,
  getPointBounds,
  inflateRect,
} from '../../domain/geometry/geometry';
import { SLOP_DP } from '../../domain/input/pointerRouter';
import type { InputHandler } from '../tools/InputHandler';
import type { InputDispatcher } from './InputDispatcher';

/** A tap this soon after a stroke, and this near to it, is a dot of the same handwriting. */
const DOT_TIMEOUT_MS = 1200;
const DOT_DISTANCE_DP = 40;

/** Notifies a canvas's handlers of each stroke, and decides whether a short one is a tap or a dot. */
export class StrokeDispatcher {
  private currentStroke = { isReading: false, hadSelection: false };
  private previousStroke: DrawnStroke | null = null;

  constructor(
    private readonly viewport: Viewport,
    private readonly tapDispatcher: Pick<InputDispatcher, 'handleStylusTap'>,
    private readonly getHandlers: () => readonly InputHandler[],
  ) {}

  /** In reading mode the stroke may be a tap, which needs the selection, so nothing is notified yet. */
  handleStrokeStart(isReading: boolean): void {
    const hadSelection = this.getHandlers().some(({ hasSelection }) => hasSelection);
    this.currentStroke = { isReading, hadSelection };
    if (!isReading) this.notifyStrokeStart();
  }

  /** Returns false for a tap that operated or dismissed something, and must leave no dot. */
  handleStrokeEnd(stroke: DrawnStroke): boolean {
    const { isReading, hadSelection } = this.currentStroke;
    if (this.isTap(stroke)) {
      const { pageIndex, points } = stroke;
      const isDot = this.isDotOfPreviousStroke(stroke);
      const isHandled = isReading
        ? !isDot && this.tapDispatcher.handleStylusTap(pageIndex, points[0])
        : this.getHandlers().some((handler) => handler.handleInkTap?.(pageIndex, points[0], isDot));
      if (isHandled || hadSelection) return false;
    }
    if (isReading) this.notifyStrokeStart();
    for (const handler of this.getHandlers()) handler.handleStrokeEnd?.(stroke);
    this.previousStroke = stroke;
    return true;
  }

  private notifyStrokeStart(): void {
    for (const handler of this.getHandlers()) handler.handleStrokeStart?.();
  }

  private isTap({ points, pageIndex }: DrawnStroke): boolean {
    const slopPt = SLOP_DP / this.viewport.getPageScale(pageIndex);
    return points.every((point) => getDistance(points[0], point) <= slopPt);
  }

  private isDotOfPreviousStroke({ pageIndex, points, startedAt }: DrawnStroke): boolean {
    const previous = this.previousStroke;
    if (previous?.pageIndex !== pageIndex) return false;
    const endedAt = previous.startedAt + previous.points[previous.points.length - 1].timeMs;
    const marginPt = DOT_DISTANCE_DP / this.viewport.getPageScale(pageIndex);
    return (
      startedAt - endedAt < DOT_TIMEOUT_MS &&
      containsPoint(inflateRect(getPointBounds(previous.points), marginPt), points[0])
    );
  }
}
