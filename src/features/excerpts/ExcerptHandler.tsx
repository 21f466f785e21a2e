import { action, makeObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import type { Point } from '../../domain/geometry/geometry';
import { filterItems, isItemHit } from '../../domain/items/itemOperations';
import type { Excerpt } from '../../domain/items/pageItems';
import type { Editor } from '../../editor/Editor';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import { TextTint } from '../../editor/textSelection/TextTint';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';

const SOURCE_TINT_COLOR = '#ff950040';
const STROKE_TAP_RADIUS_DP = 8;

/** Opens the source of a tapped excerpt, or selects it with the lasso. In a PDF, tints that source. */
export class ExcerptHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.excerpt;
  /** Until the next tap or stroke. */
  private tintedTarget: DocumentTarget | null = null;

  constructor(
    private readonly editor: Editor,
    private readonly openSource: (excerpt: Excerpt) => void,
  ) {
    makeObservable<this, 'tintedTarget'>(this, {
      tintedTarget: observableRef,
      tintTarget: action,
    });
  }

  tintTarget(target: DocumentTarget | null): void {
    this.tintedTarget = target;
  }

  handleStrokeStart(): void {
    this.tintTarget(null);
  }

  handleTap({ pageId, pageIndex, point, scale }: PagePointer): boolean {
    const { tools, selection, model } = this.editor;
    const { input, targets } = tools.activeTool;
    this.tintTarget(null);
    if (input === 'ink' || tools.isReading) return this.handleInkTap(pageIndex, point, false);
    const excerpt = targets?.images && this.findExcerpt(pageIndex, point);
    if (!excerpt || selection.frame) return false;
    const strokes = model.contents
      .getContent(pageId)
      ?.strokeIndex.findIntersectingStrokes(
        { start: point, end: point },
        STROKE_TAP_RADIUS_DP / scale,
      );
    if (strokes?.length) return false;
    selection.selectItems([excerpt]);
    return true;
  }

  /** A dot of handwriting on an excerpt stays a dot. */
  handleInkTap(pageIndex: number, point: Point, followsStroke: boolean): boolean {
    const excerpt = followsStroke ? undefined : this.findExcerpt(pageIndex, point);
    if (excerpt) this.openSource(excerpt);
    return excerpt !== undefined;
  }

  renderPageLayer(layer: PageLayerName, { pageId }: RenderedPage): ReactNode {
    const target = layer === 'markup' ? this.tintedTarget : null;
    if (target?.pageId !== pageId || !target.rects) return null;
    return <TextTint rects={target.rects} color={SOURCE_TINT_COLOR} />;
  }

  private findExcerpt(pageIndex: number, point: Point): Excerpt | undefined {
    const { contents, pages } = this.editor.model;
    const objects = contents.getContent(pages.at(pageIndex)?.id ?? '')?.objects ?? [];
    return filterItems(objects, 'excerpt').findLast((excerpt) => isItemHit(excerpt, point));
  }
}
