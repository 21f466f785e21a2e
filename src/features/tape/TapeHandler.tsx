import { action, makeObservable, observable } from 'mobx';
import { useMemo, type ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { CommandsNode } from '../../canvas/scene/ItemsNode';
import type { PageOverlay, RenderedPage } from '../../canvas/scene/PageOverlay';
import { getItemKey } from '../../domain/changes/changeSet';
import { getDistance, type Point } from '../../domain/geometry/geometry';
import { SLOP_DP } from '../../domain/input/pointerRouter';
import { filterItems, isItemHit, listDrawCommands } from '../../domain/items/itemOperations';
import type { Tape } from '../../domain/items/pageItems';
import { listRevealedTapeCommands } from '../../domain/items/tape';
import type { Editor } from '../../editor/Editor';
import { SelectionDrag } from '../../editor/selection/SelectionDrag';
import { INPUT_PRIORITY, type Drag, type InputHandler } from '../../editor/tools/InputHandler';

interface TapeNodeProps {
  readonly tape: Tape;
  readonly isRevealed: boolean;
  readonly page: RenderedPage;
}

function TapeNode({ tape, isRevealed, page }: TapeNodeProps): ReactNode {
  const commands = useMemo(
    () => (isRevealed ? listRevealedTapeCommands(tape) : listDrawCommands(tape)),
    [tape, isRevealed],
  );
  return <CommandsNode commands={commands} page={page} />;
}

/** Reveals and covers tape by a tap, before any tool. What is revealed is not stored. */
export class TapeHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.tape;
  /** Draws the tape in every view of the editor, including the zoom window. */
  readonly overlay: PageOverlay = {
    renderPageLayer: (layer, page) =>
      layer === 'selection' &&
      filterItems(page.content.objects, 'tape').map((tape) => (
        <TapeNode key={tape.id} tape={tape} isRevealed={this.isRevealed(tape)} page={page} />
      )),
  };
  private readonly revealedKeys = observable.set<string>();

  constructor(private readonly editor: Editor) {
    makeObservable(this, { handleInkTap: action });
  }

  readonly isRevealed = (tape: Tape): boolean => this.revealedKeys.has(getItemKey(tape));

  handleTap({ pageIndex, point }: PagePointer): boolean {
    const isHandled = this.handleInkTap(pageIndex, point, false);
    if (isHandled) this.editor.selection.clear();
    return isHandled;
  }

  /** A dot of handwriting on revealed tape stays a dot. */
  handleInkTap(pageIndex: number, point: Point, followsStroke: boolean): boolean {
    const tape = this.findTape({ pageIndex, point });
    if (!tape) return false;
    const key = getItemKey(tape);
    if (!this.revealedKeys.has(key)) this.revealedKeys.add(key);
    else if (followsStroke) return false;
    else this.revealedKeys.delete(key);
    return true;
  }

  handleLongPress(pointer: PagePointer): Drag | null {
    return this.beginMove(pointer);
  }

  /** Withholds a pointer on tape from the active tool until it moves, so that a tap erases nothing. */
  beginDrag(start: PagePointer): Drag | null {
    const { activeTool } = this.editor.tools;
    if (activeTool.input !== 'drag' || !this.findTape(start)) return null;
    let drag: Drag | null | undefined;
    return {
      move: (pointer) => {
        if (drag !== undefined) return drag?.move(pointer);
        if (getDistance(start.screenPoint, pointer.screenPoint) <= SLOP_DP) return undefined;
        drag = activeTool.beginDrag?.(start) ?? null;
        // A tool's `move` expects the model to have its `initialChange` already.
        return drag?.initialChange ?? drag?.move(pointer);
      },
      end: () => drag?.end?.(),
      cancel: () => drag?.cancel?.(),
    };
  }

  /** Selects the tape under `pointer`, and returns the drag that moves it. */
  beginMove(pointer: PagePointer): Drag | null {
    const tape = this.findTape(pointer);
    if (!tape) return null;
    const { selection } = this.editor;
    selection.selectItems([tape]);
    const drag = new SelectionDrag(this.editor, pointer, tape.rect, null);
    return {
      move: (nextPointer) => drag.move(nextPointer),
      end: () => {
        selection.setDragging(false);
        return drag.end();
      },
      cancel: () => selection.setDragging(false),
    };
  }

  private findTape({
    pageIndex,
    point,
  }: Pick<PagePointer, 'pageIndex' | 'point'>): Tape | undefined {
    const { contents, pages } = this.editor.model;
    const objects = contents.getContent(pages.at(pageIndex)?.id ?? '')?.objects ?? [];
    return filterItems(objects, 'tape').findLast((tape) => isItemHit(tape, point));
  }
}
