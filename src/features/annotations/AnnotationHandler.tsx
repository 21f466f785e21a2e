import { Rect as RectShape } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { SelectionDrag } from '../../editor/selection/SelectionDrag';
import { getRectUnion, inflateRect, type Rect } from '../../domain/geometry/geometry';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import { AnnotationMenu } from './AnnotationMenu';
import type { AnnotationStore } from './AnnotationStore';
import { getItemBounds, isAnnotation, isItemMovable } from '../../domain/items/itemOperations';
import { isIconMark, type MarkItem } from './listTappedMarks';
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

/** Activates a tapped mark, and drags sticky notes and insert markers. */
export class AnnotationHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.annotation;
  private readonly tapCycle: MarkTapCycle;

  constructor(
    private readonly annotations: AnnotationStore,
    private readonly openNotebook: (notebookId: string) => void,
    private readonly menuActions: ReactNode,
  ) {
    this.tapCycle = new MarkTapCycle(annotations);
  }

  get dragTargets(): DragTarget[] {
    const { tools, viewport, model } = this.annotations.editor;
    if (tools.activeTool.targets?.annotations !== 'drag' || !viewport.isIdle) return [];
    return viewport.listPageIndexes().flatMap((pageIndex) => {
      const pageId = model.pages[pageIndex].id;
      const annotations = model.contents.getContent(pageId)?.objects.filter(isAnnotation) ?? [];
      const marginPt = ICON_DRAG_MARGIN_DP / viewport.getPageScale(pageIndex);
      return [...annotations, ...model.embeddedMarks.getMarks(pageId).map(({ edit }) => edit)]
        .filter((mark) => isIconMark(mark) && isItemMovable(mark))
        .map((mark) => ({
          pageIndex,
          rect: inflateRect(getItemBounds(mark), marginPt),
          beginDrag: (pointer) => this.beginIconDrag(mark, pointer),
        }));
    });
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
    const { pageId, scale } = page;
    if (layer !== 'selection') return null;
    const { activeThread, noteEdit, editor } = this.annotations;
    const unstoredItem = noteEdit?.unstoredItem;
    if (unstoredItem?.pageId === pageId) return <ItemsNode items={[unstoredItem]} page={page} />;
    if (activeThread?.item.pageId !== pageId || editor.selection.frame) return null;
    return renderFrame(activeThread.rects, scale);
  }

  renderControls(): ReactNode {
    const { annotations } = this;
    const { activeThread, isThreadOpen, noteEdit, editor } = annotations;
    if (!activeThread || isThreadOpen || noteEdit?.isActive || editor.selection.isDragging)
      return null;
    return (
      <AnnotationMenu
        annotations={annotations}
        thread={activeThread}
        onOpenNotebook={this.openNotebook}
      >
        {this.menuActions}
      </AnnotationMenu>
    );
  }

  private beginIconDrag(annotation: MarkItem, start: PagePointer): Drag {
    const { editor } = this.annotations;
    if (this.annotations.activeThread?.item.id !== annotation.id) this.tapCycle.resetCycle();
    this.annotations.activateAnnotation(annotation);
    const drag = new SelectionDrag(editor, start, getItemBounds(annotation), null);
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
