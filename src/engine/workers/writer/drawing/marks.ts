import { isBlendedItem } from '../../../../domain/rendering/darkRegionColor';
import { intersectsRect, type Rect } from '../../../../domain/geometry/geometry';
import { getStrokeBounds } from '../../../../domain/ink/strokeGeometry';
import type {
  Annotation,
  ImageItem,
  InkAnnotation,
  PageItem,
  Stroke,
  TextBox,
  TextMarkupAnnotation,
} from '../../../../domain/items/pageItems';

/** Strokes of one tool. */
export interface StrokeGroup {
  readonly kind: 'strokeGroup';
  readonly strokes: Stroke[];
  annotation: InkAnnotation | null;
}

/** Draws the preceding mark again, to lighten the dark regions that it lies on. */
export interface DarkRegionPass {
  readonly kind: 'darkRegionPass';
  readonly mark: StrokeGroup | TextMarkupAnnotation;
  readonly regions: readonly Rect[];
}

/** What is drawn in one step, or written as one PDF annotation. */
export type Mark =
  DarkRegionPass | StrokeGroup | ImageItem | TextBox | Exclude<Annotation, InkAnnotation>;

/** As on screen, from the bottom: images, text markup, marker, pen, icons and signatures, text boxes. */
function getLayerIndex(item: PageItem): number {
  if (item.kind === 'image') return 0;
  if ('quotedText' in item) return 1;
  if (item.kind === 'stroke') return item.tool === 'marker' ? 2 : 3;
  return item.kind === 'textBox' ? 5 : 4;
}

/** Whether adding `stroke` to `group` would put it beneath an older stroke of another colour. */
function wouldBeCovered(stroke: Stroke, group: StrokeGroup, marks: readonly Mark[]): boolean {
  if (stroke.tool === 'marker' || marks.at(-1) === group) return false;
  const coversStroke = (other: Stroke): boolean =>
    other.color !== stroke.color && intersectsRect(getStrokeBounds(other), getStrokeBounds(stroke));
  return marks
    .slice(marks.lastIndexOf(group) + 1)
    .some((mark) => mark.kind === 'strokeGroup' && mark.strokes.some(coversStroke));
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
      if (group?.strokes[0].tool !== item.tool || wouldBeCovered(item, group, marks)) {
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

export function listMarkRects(mark: DarkRegionPass['mark']): readonly Rect[] {
  return mark.kind === 'strokeGroup' ? mark.strokes.map(getStrokeBounds) : mark.rects;
}

function isBlendedMark(mark: Mark): mark is DarkRegionPass['mark'] {
  if (mark.kind === 'darkRegionPass') return false;
  return isBlendedItem(mark.kind === 'strokeGroup' ? mark.strokes[0] : mark);
}

export function addDarkRegionPasses(marks: readonly Mark[], darkRegions: readonly Rect[]): Mark[] {
  return marks.flatMap((mark): Mark[] => {
    if (darkRegions.length === 0 || !isBlendedMark(mark)) return [mark];
    const rects = listMarkRects(mark);
    const regions = darkRegions.filter((region) =>
      rects.some((rect) => intersectsRect(rect, region)),
    );
    return regions.length > 0 ? [mark, { kind: 'darkRegionPass', mark, regions }] : [mark];
  });
}
