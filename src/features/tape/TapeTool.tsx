import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { getDistance } from '../../domain/geometry/geometry';
import { createId } from '../../domain/id';
import { SLOP_DP } from '../../domain/input/pointerRouter';
import type { Tape } from '../../domain/items/pageItems';
import type { Editor } from '../../editor/Editor';
import { INPUT_PRIORITY, type Drag } from '../../editor/tools/InputHandler';
import type { Tool } from '../../editor/tools/Tool';
import { createTapeRect } from './tapeGeometry';
import type { TapeHandler } from './TapeHandler';
import { TAPE_COLOR_SETTING, TapeTray } from './TapeTray';

/** Lays tape along a drag. A drag that begins on tape moves it. */
export class TapeTool implements Tool {
  readonly input = 'drag';
  readonly priority = INPUT_PRIORITY.tool;

  constructor(
    private readonly editor: Editor,
    private readonly handler: Pick<TapeHandler, 'beginMove'>,
  ) {}

  beginDrag(start: PagePointer): Drag | null {
    return this.handler.beginMove(start) ?? this.beginNewTape(start);
  }

  renderControls(): ReactNode {
    return <TapeTray onDone={() => this.editor.tools.exitTool(this)} />;
  }

  private beginNewTape({ pageId, pageIndex, point, screenPoint }: PagePointer): Drag | null {
    const { model, viewport, settings, selection } = this.editor;
    const content = model.contents.getContent(pageId);
    if (!content) return null;
    selection.clear();
    const identity = { id: createId(), pageId, zIndex: content.nextZIndex, createdAt: Date.now() };
    const color = settings.getSetting(TAPE_COLOR_SETTING);
    let shownItems: Tape[] = [];
    return {
      move: (pointer) => {
        const segment = { start: point, end: pointer.mapToPage(pageIndex) };
        const isTap = getDistance(screenPoint, pointer.screenPoint) <= SLOP_DP;
        const rect = isTap ? null : createTapeRect(segment, viewport.getPageGeometry(pageIndex));
        const removed = shownItems;
        shownItems = rect ? [{ kind: 'tape', ...identity, color, rect }] : [];
        return { removed, added: shownItems };
      },
    };
  }
}
