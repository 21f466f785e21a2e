import { Rect as RectShape } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type {
  CanvasExtension,
  Drag,
  DragTarget,
  PageLayerName,
  RenderedPage,
} from '../../canvas/CanvasExtension';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { Drawing } from '../../canvas/drawing/Drawing';
import { SelectionDrag } from '../../canvas/selection/SelectionDrag';
import { getRectUnion, inflateRect, type Rect } from '../../domain/geometry/geometry';
import type { Annotation } from '../../domain/items/pageItems';
import { lightColors } from '../../ui/theme/tokens';
import { drawAnnotationObject } from './annotationDrawing';
import { AnnotationLayer, CommentBadgeLayer } from './AnnotationLayer';
import { AnnotationMenu } from './AnnotationMenu';
import type { AnnotationStore } from './AnnotationStore';
import { isAnnotation, isIconAnnotation, isTextMarkupType } from '../../editor/annotationTypes';
import { hasHiddenText, type CommentCache } from './CommentCache';
import { CommentPopover } from './CommentPopover';
import { MarkTapCycle } from './MarkTapCycle';

const ICON_DRAG_MARGIN_DP = 8;
const FRAME_MARGIN_DP = 3;

function renderFrame(rects: readonly Rect[], scale: number): ReactNode {
  const rect = inflateRect(getRectUnion(rects), FRAME_MARGIN_DP / scale);
  return (
    <RectShape rect={rect} style="stroke" strokeWidth={1.2 / scale} color={lightColors.accent} />
  );
}

/** Draws annotations, activates a tapped one, and drags sticky notes and insert markers. */
export class AnnotationExtension implements CanvasExtension {
  private readonly tapCycle: MarkTapCycle;

  constructor(
    private readonly annotations: AnnotationStore,
    private readonly comments: CommentCache,
  ) {
    this.tapCycle = new MarkTapCycle(annotations, comments);
  }

  get dragTargets(): DragTarget[] {
    const { tools, viewport, model } = this.annotations.editor;
    if (tools.activeTool !== 'read' || !viewport.isAtRest) return [];
    return viewport.listPageIndexes().flatMap((pageIndex) =>
      (model.contents.getContent(model.pages[pageIndex].id)?.objects ?? [])
        .filter(isAnnotation)
        .filter(isIconAnnotation)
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

  handleTap(pointer: PagePointer): boolean {
    const { activeTool } = this.annotations.editor.tools;
    if (activeTool === 'review') return this.tapCycle.handleIconTap(pointer);
    return (
      (activeTool === 'read' || isTextMarkupType(activeTool)) && this.tapCycle.handleTap(pointer)
    );
  }

  renderPageLayer(layer: PageLayerName, page: RenderedPage): ReactNode {
    const { pageId, pageIndex, content, scale } = page;
    if (layer === 'markup')
      return (
        <AnnotationLayer content={content} getDarkRegions={page.getDarkRegions} layer={layer} />
      );
    if (layer === 'objects') {
      return (
        <>
          <CommentBadgeLayer comments={this.comments} pageIndex={pageIndex} />
          <AnnotationLayer content={content} getDarkRegions={page.getDarkRegions} layer={layer} />
        </>
      );
    }
    if (layer !== 'selection') return null;
    const { activeAnnotation, activeComments, noteEditAnnotation, editor } = this.annotations;
    if (noteEditAnnotation?.pageId === pageId && !content.getItem(noteEditAnnotation.id))
      return <Drawing draw={(canvas) => drawAnnotationObject(canvas, noteEditAnnotation)} />;
    if (activeComments.at(0)?.pageIndex === pageIndex)
      return renderFrame(
        activeComments.flatMap(({ rects }) => rects),
        scale,
      );
    if (activeAnnotation?.pageId !== pageId || editor.selection.frame) return null;
    return renderFrame(activeAnnotation.rects, scale);
  }

  renderOverlay(): ReactNode {
    const { activeAnnotation, activeComments, noteEditAnnotation, editor } = this.annotations;
    const comments = activeComments.filter(hasHiddenText);
    if (comments.length > 0) {
      return (
        <CommentPopover
          viewport={editor.viewport}
          comments={comments}
          onClose={() => this.annotations.activateAnnotation(null)}
        />
      );
    }
    if (!activeAnnotation || noteEditAnnotation || editor.selection.isDragging) return null;
    return <AnnotationMenu annotations={this.annotations} annotation={activeAnnotation} />;
  }

  private beginIconDrag(annotation: Annotation, start: PagePointer): Drag {
    const { editor } = this.annotations;
    if (this.annotations.activeAnnotation?.id !== annotation.id) this.tapCycle.resetCycle();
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
