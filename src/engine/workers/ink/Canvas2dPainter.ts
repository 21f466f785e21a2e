import type { InkCommand } from '../../../domain/drawing/drawCommands';
import type { Painter } from '../../../domain/drawing/Painter';
import { buildStrokeOutline } from '../../../domain/ink/outline';

/** Paints dense ink tiles, which have no other kind of command. */
export class Canvas2dPainter implements Pick<Painter, 'drawInk'> {
  constructor(private readonly context: OffscreenCanvasRenderingContext2D) {}

  drawInk({ path, paint: { color, opacity, blendMode } }: Omit<InkCommand, 'kind'>): void {
    const { context } = this;
    context.fillStyle = color;
    context.globalAlpha = opacity;
    context.globalCompositeOperation = blendMode === 'normal' ? 'source-over' : blendMode;
    context.beginPath();
    for (const contour of buildStrokeOutline(path)) {
      context.moveTo(contour[0], contour[1]);
      for (let index = 2; index < contour.length; index += 4) {
        context.quadraticCurveTo(
          contour[index],
          contour[index + 1],
          contour[index + 2],
          contour[index + 3],
        );
      }
    }
    context.fill();
  }
}
