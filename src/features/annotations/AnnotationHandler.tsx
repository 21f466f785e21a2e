import { Rect as RectShape } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { SelectionDrag } from '../../editor/selection/SelectionDrag';
import { getRectUnion, inflateRect, type Rect } from '../../domain/geometry/geometry';
import type { Annotation } from '../../domain/items/pageItems';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import { AnnotationMenu } from './AnnotationMenu';
import type { AnnotationStore } from './AnnotationStore';
import { isAnnotation, isIconAnnotation } from '../../domain/items/itemOperations';
import { hasHiddenText, type CommentCache } from './CommentCache';
import { CommentPopover } from './CommentPopover';
import { MarkTapCycle } from './MarkTapCycle';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import {
  INPUT_PRIORITY,
  type Drag,
  type DragTarget,
  type InputHandler,
} from '../../editor/tools/InputHandler';
import { ItemsNode } from '../../canvas/scene/ItemsNode';

const ICON_DRAG_MARGIN_DP = 8;
const FRAME_MARGIN_DP = 3;

function renderFrame(rects: readonly Rect[], scale: number): ReactNode {
  const rect = inflateRect(getRectUnion(rects), FRAME_MARGIN_DP / scale);
  return (
    <RectShape rect={rect} style="stroke" strokeWidth={1.2 / scale} color={PAGE_ACCENT_COLOR} />
  );
}

/** Activates a tapped annotation or comment, and drags sticky notes and insert markers. */
export class AnnotationHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.annotation;
  private readonly tapCycle: MarkTapCycle;

  constructor(
    private readonly annotations: AnnotationStore,
    private readonly comments: CommentCache,
    private readonly openNotebook: (notebookId: string) => void,
  ) {
    this.tapCycle = new MarkTapCycle(annotations, comments);
  }

  get dragTargets(): DragTarget[] {
    const { tools, viewport, model } = this.annotations.editor;
    if (tools.activeTool.targets?.annotations !== 'drag' || !viewport.isIdle) return [];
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
    const interaction = this.annotations.editor.tools.activeTool.targets?.annotations;
    if (interaction === 'activateIcons') return this.tapCycle.handleIconTap(pointer);
    return interaction !== undefined && this.tapCycle.handleTap(pointer);
  }

  handleStrokeStart(): void {
    this.annotations.activateAnnotation(null);
  }

  handleToolChange(): void {
    this.annotations.activateAnnotation(null);
  }

  renderPageLayer(layer: PageLayerName, page: RenderedPage): ReactNode {
    const { pageId, pageIndex, content, scale } = page;
    if (layer !== 'selection') return null;
    const { activeAnnotation, activeComments, noteEditAnnotation, editor } = this.annotations;
    if (noteEditAnnotation?.pageId === pageId && !content.getItem(noteEditAnnotation.id))
      return <ItemsNode items={[noteEditAnnotation]} page={page} />;
    if (activeComments.at(0)?.pageIndex === pageIndex)
      return renderFrame(
        activeComments.flatMap(({ rects }) => rects),
        scale,
      );
    if (activeAnnotation?.pageId !== pageId || editor.selection.frame) return null;
    return renderFrame(activeAnnotation.rects, scale);
  }

  renderControls(): ReactNode {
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
    return (
      <AnnotationMenu
        annotations={this.annotations}
        annotation={activeAnnotation}
        onOpenNotebook={this.openNotebook}
      />
    );
  }

  private beginIconDrag(annotation: Annotation, start: PagePointer): Drag {
    const { editor } = this.annotations;
    if (this.annotations.activeAnnotation?.id !== annotation.id) this.tapCycle.resetCycle();
    this.annotations.activateAnnotation(annotation);
    const drag = new SelectionDrag(editor, start, annotation.rects[0], null);
    return {
      move: (pointer) => drag.move(pointer),
      end: () => {
        editor.selection.setDragging(false);
        return drag.end();
      },
      cancel: () => editor.selection.setDragging(false),
    };
  }
}
