import { clampValue, getRectUnion, type Point, type Rect } from '../../../domain/geometry/geometry';
import { listDrawCommands } from '../../../domain/items/itemOperations';
import type { PageItem } from '../../../domain/items/pageItems';
import { Canvas2dPainter } from '../ink/Canvas2dPainter';
import { runWithCanvas, type CanvasRuntime } from './CanvasRuntime';

const MAX_PIXELS_PER_POINT = 4;
const MAX_PIXEL_COUNT = 4_000_000;
/** Text still shows through a pixel with less alpha. */
const MIN_OPAQUE_ALPHA = 224;

/** The pixels of an area, in page points, that pen strokes and images make opaque. */
export class CoverMask {
  private constructor(
    private readonly origin: Point,
    readonly pixelsPerPoint: number,
    private readonly image: ImageData,
  ) {}

  static render(
    items: readonly PageItem[],
    rects: readonly Rect[],
    canvas: CanvasRuntime,
    readImage: (fileId: string) => Promise<Uint8Array>,
  ): Promise<CoverMask> {
    const area = getRectUnion(rects);
    const scale = Math.min(
      MAX_PIXELS_PER_POINT,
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
        if (command.kind !== 'image') continue;
        context.transform(...command.matrix);
        await canvas.drawEncodedImage(context, await readImage(command.fileId));
      }
      return new CoverMask(area, scale, context.getImageData(0, 0, width, height));
    });
  }

  isCovered(xPt: number, yPt: number): boolean {
    const { origin, pixelsPerPoint, image } = this;
    const x = clampValue((xPt - origin.x) * pixelsPerPoint, 0, image.width - 1) | 0;
    const y = clampValue((yPt - origin.y) * pixelsPerPoint, 0, image.height - 1) | 0;
    return image.data[4 * (y * image.width + x) + 3] >= MIN_OPAQUE_ALPHA;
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
}
