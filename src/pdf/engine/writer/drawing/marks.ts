import type {
  Annotation,
  ImageItem,
  InkAnnotation,
  PageItem,
  Stroke,
  TextBox,
} from '../../../../domain/pageItems';

/** Strokes of one tool. */
export interface StrokeGroup {
  readonly kind: 'strokeGroup';
  readonly strokes: Stroke[];
  annotation: InkAnnotation | null;
}

/** What is drawn in one step, or written as one PDF annotation. */
export type Mark = StrokeGroup | ImageItem | TextBox | Exclude<Annotation, InkAnnotation>;

/** As on screen, from the bottom: images, text markup, marker, pen, everything else. */
function getLayerIndex(item: PageItem): number {
  if (item.kind === 'image') return 0;
  if ('quotedText' in item) return 1;
  if (item.kind === 'stroke') return item.tool === 'marker' ? 2 : 3;
  return 4;
}

/**
 * Returns the marks of a page in drawing order. An ink annotation with both tools becomes two
 * groups, because they lie in different layers; the upper one has the annotation and its note.
 */
export function listMarks(items: readonly PageItem[], groupBy: 'tool' | 'annotation'): Mark[] {
  const marks: Mark[] = [];
  const lastGroups = new Map<string | null, StrokeGroup>();
  const sortedItems = [...items].sort(
    (first, second) => getLayerIndex(first) - getLayerIndex(second) || first.zIndex - second.zIndex,
  );
  for (const item of sortedItems) {
    if (item.kind === 'formValue') {
      throw new RangeError(`item.kind "${item.kind}" cannot be exported`);
    } else if (item.kind === 'stroke') {
      const key = groupBy === 'annotation' ? item.annotationId : null;
      let group = lastGroups.get(key);
      if (group?.strokes[0].tool !== item.tool) {
        group = { kind: 'strokeGroup', strokes: [], annotation: null };
        lastGroups.set(key, group);
        marks.push(group);
      }
      group.strokes.push(item);
    } else if (item.kind === 'annotation' && item.type === 'ink') {
      const group = lastGroups.get(item.id);
      if (group) group.annotation = item;
    } else {
      marks.push(item);
    }
  }
  return marks;
}
