import RBush, { type BBox } from 'rbush';
import { getPointBounds, inflateRect, type Rect, type Segment } from '../geometry/geometry';
import type { Stroke } from './pageItems';
import { getStrokeBounds, isStrokeNearSegment } from '../ink/strokeGeometry';

interface IndexEntry extends BBox {
  readonly stroke: Stroke;
}

/** Answers spatial queries over the strokes of one page. */
export class StrokeIndex {
  private readonly tree = new RBush<IndexEntry>();
  private readonly entriesById = new Map<string, IndexEntry>();

  get size(): number {
    return this.entriesById.size;
  }

  /** The bounding box of all strokes, or null if there are none. */
  get bounds(): Rect | null {
    const { minX, minY, maxX, maxY } = this.tree.toJSON() as BBox;
    return this.size > 0 ? { x: minX, y: minY, width: maxX - minX, height: maxY - minY } : null;
  }

  getStroke(strokeId: string): Stroke | undefined {
    return this.entriesById.get(strokeId)?.stroke;
  }

  listStrokes(): Stroke[] {
    return Array.from(this.entriesById.values(), ({ stroke }) => stroke);
  }

  /** A stroke replaces an indexed one with the same ID. */
  addStrokes(strokes: readonly Stroke[]): void {
    const entries = strokes.map((stroke) => {
      this.removeStroke(stroke.id);
      const { x, y, width, height } = getStrokeBounds(stroke);
      const entry = { minX: x, minY: y, maxX: x + width, maxY: y + height, stroke };
      this.entriesById.set(stroke.id, entry);
      return entry;
    });
    this.tree.load(entries);
  }

  removeStroke(strokeId: string): void {
    const entry = this.entriesById.get(strokeId);
    if (!entry) return;
    this.tree.remove(entry);
    this.entriesById.delete(strokeId);
  }

  /** Returns the strokes whose bounds intersect the rectangle, in no particular order. */
  findStrokesInRect({ x, y, width, height }: Rect): Stroke[] {
    return this.tree
      .search({ minX: x, minY: y, maxX: x + width, maxY: y + height })
      .map(({ stroke }) => stroke);
  }

  /** Returns the strokes whose ink is within `radiusPt` of `segment`. */
  findIntersectingStrokes(segment: Segment, radiusPt: number): Stroke[] {
    const bounds = inflateRect(getPointBounds([segment.start, segment.end]), radiusPt);
    return this.findStrokesInRect(bounds).filter((stroke) =>
      isStrokeNearSegment(stroke, segment, radiusPt),
    );
  }
}
