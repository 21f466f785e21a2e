/** Keeps every stroke of a PDF in an ink annotation whose rectangle bounds its strokes. */
import type { DocumentModel } from '../../canvas/model/DocumentModel';
import type { PageContent } from '../../canvas/model/PageContent';
import { composeChangeSets, type ChangeSet } from '../../domain/changeSet';
import { getRectUnion, inflateRect, intersectsRect } from '../../domain/geometry';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import type { Rotation } from '../../domain/pageGeometry';
import type { InkAnnotation, PageItem, Stroke } from '../../domain/pageItems';
import { createAnnotationFields } from './annotationFactory';

const MAX_PAUSE_MS = 8000;
const MAX_GAP_PT = 48;

function isInk(item: PageItem | undefined): item is InkAnnotation {
  return item?.kind === 'annotation' && item.type === 'ink';
}

/** Ascending by `zIndex`. */
export function listInkStrokes(content: PageContent, { id, rects }: InkAnnotation): Stroke[] {
  return content.strokeIndex
    .findInRect(rects[0])
    .filter(({ annotationId }) => annotationId === id)
    .sort((first, second) => first.zIndex - second.zIndex);
}

/** Accumulates the grouping changes of one page. */
class PageGrouping {
  private readonly annotationsById = new Map<string | null, InkAnnotation>();
  /** Annotations that may have shrunk. Only these need a query of their strokes. */
  private readonly staleIds = new Set<string>();
  private readonly adoptions: ChangeSet[] = [];
  private lastAdopterId: string | null = null;

  constructor(
    private readonly content: PageContent,
    private readonly rotation: Rotation,
  ) {}

  markStale(annotationId: string | null): void {
    const annotation = this.findAnnotation(annotationId);
    if (annotation === undefined) return;
    this.annotationsById.set(annotation.id, annotation);
    this.staleIds.add(annotation.id);
  }

  addStroke(stroke: Stroke): void {
    const annotation = this.findAnnotation(stroke.annotationId) ?? this.adoptStroke(stroke);
    const rect = {
      ...annotation.rects[0],
      ...getRectUnion([annotation.rects[0], getStrokeBounds(stroke)]),
    };
    this.annotationsById.set(annotation.id, {
      ...annotation,
      rects: [rect],
      updatedAt: Date.now(),
    });
  }

  buildChange(): ChangeSet {
    const updates = Array.from(this.annotationsById.values(), (annotation) => {
      const original = this.content.getItem(annotation.id);
      return {
        removed: original ? [original] : [],
        added: this.staleIds.has(annotation.id) ? this.fitToStrokes(annotation) : [annotation],
      };
    });
    return composeChangeSets([...this.adoptions, ...updates]);
  }

  private findAnnotation(annotationId: string | null): InkAnnotation | undefined {
    if (annotationId === null) return undefined;
    const item = this.annotationsById.get(annotationId) ?? this.content.getItem(annotationId);
    return isInk(item) ? item : undefined;
  }

  /** Strokes that arrive in one change, as pasted ones do, share an annotation. */
  private adoptStroke(stroke: Stroke): InkAnnotation {
    const bounds = getStrokeBounds(stroke);
    const canAdopt = (item: PageItem): item is InkAnnotation =>
      isInk(item) &&
      !this.staleIds.has(item.id) &&
      Math.abs(stroke.createdAt - item.updatedAt) <= MAX_PAUSE_MS &&
      intersectsRect(item.rects[0], inflateRect(bounds, MAX_GAP_PT));
    const adopterId = this.lastAdopterId ?? this.content.objects.findLast(canAdopt)?.id ?? null;
    const annotation = this.findAnnotation(adopterId) ?? {
      ...createAnnotationFields(
        this.content,
        [{ ...bounds, rotation: this.rotation }],
        stroke.color,
      ),
      type: 'ink',
    };
    this.lastAdopterId = annotation.id;
    this.adoptions.push({ removed: [stroke], added: [{ ...stroke, annotationId: annotation.id }] });
    return annotation;
  }

  /** Returns no annotation when it has no strokes left. */
  private fitToStrokes(annotation: InkAnnotation): InkAnnotation[] {
    const strokes = listInkStrokes(this.content, annotation);
    if (strokes.length === 0) return [];
    const rect = { ...annotation.rects[0], ...getRectUnion(strokes.map(getStrokeBounds)) };
    return [{ ...annotation, rects: [rect], color: strokes[0].color }];
  }
}

/** A `ChangeRule`. */
export function deriveInkGrouping(model: DocumentModel, { added, removed }: ChangeSet): ChangeSet {
  const groupingsByPageId = new Map<string, PageGrouping>();
  function getGrouping({ pageId }: PageItem): PageGrouping | undefined {
    const content = model.contents.getContent(pageId);
    if (content && !groupingsByPageId.has(pageId)) {
      const rotation = model.pages[model.getPageIndex(pageId)].geometry?.rotation ?? 0;
      groupingsByPageId.set(pageId, new PageGrouping(content, rotation));
    }
    return groupingsByPageId.get(pageId);
  }
  for (const item of removed) {
    if (item.kind === 'stroke') getGrouping(item)?.markStale(item.annotationId);
  }
  for (const item of added.filter(isInk)) getGrouping(item)?.markStale(item.id);
  for (const item of added) {
    if (item.kind === 'stroke') getGrouping(item)?.addStroke(item);
  }
  return composeChangeSets(
    Array.from(groupingsByPageId.values(), (grouping) => grouping.buildChange()),
  );
}
