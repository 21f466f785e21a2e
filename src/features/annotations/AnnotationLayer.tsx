import type { SkCanvas } from '@shopify/react-native-skia';
import { compareShallow, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import type { RenderedPage } from '../../canvas/CanvasExtension';
import { Drawing } from '../../canvas/drawing/Drawing';
import type { Annotation } from '../../domain/items/pageItems';
import { drawAnnotationObject, drawNoteBadge, drawTextMarkup } from './annotationDrawing';
import { isAnnotation, isTextMarkupType } from '../../editor/annotationTypes';
import type { CommentCache } from './CommentCache';

interface AnnotationLayerProps extends Pick<RenderedPage, 'content' | 'getDarkRegions'> {
  readonly layer: 'markup' | 'objects';
}

function isInLayer({ type, noteText }: Annotation, layer: AnnotationLayerProps['layer']): boolean {
  if (layer === 'markup') return isTextMarkupType(type);
  return noteText !== null || (type !== 'ink' && !isTextMarkupType(type));
}

/** One picture per page and layer, which a new stroke on the page does not record again. */
export const AnnotationLayer = observer(function AnnotationLayer({
  content,
  getDarkRegions,
  layer,
}: AnnotationLayerProps): ReactNode {
  const annotations = useMemo(
    () =>
      computed(
        () => content.objects.filter(isAnnotation).filter((item) => isInLayer(item, layer)),
        { equals: compareShallow },
      ),
    [content, layer],
  ).get();

  function drawAnnotations(canvas: SkCanvas): void {
    for (const annotation of annotations) {
      if (layer === 'objects') drawAnnotationObject(canvas, annotation);
      else if ('quotedText' in annotation) drawTextMarkup(canvas, annotation, getDarkRegions);
    }
  }

  return annotations.length > 0 && <Drawing draw={drawAnnotations} />;
});

/** Shows which of other apps' marks have a comment. A sticky note has an icon of its own. */
export const CommentBadgeLayer = observer(function CommentBadgeLayer({
  comments,
  pageIndex,
}: {
  readonly comments: CommentCache;
  readonly pageIndex: number;
}): ReactNode {
  const marks = (comments.getComments(pageIndex) ?? []).filter(({ type }) => type !== 'sticky');
  return (
    marks.length > 0 && (
      <Drawing draw={(canvas) => marks.forEach((mark) => drawNoteBadge(canvas, mark))} />
    )
  );
});
