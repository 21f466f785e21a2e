import { BlendMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import {
  containsPoint,
  getRectCenter,
  getRectIntersection,
  getRectUnion,
  inflateRect,
  intersectsRect,
  scaleRect,
  translateRect,
  type Point,
  type Rect,
} from '../../domain/geometry/geometry';
import type { DrawCommand } from '../../domain/drawing/drawCommands';
import type { PaperStyle } from '../../domain/entities';
import { paintCommand } from '../../domain/drawing/Painter';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import type { ItemLayer } from '../../domain/items/ItemDefinition';
import { getItemLayer, listItemPartBounds } from '../../domain/items/itemOperations';
import type { Stroke } from '../../domain/items/pageItems';
import { buildDisplayList } from '../../domain/rendering/displayList';
import { adaptItemsToPaper } from '../../domain/rendering/paperCommands';
import type { ReplayTime } from '../../domain/rendering/StrokeTimeline';
import { throwIfAborted } from '../../domain/task';
import { runInTimeSlice, visitInTimeSlices } from '../../domain/timeSlices';
import type { InkRun } from '../../engine/rpc/inkMethods';
import { SkiaPainter } from '../drawing/SkiaPainter';
import { clipToRects } from '../drawing/skiaPaths';
import type { InkUpdate, PageContent } from '../../documents/PageContent';
import { patchImage, saveImage } from './patchImage';
import { rasteriseImage } from './rasteriser';
import { RestorePoints } from './RestorePoints';
import { expandToPixelGrid, type TileFrame } from './tileGrid';
import type { TileJob, TilePatch, TileSource } from './TileLayer';
import { decodeTile, type TileServices } from './tileServices';

type InkTileJob = TileJob<SkImage, InkUpdate>;

/** Rectangles are in pixels from the page's origin, as `TileFrame.pixelRect` is. */
interface DrawingPlan {
  readonly strokes: Stroke[];
  /** The part of the tile to return. */
  readonly pixelRect: Rect;
  readonly isPatch: boolean;
  /** Draws the pixels beneath `strokes`. Without it, they have the background colour. */
  readonly drawBackdrop?: (canvas: SkCanvas) => void;
}

interface PatchPlan {
  readonly strokes: Stroke[];
  /** The parts of the previous image that are replaced. */
  readonly damageRects: readonly Rect[];
  /** True draws `strokes` over the previous image, and false over the background colour. */
  readonly isAppended: boolean;
}

interface ImageRecord {
  /** The part of the tile that the image holds. The rest has the background colour. */
  readonly pixelRect: Rect;
  /** The part of the tile that can have ink. */
  readonly inkPixelRect: Rect;
  /** The `PageContent.inkRevision` that the image shows. */
  readonly inkRevision: number;
}

interface SavedTile {
  readonly createImage: () => SkImage;
  readonly record: ImageRecord;
}

const ANTI_ALIASING_MARGIN_PX = 2;
const TILE_SIZE_PX = 512;
/** Beyond this, redrawing the entire tile costs less than finding and replacing each part. */
const MAX_PATCH_UPDATE_COUNT = 32;
/** Fewer strokes take less time to draw than their image takes to cross the bridge. */
const MAX_SKIA_STROKE_COUNTS = { tile: 200, patch: 32 };
const ENGINE_TIMEOUT_MS = 2000;

/** Returns the pixels of a tile that drawing or removing `stroke` can change. */
function listDamageRects(stroke: Stroke, { pixelRect, pixelsPerPoint }: TileFrame): Rect[] {
  return listItemPartBounds(stroke).flatMap((bounds) => {
    const damageRect = expandToPixelGrid(inflateRect(scaleRect(bounds, pixelsPerPoint), 1));
    return getRectIntersection(damageRect, pixelRect) ?? [];
  });
}

/** Returns null if none of `strokes` reaches the tile. */
function getInkPixelRect(strokes: readonly Stroke[], frame: TileFrame): Rect | null {
  if (strokes.length === 0) return null;
  const inkRect = scaleRect(getRectUnion(strokes.map(getStrokeBounds)), frame.pixelsPerPoint);
  const marginRect = expandToPixelGrid(inflateRect(inkRect, ANTI_ALIASING_MARGIN_PX));
  return getRectIntersection(marginRect, frame.pixelRect);
}

function mapRectToImage(rect: Rect, { pixelRect: { x, y } }: TileFrame): Rect {
  return translateRect(rect, { x: -x, y: -y });
}

function copyImageRects(
  canvas: SkCanvas,
  image: SkImage,
  origin: Point,
  rects: readonly Rect[],
): void {
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  canvas.save();
  clipToRects(canvas, rects);
  canvas.drawImage(image, origin.x, origin.y, paint);
  canvas.restore();
  paint.dispose();
}

function groupIntoRuns(commands: readonly DrawCommand[]): InkRun[] {
  const runs: InkRun[] = [];
  let run: InkRun | undefined;
  for (const command of commands) {
    if (command.kind !== 'ink') continue;
    const { path, paint } = command;
    const { tool, widthPt, encodedPoints } = path;
    if (
      run?.tool !== tool ||
      run.widthPt !== widthPt ||
      run.paint.color !== paint.color ||
      run.paint.opacity !== paint.opacity
    ) {
      run = { tool, widthPt, paint, encodedPaths: [] };
      runs.push(run);
    }
    run.encodedPaths.push(encodedPoints);
  }
  return runs;
}

/** Decodes the points only of a stroke that is centred outside `rect`. */
function canHaveInkInRect(stroke: Stroke, rect: Rect): boolean {
  return (
    containsPoint(rect, getRectCenter(getStrokeBounds(stroke))) ||
    listItemPartBounds(stroke).some((box) => intersectsRect(box, rect))
  );
}

/**
 * Draws one layer's strokes. A new stroke is drawn over the previous image, and any other update
 * redraws only the strokes under its bounds, so neither cost grows with the page. The engine's
 * workers draw a tile, or a patch of it, that has many strokes. An image is cropped to its ink
 * until it is patched.
 */
export class InkTileSource implements TileSource<SkImage, InkUpdate> {
  readonly tileSizePx = TILE_SIZE_PX;
  private readonly recordsByImage = new WeakMap<SkImage, ImageRecord>();
  private readonly restorePoints = new RestorePoints<SavedTile>();

  constructor(
    private readonly services: TileServices,
    private readonly content: PageContent,
    private readonly layer: ItemLayer,
    private readonly backgroundColor: string,
    private readonly getTime: () => ReplayTime | null,
    private readonly paperStyle: PaperStyle | null,
  ) {}

  renderTile(job: InkTileJob): Promise<SkImage | null> {
    // All strokes are queried in one task: later changes arrive as updates of the next job.
    return runInTimeSlice(async () => {
      throwIfAborted(job.signal);
      const updates = job.takeUpdates();
      const { inkRevision } = this.content;
      const savedTile = this.findSavedTile(job, updates);
      if (savedTile)
        return this.recordImage(savedTile.createImage(), { ...savedTile.record, inkRevision });
      if (job.image && updates.length <= MAX_PATCH_UPDATE_COUNT) {
        const plan = this.planPatch(job.frame, updates);
        return plan ? this.renderPatch(plan, job, job.image, inkRevision) : job.image;
      }
      const strokes = this.findTileStrokes(job.frame);
      const pixelRect = getInkPixelRect(strokes, job.frame);
      if (!pixelRect) return null;
      const image = await this.renderPlan({ strokes, pixelRect, isPatch: false }, job);
      return this.recordImage(image, { pixelRect, inkPixelRect: pixelRect, inkRevision });
    });
  }

  /** Returns the part of `patch` that can have ink. The rest need not be drawn in each frame. */
  cropToInk({ image, frame, rect }: TilePatch<SkImage>): TilePatch<SkImage> | null {
    const { pixelRect, inkPixelRect } = this.getRecord(image);
    const pointsPerPixel = 1 / frame.pixelsPerPoint;
    const inkRect = getRectIntersection(rect, scaleRect(inkPixelRect, pointsPerPixel));
    const imageFrame = { ...frame, pixelRect, rect: scaleRect(pixelRect, pointsPerPixel) };
    return inkRect && { image, frame: imageFrame, rect: inkRect };
  }

  private getRecord(image: SkImage): ImageRecord {
    const record = this.recordsByImage.get(image);
    if (!record) throw new TypeError('image is not a result of renderTile');
    return record;
  }

  private recordImage(image: SkImage, record: ImageRecord): SkImage {
    this.recordsByImage.set(image, record);
    return image;
  }

  private findSavedTile({ frame, image }: InkTileJob, updates: InkUpdate[]): SavedTile | null {
    const current = image && {
      inkRevision: this.getRecord(image).inkRevision,
      saveState: () => ({ createImage: saveImage(image), record: this.getRecord(image) }),
    };
    return this.restorePoints.trackUpdates(frame.key, updates, current);
  }

  /** Returns null when no update changes a pixel of the tile. */
  private planPatch(frame: TileFrame, updates: readonly InkUpdate[]): PatchPlan | null {
    const damageRects = updates.flatMap(({ stroke }) => listDamageRects(stroke, frame));
    if (damageRects.length === 0) return null;
    const isAppended = updates.every((update) => update.isAppended);
    const strokes = isAppended
      ? updates.map(({ stroke }) => stroke)
      : this.findStrokes(damageRects.map((rect) => scaleRect(rect, 1 / frame.pixelsPerPoint)));
    return { strokes, damageRects, isAppended };
  }

  private async renderPatch(
    { strokes, damageRects, isAppended }: PatchPlan,
    job: InkTileJob,
    previousImage: SkImage,
    inkRevision: number,
  ): Promise<SkImage> {
    const { frame, signal } = job;
    const previous = this.getRecord(previousImage);
    const pixelRect = getRectUnion(damageRects);
    const drawBackdrop = (canvas: SkCanvas): void =>
      copyImageRects(canvas, previousImage, previous.pixelRect, damageRects);
    const patch = await this.renderPlan(
      { strokes, pixelRect, isPatch: true, drawBackdrop: isAppended ? drawBackdrop : undefined },
      job,
    );
    try {
      // An abort has disposed `previousImage`.
      throwIfAborted(signal);
      const image = patchImage(
        { rect: frame.pixelRect, backgroundColor: this.backgroundColor },
        { image: previousImage, rect: previous.pixelRect },
        { image: patch, rect: pixelRect },
        damageRects,
      );
      const inkPixelRect = getRectUnion(
        [previous.inkPixelRect, getInkPixelRect(strokes, frame) ?? []].flat(),
      );
      return this.recordImage(image, { pixelRect: frame.pixelRect, inkPixelRect, inkRevision });
    } finally {
      patch.dispose();
    }
  }

  private renderPlan(plan: DrawingPlan, job: InkTileJob): Promise<SkImage> {
    const isDense = plan.strokes.length > MAX_SKIA_STROKE_COUNTS[plan.isPatch ? 'patch' : 'tile'];
    const renderWithSkia = (): Promise<SkImage> => this.renderWithSkia(plan, job);
    // Ink must show even when the engine has failed.
    return isDense && !plan.drawBackdrop
      ? this.renderInEngine(plan, job).catch(renderWithSkia)
      : renderWithSkia();
  }

  private findCandidates(rect: Rect): Stroke[] {
    const strokes = this.content.strokeIndex.findStrokesInRect(rect);
    return strokes.filter((stroke) => getItemLayer(stroke) === this.layer);
  }

  /** The engine clips a stroke in less time than this thread takes to decode it. */
  private findTileStrokes({ rect }: TileFrame): Stroke[] {
    const strokes = this.findCandidates(rect);
    return strokes.length > MAX_SKIA_STROKE_COUNTS.tile
      ? strokes
      : strokes.filter((stroke) => canHaveInkInRect(stroke, rect));
  }

  private findStrokes(rects: readonly Rect[]): Stroke[] {
    const strokes = new Set<Stroke>();
    for (const rect of rects) {
      for (const stroke of this.findCandidates(rect)) {
        if (!strokes.has(stroke) && canHaveInkInRect(stroke, rect)) strokes.add(stroke);
      }
    }
    return [...strokes];
  }

  private listCommands(strokes: Stroke[]): DrawCommand[] {
    return buildDisplayList(adaptItemsToPaper(strokes, this.paperStyle), this.getTime());
  }

  private async renderInEngine(
    { strokes, pixelRect }: DrawingPlan,
    job: InkTileJob,
  ): Promise<SkImage> {
    const { pixelsPerPoint } = job.frame;
    const runs = groupIntoRuns(this.listCommands(strokes));
    const request = { pixelRect, pixelsPerPoint, backgroundColor: this.backgroundColor, runs };
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), ENGINE_TIMEOUT_MS);
    job.signal.addEventListener('abort', () => controller.abort());
    const tile = await this.services.pdfEngine
      .callService('ink', 'renderInkTile', request, {
        priority: job.priority,
        signal: controller.signal,
      })
      .finally(() => clearTimeout(timer));
    return decodeTile(this.services, tile);
  }

  /** A patch is cut from a surface of the tile's size, because a clip changes the anti-aliasing. */
  private renderWithSkia(plan: DrawingPlan, job: InkTileJob): Promise<SkImage> {
    const { frame, priority, signal } = job;
    const drawTile = async (canvas: SkCanvas): Promise<void> => {
      canvas.clear(Skia.Color(this.backgroundColor));
      canvas.translate(-frame.pixelRect.x, -frame.pixelRect.y);
      plan.drawBackdrop?.(canvas);
      canvas.scale(frame.pixelsPerPoint, frame.pixelsPerPoint);
      const painter = new SkiaPainter(canvas, frame.pixelsPerPoint);
      await visitInTimeSlices(this.listCommands(plan.strokes), (command) => {
        throwIfAborted(signal);
        paintCommand(painter, command);
      }).finally(() => painter.dispose());
    };
    const cropRect = mapRectToImage(plan.pixelRect, frame);
    return rasteriseImage(frame.pixelRect, drawTile, { priority, signal, cropRect });
  }
}
