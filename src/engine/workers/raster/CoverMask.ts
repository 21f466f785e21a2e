import type { PathCommand } from '../../../domain/drawing/drawCommands';
import { clampValue, getRectUnion, type Rect } from '../../../domain/geometry/geometry';
import { listDrawCommands } from '../../../domain/items/itemOperations';
import type { PageItem } from '../../../domain/items/pageItems';
import { Canvas2dPainter } from '../ink/Canvas2dPainter';
import { listSolidRects } from '../rendering/findOpaqueRects';
import { runWithCanvas, type CanvasContext, type CanvasRuntime } from './CanvasRuntime';

const MAX_PIXELS_PER_POINT = 4;
const MAX_PIXEL_COUNT = 4_000_000;
/** Text still shows through a pixel with less alpha. */
const MIN_OPAQUE_ALPHA = 224;

function drawPath(context: CanvasContext, { polylines, paint, lineWidthPt }: PathCommand): void {
  context.globalAlpha = paint.opacity;
  context.beginPath();
  for (const points of polylines)
    points.forEach(({ x, y }, index) => (index > 0 ? context.lineTo(x, y) : context.moveTo(x, y)));
  if (!lineWidthPt) return context.fill();
  Object.assign(context, { lineWidth: lineWidthPt, lineCap: 'round', lineJoin: 'round' });
  context.stroke();
}

/** The pixels of an area, in page points, that the strokes, paths and images of items make opaque. */
export class CoverMask {
  private constructor(
    private readonly area: Rect,
    readonly pixelsPerPoint: number,
    private readonly image: ImageData,
  ) {}

  static render(
    items: readonly PageItem[],
    rects: readonly Rect[],
    canvas: CanvasRuntime,
    readImage: (fileId: string) => Promise<Uint8Array>,
    maxPixelsPerPoint = MAX_PIXELS_PER_POINT,
  ): Promise<CoverMask> {
    const area = getRectUnion(rects);
    const scale = Math.min(
      maxPixelsPerPoint,
      Math.sqrt(MAX_PIXEL_COUNT / (area.width * area.height)),
    );
    const [width, height] = [area.width, area.height].map(
      (sidePt) => Math.ceil(sidePt * scale) || 1,
    );
    return runWithCanvas(canvas, { width, height }, async (context) => {
      const painter = new Canvas2dPainter(context);
      for (const command of items.flatMap(listDrawCommands)) {
        context.setTransform(scale, 0, 0, scale, -area.x * scale, -area.y * scale);
        if (command.kind === 'ink') painter.drawInk(command);
        if (command.kind === 'path') drawPath(context, command);
        if (command.kind !== 'image') continue;
        context.globalAlpha = 1;
        context.transform(...command.matrix);
        await canvas.drawEncodedImage(context, await readImage(command.fileId));
      }
      return new CoverMask(area, scale, context.getImageData(0, 0, width, height));
    });
  }

  isCovered(xPt: number, yPt: number): boolean {
    const { area, pixelsPerPoint, image } = this;
    const x = clampValue((xPt - area.x) * pixelsPerPoint, 0, image.width - 1) | 0;
    const y = clampValue((yPt - area.y) * pixelsPerPoint, 0, image.height - 1) | 0;
    return this.isOpaque(y * image.width + x);
  }

  listSolidRects(minThicknessPt: number): Rect[] {
    const { area, pixelsPerPoint, image } = this;
    const [width, height] = [image.width / pixelsPerPoint, image.height / pixelsPerPoint];
    const isOpaque = (index: number): boolean => this.isOpaque(index);
    return listSolidRects({ ...area, width, height }, image, isOpaque, minThicknessPt);
  }

  /** Returns the covered fraction of `rect`. */
  measureCoverage({ x, y, width, height }: Rect): number {
    const stepPt = 1 / this.pixelsPerPoint;
    let [coveredCount, sampleCount] = [0, 0];
    for (let sampleY = y; sampleY <= y + height; sampleY += stepPt) {
      for (let sampleX = x; sampleX <= x + width; sampleX += stepPt, sampleCount++) {
        if (this.isCovered(sampleX, sampleY)) coveredCount++;
      }
    }
    return coveredCount / sampleCount;
  }

  private isOpaque(pixelIndex: number): boolean {
    return this.image.data[4 * pixelIndex + 3] >= MIN_OPAQUE_ALPHA;
  }
}
