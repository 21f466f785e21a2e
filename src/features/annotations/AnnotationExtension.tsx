import { Rect as RectShape } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type {
  CanvasExtension,
  Drag,
  DragTarget,
  PageLayerName,
  PagePointer,
  RenderedPage,
} from '../../canvas/CanvasExtension';
import { SelectionDrag } from '../../canvas/selection/SelectionDrag';
import { getRectUnion, inflateRect } from '../../domain/geometry';
import type { Annotation } from '../../domain/pageItems';
import { lightColors } from '../../ui/tokens';
import { AnnotationLayer } from './AnnotationLayer';
import { AnnotationMenu } from './AnnotationMenu';
import type { AnnotationStore } from './AnnotationStore';
import { isAnnotation, isTextMarkupType } from './annotationTypes';
import { findAnnotationAt } from './findAnnotationAt';

const ICON_DRAG_MARGIN_DP = 8;
const FRAME_MARGIN_DP = 3;

/** Draws annotations, activates a tapped one, and drags sticky notes and insert markers. */
export class AnnotationExtension implements CanvasExtension {
  constructor(private readonly annotations: AnnotationStore) {}

  get dragTargets(): DragTarget[] {
    const { tools, viewport, model } = this.annotations.editor;
    if (tools.activeTool !== 'read' || !viewport.isAtRest) return [];
    return viewport.listPageIndexes().flatMap((pageIndex) =>
      (model.contents.getContent(model.pages[pageIndex].id)?.objects ?? [])
        .filter(isAnnotation)
        .filter(({ type }) => type === 'sticky' || type === 'handwrittenInsert')
        .map((annotation) => ({
          pageIndex,
          rect: inflateRect(
            annotation.rects[0],
            ICON_DRAG_MARGIN_DP / viewport.getPageScale(pageIndex),
          ),
          beginDrag: (pointer) => this.beginIconDrag(annotation, pointer),
        })),
    );
  }

  handleTap({ pageId, point, scale }: PagePointer): boolean {
    const { annotations } = this;
    const { activeTool } = annotations.editor.tools;
    if (activeTool !== 'read' && !isTextMarkupType(activeTool)) return false;
    const content = annotations.editor.model.contents.getContent(pageId);
    const hit = content ? findAnnotationAt(content, point, scale) : null;
    const previous = annotations.activeAnnotation;
    // A second tap passes through text markup, to a link beneath it.
    const isSecondTap = hit !== null && hit === previous && isTextMarkupType(hit.type);
    annotations.activateAnnotation(isSecondTap ? null : hit);
    return !isSecondTap && (hit ?? previous) !== null;
  }

  renderPageLayer(layer: PageLayerName, { pageId, content, scale }: RenderedPage): ReactNode {
    if (layer === 'markup' || layer === 'objects')
      return <AnnotationLayer content={content} layer={layer} />;
    if (layer !== 'selection') return null;
    const { activeAnnotation, editor } = this.annotations;
    if (activeAnnotation?.pageId !== pageId || editor.selection.frame) return null;
    const rect = inflateRect(getRectUnion(activeAnnotation.rects), FRAME_MARGIN_DP / scale);
    return (
      <RectShape rect={rect} style="stroke" strokeWidth={1.2 / scale} color={lightColors.accent} />
    );
  }

  renderOverlay(): ReactNode {
    const { activeAnnotation, noteEditAnnotation, editor } = this.annotations;
    if (!activeAnnotation || noteEditAnnotation || editor.selection.isDragging) return null;
    return <AnnotationMenu annotations={this.annotations} annotation={activeAnnotation} />;
  }

  private beginIconDrag(annotation: Annotation, start: PagePointer): Drag {
    const { editor } = this.annotations;
    this.annotations.activateAnnotation(annotation);
    const drag = new SelectionDrag(editor, start, annotation.rects[0], null);
    const finishDrag = (outcome: 'end' | 'cancel'): void => {
      drag[outcome]();
      editor.selection.setDragging(false);
    };
    return {
      move: (pointer) => drag.move(pointer),
      end: () => finishDrag('end'),
      cancel: () => finishDrag('cancel'),
    };
  }
}
