import { Circle, Group } from '@shopify/react-native-skia';
import { action, makeObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import { makeMutable } from 'react-native-reanimated';
import type { Point } from '../domain/geometry/geometry';
import { eraseAlongSegment } from '../domain/tools/eraser';
import type { CanvasExtension, Drag, PageLayerName, RenderedPage } from './CanvasExtension';
import type { PagePointer } from './input/pagePointer';
import type { Editor } from '../editor/Editor';

const CURSOR_FILL_COLOR = '#ffffffb0';
const CURSOR_LINE_COLOR = '#4c5d53';

/** Erases along the pointer's path, as one undo step, and shows the eraser's size under it. */
export class EraserExtension implements CanvasExtension {
  private cursorPageId: string | null = null;
  private readonly cursorCenter = makeMutable<Point>({ x: 0, y: 0 });

  constructor(private readonly editor: Pick<Editor, 'model' | 'tools'>) {
    makeObservable<this, 'cursorPageId' | 'moveCursor'>(this, {
      cursorPageId: observableRef,
      moveCursor: action,
    });
  }

  handleTap(): boolean {
    return this.editor.tools.activeTool === 'eraser';
  }

  beginDrag(start: PagePointer): Drag | null {
    const { model, tools } = this.editor;
    if (tools.activeTool !== 'eraser') return null;
    const edit = model.beginEdit();
    let previous = start;
    const eraseTo = (pointer: PagePointer): void => {
      // A fast swipe can cross a page boundary between two samples.
      for (const { pageId, pageIndex, scale } of previous.pageId === pointer.pageId
        ? [pointer]
        : [previous, pointer]) {
        const content = model.contents.getContent(pageId);
        const path = { start: previous.mapToPage(pageIndex), end: pointer.mapToPage(pageIndex) };
        const options = {
          ...tools.settings.eraser,
          radiusPt: tools.settings.eraser.radiusDp / scale,
        };
        if (content) edit.applyChange(eraseAlongSegment(content.strokeIndex, path, options));
      }
      this.moveCursor(pointer);
      previous = pointer;
    };
    eraseTo(start);
    return {
      move: eraseTo,
      end: () => {
        edit.commit();
        this.moveCursor(null);
      },
      cancel: () => {
        edit.cancel();
        this.moveCursor(null);
      },
    };
  }

  renderPageLayer(layer: PageLayerName, { pageId, scale }: RenderedPage): ReactNode {
    if (layer !== 'selection' || pageId !== this.cursorPageId) return null;
    const radiusPt = this.editor.tools.settings.eraser.radiusDp / scale;
    return (
      <Group>
        <Circle c={this.cursorCenter} r={radiusPt} color={CURSOR_FILL_COLOR} />
        <Circle
          c={this.cursorCenter}
          r={radiusPt}
          color={CURSOR_LINE_COLOR}
          style="stroke"
          strokeWidth={1 / scale}
        />
      </Group>
    );
  }

  private moveCursor(pointer: PagePointer | null): void {
    if (pointer) this.cursorCenter.set(pointer.point);
    this.cursorPageId = pointer?.pageId ?? null;
  }
}
