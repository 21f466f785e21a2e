import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import type {
  DrawCommand,
  GroupCommand,
  ImageCommand,
  InkCommand,
  Paint,
  PathCommand,
  TextCommand,
} from '../../domain/drawing/drawCommands';
import { paintCommand, type Painter } from '../../domain/drawing/Painter';
import { isSingleLine, listFilledRects } from './pathShapes';
import { drawTransformedPicture, toSkiaMatrix } from './picture';
import { clipToRects, createPolylinePath, getCachedOutline } from './skiaPaths';

const FLATNESS_TOLERANCE_PX = 0.15;
const BLEND_MODES = {
  normal: BlendMode.SrcOver,
  multiply: BlendMode.Multiply,
  screen: BlendMode.Screen,
};

/** Returns an opaque paint of the colour of `paint` composited over white. The caller disposes it. */
export function createTintPaint({ color, opacity }: Paint, blendMode: BlendMode): SkPaint {
  'worklet';
  const tint = Skia.Color(color);
  for (let channel = 0; channel < 3; channel++) tint[channel] = 1 - opacity * (1 - tint[channel]);
  const skiaPaint = Skia.Paint();
  skiaPaint.setColor(tint);
  skiaPaint.setBlendMode(blendMode);
  return skiaPaint;
}

function createSkiaPaint(command: InkCommand | PathCommand): SkPaint {
  const { kind, paint } = command;
  // On an opaque page this equals multiply, and is a fixed-function blend of the GPU.
  if (kind === 'path' && paint.blendMode === 'multiply')
    return createTintPaint(paint, BlendMode.Modulate);
  const skiaPaint = Skia.Paint();
  skiaPaint.setColor(Skia.Color(paint.color));
  skiaPaint.setAlphaf(paint.opacity);
  skiaPaint.setBlendMode(BLEND_MODES[paint.blendMode]);
  return skiaPaint;
}

/** Paints the screen, the zoom window, ink tiles and thumbnails. */
export class SkiaPainter implements Painter {
  private readonly paintsByKey = new Map<string, SkPaint>();

  /**
   * Pass `pixelsPerPoint` when drawing to pixels, and omit it when recording a scalable picture.
   * Text and images load asynchronously, so `pictures` must hold one for each such command.
   */
  constructor(
    private readonly canvas: SkCanvas,
    private readonly pixelsPerPoint = Infinity,
    private readonly pictures?: ReadonlyMap<DrawCommand, SkPicture>,
  ) {}

  drawInk(command: InkCommand): void {
    const { path } = command;
    // The width bounds the tolerance, so that a thumbnail's dots do not collapse.
    const tolerancePt = Math.min(FLATNESS_TOLERANCE_PX / this.pixelsPerPoint, path.widthPt / 10);
    this.canvas.drawPath(getCachedOutline(path, tolerancePt), this.getPaint(command));
  }

  drawPath(command: PathCommand): void {
    const { polylines, lineWidthPt, canOmitCaps } = command;
    const paint = this.getPaint(command);
    paint.setStyle(lineWidthPt === undefined ? PaintStyle.Fill : PaintStyle.Stroke);
    if (lineWidthPt !== undefined) {
      paint.setStrokeWidth(lineWidthPt);
      paint.setStrokeCap(canOmitCaps ? StrokeCap.Butt : StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      if (isSingleLine(command)) {
        const [start, end] = polylines[0];
        return this.canvas.drawLine(start.x, start.y, end.x, end.y, paint);
      }
    }
    const rects = listFilledRects(command);
    if (rects) return rects.forEach((rect) => this.canvas.drawRect(rect, paint));
    const path = createPolylinePath(polylines);
    this.canvas.drawPath(path, paint);
    path.dispose();
  }

  drawText(command: TextCommand): void {
    this.drawPicture(command);
  }

  drawImage(command: ImageCommand): void {
    this.drawPicture(command);
  }

  drawGroup({ commands, matrix, clipRects }: GroupCommand): void {
    this.canvas.save();
    if (clipRects) clipToRects(this.canvas, clipRects);
    if (matrix) this.canvas.concat(toSkiaMatrix(matrix));
    for (const command of commands) paintCommand(this, command);
    this.canvas.restore();
  }

  dispose(): void {
    for (const paint of this.paintsByKey.values()) paint.dispose();
  }

  private getPaint(command: InkCommand | PathCommand): SkPaint {
    const { color, opacity, blendMode } = command.paint;
    const key = `${command.kind} ${color} ${opacity} ${blendMode}`;
    const paint = this.paintsByKey.get(key) ?? createSkiaPaint(command);
    this.paintsByKey.set(key, paint);
    return paint;
  }

  private drawPicture(command: TextCommand | ImageCommand): void {
    const picture = this.pictures?.get(command);
    if (!picture) throw new TypeError(`pictures has no entry for a ${command.kind} command`);
    drawTransformedPicture(this.canvas, picture, command.matrix);
  }
}

/** Draws a few commands synchronously, none of them text or an image. Page ink is drawn in tiles. */
export function drawCommands(canvas: SkCanvas, commands: readonly DrawCommand[]): void {
  const painter = new SkiaPainter(canvas);
  for (const command of commands) paintCommand(painter, command);
  painter.dispose();
}
