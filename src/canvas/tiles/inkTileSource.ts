import { ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { inflateRect, intersectsRect, type Rect } from '../../domain/geometry';
import type { InkStyle } from '../../domain/ink/inkPath';
import { getStrokeCover } from '../../domain/ink/strokeGeometry';
import type { Stroke } from '../../domain/pageItems';
import { throwIfAborted } from '../../domain/task';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { InkPainter } from '../drawing/inkDrawing';
import type { InkUpdate, PageContent } from '../model/PageContent';
import { RASTER_SIZE_PX, rasteriseImage } from './rasteriser';
import { scaleRect } from './tileGrid';
import type { TileJob, TileSource } from './TileLayer';

type InkTileJob = TileJob<SkImage, InkUpdate>;

const FAINT_OPACITY = 0.18;

/** A marker tile is opaque, so that the GPU's fixed-function modulate blend multiplies it. */
const TILE_COLORS = { pen: 'transparent', marker: 'white' };

/** Returns the whole pixels that ink inside `rect` can touch, in page points. */
function getDamageRect(rect: Rect, pixelsPerPoint: number): Rect {
  const { x, y, width, height } = inflateRect(scaleRect(rect, pixelsPerPoint), 1);
  const pixelRect = {
    x: Math.floor(x),
    y: Math.floor(y),
    width: Math.ceil(width) + 1,
    height: Math.ceil(height) + 1,
  };
  return scaleRect(pixelRect, 1 / pixelsPerPoint);
}

function clipToRects(canvas: SkCanvas, rects: readonly Rect[]): void {
  const builder = Skia.PathBuilder.Make();
  for (const rect of rects) builder.addRect(rect);
  const path = builder.detach();
  canvas.clipPath(path, ClipOp.Intersect, false);
  path.dispose();
  builder.dispose();
}

/**
 * Draws one tool's strokes. A new stroke is drawn over the previous image, and any other update
 * redraws only the strokes under its bounds, so neither cost grows with the page.
 */
export class InkTileSource implements TileSource<SkImage, InkUpdate> {
  readonly tileSizePx = RASTER_SIZE_PX;

  constructor(
    private readonly content: PageContent,
    private readonly tool: InkStyle['tool'],
  ) {}

  renderTile(job: InkTileJob): Promise<SkImage | null> {
    const priority = job.isVisible ? 'visible' : 'prefetch';
    return rasteriseImage(
      job.frame.pixelRect,
      priority,
      (canvas) => this.drawTile(canvas, job),
      job.image,
    );
  }

  private async drawTile(canvas: SkCanvas, job: InkTileJob): Promise<boolean> {
    throwIfAborted(job.signal);
    const { pixelRect, pixelsPerPoint, rect } = job.frame;
    const { image } = job;
    const updates = job.takeUpdates();
    canvas.translate(-pixelRect.x, -pixelRect.y);
    canvas.clipRect(pixelRect, ClipOp.Intersect, false);
    canvas.scale(pixelsPerPoint, pixelsPerPoint);

    const damageRects = image
      ? updates
          .filter((update) => !update.isAppended)
          .flatMap(({ stroke }) => getStrokeCover(stroke))
          .map((box) => getDamageRect(box, pixelsPerPoint))
          .filter((box) => intersectsRect(box, rect))
      : [rect];
    // Queried before the first await: later changes arrive as updates of the next job.
    const damagedStrokes = this.findStrokes(damageRects);
    if (image) {
      const appendedStrokes = updates
        .filter((update) => update.isAppended)
        .map(({ stroke }) => stroke);
      await this.drawStrokes(canvas, appendedStrokes, job);
      clipToRects(canvas, damageRects);
    } else if (damagedStrokes.length === 0) {
      return false;
    }
    canvas.clear(Skia.Color(TILE_COLORS[this.tool]));
    await this.drawStrokes(canvas, damagedStrokes, job);
    return true;
  }

  private findStrokes(rects: readonly Rect[]): Stroke[] {
    const strokes = new Set<Stroke>();
    for (const rect of rects) {
      for (const stroke of this.content.strokeIndex.findInRect(rect)) {
        if (stroke.tool !== this.tool || strokes.has(stroke)) continue;
        if (getStrokeCover(stroke).some((box) => intersectsRect(box, rect))) strokes.add(stroke);
      }
    }
    return [...strokes];
  }

  private async drawStrokes(
    canvas: SkCanvas,
    strokes: Stroke[],
    { signal, frame }: InkTileJob,
  ): Promise<void> {
    const painter = new InkPainter(canvas, frame.pixelsPerPoint);
    strokes.sort((first, second) => first.zIndex - second.zIndex);
    await visitInTimeSlices(strokes, (stroke) => {
      throwIfAborted(signal);
      painter.drawStroke(stroke, this.content.isStrokeFaint(stroke) ? FAINT_OPACITY : 1);
    }).finally(() => painter.dispose());
  }
}
