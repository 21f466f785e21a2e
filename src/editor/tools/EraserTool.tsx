import { action, makeObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import { makeMutable } from 'react-native-reanimated';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { PageLayerName, RenderedPage } from '../../canvas/scene/PageOverlay';
import type { DocumentModel } from '../../documents/DocumentModel';
import { composeChangeSets, type ChangeSet } from '../../domain/changes/changeSet';
import type { Point } from '../../domain/geometry/geometry';
import { TOOL_SETTINGS } from '../../domain/settings';
import { eraseAlongSegment } from '../../domain/tools/eraser';
import type { SettingsRepository } from '../../storage/api/records';
import { EraserCursor } from './EraserCursor';
import { EraserOptions } from './EraserOptions';
import { INPUT_PRIORITY, type Drag } from './InputHandler';
import type { ToolbarTool } from './Tool';

/** Erases along the pointer's path, and shows the eraser's size under it. */
export class EraserTool implements ToolbarTool {
  readonly input = 'drag';
  readonly priority = INPUT_PRIORITY.exclusiveTool;
  readonly button = { label: 'Eraser', icon: 'eraser' } as const;
  readonly options = { title: 'Erasing options', content: <EraserOptions /> };
  private cursorPageId: string | null = null;
  private readonly cursorCenter = makeMutable<Point>({ x: 0, y: 0 });

  constructor(
    private readonly model: DocumentModel,
    private readonly settings: SettingsRepository,
  ) {
    makeObservable<this, 'cursorPageId' | 'moveCursor'>(this, {
      cursorPageId: observableRef,
      moveCursor: action,
    });
  }

  get isErasing(): boolean {
    return this.cursorPageId !== null;
  }

  /** The drag that precedes a tap has already erased under it. */
  handleTap(): boolean {
    return true;
  }

  beginDrag(start: PagePointer): Drag {
    let previousPointer = start;
    const eraseToPointer = (pointer: PagePointer): ChangeSet => {
      const change = this.eraseSegment(previousPointer, pointer);
      this.moveCursor(pointer);
      previousPointer = pointer;
      return change;
    };
    const hideCursor = (): void => this.moveCursor(null);
    return {
      initialChange: eraseToPointer(start),
      move: eraseToPointer,
      end: hideCursor,
      cancel: hideCursor,
    };
  }

  renderPageLayer(layer: PageLayerName, page: RenderedPage): ReactNode {
    if (layer !== 'selection' || page.pageId !== this.cursorPageId) return null;
    const { radiusDp } = this.settings.getSetting(TOOL_SETTINGS.eraser);
    return <EraserCursor center={this.cursorCenter} radiusDp={radiusDp} page={page} />;
  }

  private eraseSegment(start: PagePointer, end: PagePointer): ChangeSet {
    const { radiusDp, ...options } = this.settings.getSetting(TOOL_SETTINGS.eraser);
    // A fast swipe can cross a page boundary between two samples.
    const pointers = start.pageId === end.pageId ? [end] : [start, end];
    return composeChangeSets(
      pointers.flatMap(({ pageId, pageIndex, scale }) => {
        const content = this.model.contents.getContent(pageId);
        if (!content) return [];
        const segment = { start: start.mapToPage(pageIndex), end: end.mapToPage(pageIndex) };
        return [content.strokeIndex, this.model.embeddedMarks.getStrokeIndex(pageId) ?? []]
          .flat()
          .map((index) =>
            eraseAlongSegment(index, segment, { ...options, radiusPt: radiusDp / scale }),
          );
      }),
    );
  }

  private moveCursor(pointer: PagePointer | null): void {
    if (pointer) this.cursorCenter.set(pointer.point);
    this.cursorPageId = pointer?.pageId ?? null;
  }
}
