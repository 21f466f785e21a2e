/** Keeps every stroke of a PDF in an ink annotation whose rectangle bounds its strokes. */
import type { DocumentModel } from '../../documents/DocumentModel';
import type { PageContent } from '../../documents/PageContent';
import { composeChangeSets, type ChangeSet } from '../../domain/changes/changeSet';
import { hasReplies } from '../../domain/comments/threads';
import {
  getRectCenter,
  getRectUnion,
  inflateRect,
  intersectsRect,
} from '../../domain/geometry/geometry';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { Annotation, InkAnnotation, PageItem, Stroke } from '../../domain/items/pageItems';
import { createAnnotationFields, createIconRect } from '../../domain/items/annotationFactory';
import { getItemType, isStroke } from '../../domain/items/itemOperations';
import { sticky } from '../../domain/items/sticky';

const MAX_PAUSE_MS = 8000;
const MAX_GAP_PT = 48;

function isInk(item: PageItem | undefined): item is InkAnnotation {
  return item !== undefined && getItemType(item) === 'ink';
}

/** Accumulates the grouping changes of one page. */
class PageGrouping {
  private readonly annotationsById = new Map<string | null, InkAnnotation>();
  /** Annotations that may have shrunk. Only these need a query of their strokes. */
  private readonly staleIds = new Set<string>();
  private readonly groupAssignments: ChangeSet[] = [];
  private lastAnnotationId: string | null = null;

  constructor(
    private readonly content: PageContent,
    private readonly geometry: PageGeometry | null,
  ) {}

  markStale(annotationId: string | null): void {
    const annotation = this.findAnnotation(annotationId);
    if (annotation === undefined) return;
    this.annotationsById.set(annotation.id, annotation);
    this.staleIds.add(annotation.id);
  }

  addStroke(stroke: Stroke): void {
    const annotation = this.findAnnotation(stroke.annotationId) ?? this.assignToGroup(stroke);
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
    return composeChangeSets([...this.groupAssignments, ...updates]);
  }

  private findAnnotation(annotationId: string | null): InkAnnotation | undefined {
    if (annotationId === null) return undefined;
    const item = this.annotationsById.get(annotationId) ?? this.content.getItem(annotationId);
    return isInk(item) ? item : undefined;
  }

  /** Strokes that arrive in one change, as pasted ones do, share an annotation. */
  private assignToGroup(stroke: Stroke): InkAnnotation {
    const bounds = getStrokeBounds(stroke);
    const isNearbyGroup = (item: PageItem): item is InkAnnotation =>
      isInk(item) &&
      item.author === undefined &&
      !this.staleIds.has(item.id) &&
      Math.abs(stroke.createdAt - item.updatedAt) <= MAX_PAUSE_MS &&
      intersectsRect(item.rects[0], inflateRect(bounds, MAX_GAP_PT));
    const groupId =
      this.lastAnnotationId ?? this.content.objects.findLast(isNearbyGroup)?.id ?? null;
    const annotation = this.findAnnotation(groupId) ?? {
      ...createAnnotationFields(
        this.content,
        [{ ...bounds, rotation: this.geometry?.rotation ?? 0 }],
        stroke.color,
      ),
      type: 'ink',
    };
    this.lastAnnotationId = annotation.id;
    this.groupAssignments.push({
      removed: [stroke],
      added: [{ ...stroke, annotationId: annotation.id }],
    });
    return annotation;
  }

  /** The note of a drawing without strokes becomes a sticky note. */
  private retainNote(annotation: InkAnnotation): Annotation[] {
    if (annotation.noteText === null && !hasReplies(this.content.objects, annotation.id)) return [];
    const [bounds] = annotation.rects;
    const rect = this.geometry ? createIconRect(this.geometry, getRectCenter(bounds)) : bounds;
    return [{ ...annotation, type: 'sticky', rects: [rect], color: sticky.defaultColor }];
  }

  private fitToStrokes(annotation: InkAnnotation): Annotation[] {
    const strokes = this.content.listGroupMembers(annotation);
    if (strokes.length === 0) return this.retainNote(annotation);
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
      const { geometry } = model.pages[model.getPageIndex(pageId)];
      groupingsByPageId.set(pageId, new PageGrouping(content, geometry));
    }
    return groupingsByPageId.get(pageId);
  }
  for (const item of removed.filter(isStroke)) getGrouping(item)?.markStale(item.annotationId);
  for (const item of added.filter(isInk)) getGrouping(item)?.markStale(item.id);
  for (const item of added.filter(isStroke)) getGrouping(item)?.addStroke(item);
  return composeChangeSets(
    Array.from(groupingsByPageId.values(), (grouping) => grouping.buildChange()),
  );
}
