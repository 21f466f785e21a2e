import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { getDistance } from '../../domain/geometry/geometry';
import { TEXT_MARKUP_DEFINITIONS, type TextMarkupType } from '../../domain/items/pageItems';
import { findCharacterAtPoint, findWordAtPoint } from '../../domain/text/textSelection';
import { showError, showToast } from '../../ui';
import {
  TextSelectionStore,
  type SelectionSources,
} from '../../editor/textSelection/TextSelectionStore';
import type { AnnotationStore } from './AnnotationStore';
import { MarkupTray } from './MarkupTray';
import { action, makeObservable, observable } from 'mobx';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import { INPUT_PRIORITY, type Drag } from '../../editor/tools/InputHandler';
import type { Tool } from '../../editor/tools/Tool';
import { CommandsNode } from '../../canvas/scene/ItemsNode';

/** The canvas reports a shorter drag as a tap. */
const MIN_DRAG_DISTANCE_DP = 8;
const MAX_TEXT_DISTANCE_DP = 48;

/** Marks the text that a pointer drags over. */
export class MarkupTool implements Tool {
  readonly input = 'drag';
  readonly priority = INPUT_PRIORITY.tool;
  readonly targets = { annotations: 'activate' } as const;
  markupType: TextMarkupType = 'highlight';
  private readonly draft: TextSelectionStore;

  constructor(
    private readonly annotations: AnnotationStore,
    private readonly getSources: () => SelectionSources,
  ) {
    this.draft = new TextSelectionStore(getSources, (error) =>
      showError(error, 'Couldn’t mark the text'),
    );
    makeObservable(this, { markupType: observable, activateWithType: action });
  }

  activateWithType(type: TextMarkupType): void {
    this.markupType = type;
    this.annotations.activateAnnotation(null);
    this.annotations.editor.tools.selectTool(this);
  }

  beginDrag(start: PagePointer): Drag {
    const type = this.markupType;
    // A touch is too imprecise to select one character.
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
      end: () => {
        if (drag) void this.commitDraft(type, start.pageIndex);
      },
      cancel: () => {
        if (drag) void this.commitDraft(null, start.pageIndex);
      },
    };
  }

  renderPageLayer(layer: PageLayerName, page: RenderedPage): ReactNode {
    const part = layer === 'markup' && this.draft.getPart(page.pageIndex);
    if (!part) return null;
    const type = this.markupType;
    const lines = { color: this.annotations.getLastColor(type), rects: part.rects };
    return (
      <CommandsNode commands={TEXT_MARKUP_DEFINITIONS[type].listDrawCommands(lines)} page={page} />
    );
  }

  renderControls(): ReactNode {
    return (
      <MarkupTray
        annotations={this.annotations}
        activeType={this.markupType}
        onSelectType={(type) => this.activateWithType(type)}
      />
    );
  }

  /** A null `type` discards the draft. It is complete only once the page's layout has loaded. */
  private async commitDraft(type: TextMarkupType | null, pageIndex: number): Promise<void> {
    const [layout] = await Promise.allSettled([
      this.getSources().textSource.loadLayout(pageIndex),
      this.draft.waitForPages(),
    ]);
    if (type === null || layout.status === 'rejected') return this.draft.clearSelection();
    if (layout.value.text.trim() !== '') return this.annotations.markSelection(type, this.draft);
    const { tools } = this.annotations.editor;
    showToast('This page is a picture, with no text to mark.', {
      action: {
        label: 'Use highlighter pen',
        onPress: () => tools.selectTool(tools.marker),
      },
    });
  }
}
