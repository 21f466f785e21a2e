import type { ReactNode } from 'react';
import type {
  CanvasExtension,
  Drag,
  PageLayerName,
  RenderedPage,
} from '../../canvas/CanvasExtension';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { Drawing } from '../../canvas/drawing/Drawing';
import { getDistance } from '../../domain/geometry/geometry';
import type { TextMarkupType } from '../../domain/items/pageItems';
import type { TextLayout } from '../../domain/text/textLayout';
import { findCharacterAtPoint, findWordAtPoint } from '../../domain/text/textSelection';
import { showError, showToast } from '../../ui';
import type { PageCache } from '../../documents/PageCache';
import { SelectionStore } from '../../editor/textSelection/TextSelectionStore';
import { drawTextMarkup } from './annotationDrawing';
import type { AnnotationStore } from './AnnotationStore';
import { isTextMarkupType } from '../../editor/annotationTypes';
import { MarkupTray } from './MarkupTray';

/** The canvas reports a shorter drag as a tap. */
const MIN_DRAG_DISTANCE_DP = 8;
const MAX_TEXT_DISTANCE_DP = 48;

/** Marks the text that a pointer drags over while a markup tool is active. */
export class MarkupToolExtension implements CanvasExtension {
  private readonly draft: SelectionStore;

  constructor(
    private readonly annotations: AnnotationStore,
    private readonly textLayouts: PageCache<TextLayout>,
  ) {
    this.draft = new SelectionStore(textLayouts, (error) =>
      showError(error, 'Couldn’t mark the text'),
    );
  }

  beginDrag(start: PagePointer): Drag | null {
    const type = this.annotations.editor.tools.activeTool;
    if (!isTextMarkupType(type)) return null;
    // A finger cannot aim at one character.
    const findAnchor = start.pointerType === 'touch' ? findWordAtPoint : findCharacterAtPoint;
    let drag: Drag | null = null;
    return {
      move: (pointer) => {
        if (
          drag === null &&
          getDistance(start.screenPoint, pointer.screenPoint) <= MIN_DRAG_DISTANCE_DP
        )
          return;
        this.annotations.activateAnnotation(null);
        drag ??= this.draft.beginSelectionDrag(start, (layout) =>
          findAnchor(layout, start.point, MAX_TEXT_DISTANCE_DP / start.scale),
        );
        drag.move(pointer);
      },
      end: () => drag && void this.commitDraft(type, start.pageIndex),
      cancel: () => drag && void this.commitDraft(null, start.pageIndex),
    };
  }

  renderPageLayer(layer: PageLayerName, { pageId, getDarkRegions }: RenderedPage): ReactNode {
    if (layer !== 'markup' || this.draft.current?.pageId !== pageId) return null;
    const type = this.annotations.editor.tools.activeTool;
    if (!isTextMarkupType(type)) return null;
    const markup = { type, color: this.annotations.getLastColor(type), rects: this.draft.rects };
    return <Drawing draw={(canvas) => drawTextMarkup(canvas, markup, getDarkRegions)} />;
  }

  renderOverlay(): ReactNode {
    const type = this.annotations.editor.tools.activeTool;
    return (
      isTextMarkupType(type) && <MarkupTray annotations={this.annotations} activeType={type} />
    );
  }

  /** A null `type` discards the draft. It is complete only once the page's layout has arrived. */
  private async commitDraft(type: TextMarkupType | null, pageIndex: number): Promise<void> {
    const [layout] = await Promise.allSettled([this.textLayouts.loadValue(pageIndex)]);
    if (type === null || layout.status === 'rejected') return this.draft.clearSelection();
    if (layout.value.text.trim() !== '') return this.annotations.markSelection(type, this.draft);
    showToast('This page is a picture, with no text to mark.', {
      action: {
        label: 'Use highlighter pen',
        onPress: () => this.annotations.editor.tools.selectTool('marker'),
      },
    });
  }
}
