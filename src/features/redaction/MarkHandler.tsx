import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { filterItems, getItemBounds, isItemHit } from '../../domain/items/itemOperations';
import { SelectionMenu } from '../../editor/SelectionMenu';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import type { Tool } from '../../editor/tools/Tool';
import { Button } from '../../ui';
import type { RedactionStore } from './RedactionStore';

const TAP_TOLERANCE_PT = 3;

const MarkMenu = observer(function MarkMenu({
  store,
}: {
  readonly store: RedactionStore;
}): ReactNode {
  const { selectedMark: mark, editor } = store;
  const pageIndex = mark ? editor.model.getPageIndex(mark.pageId) : -1;
  if (!mark || pageIndex < 0) return null;
  const removeMark = (): void => store.removeMarks([mark]);
  return (
    <SelectionMenu
      viewport={editor.viewport}
      pageIndex={pageIndex}
      rect={getItemBounds(mark)}
      label="Redaction mark"
      onDelete={removeMark}
    >
      <Button variant="plain" icon="trash" label="Remove mark" onPress={removeMark} />
    </SelectionMenu>
  );
});

/** Offers to remove a tapped mark, while reading and with `areaTool`. */
export class MarkHandler implements InputHandler {
  readonly priority = INPUT_PRIORITY.redactionMark;

  constructor(
    private readonly store: RedactionStore,
    private readonly areaTool: Tool,
  ) {}

  get hasSelection(): boolean {
    return this.store.selectedMark !== null;
  }

  handleTap({ pageId, point }: PagePointer): boolean {
    const { hasSelection, store } = this;
    const { model, tools } = store.editor;
    const isEnabled = tools.activeTool.targets?.pdfContent || tools.isActive(this.areaTool);
    const objects = (isEnabled && model.contents.getContent(pageId)?.objects) || [];
    const mark = filterItems(objects, 'redaction').findLast((item) =>
      isItemHit(item, point, TAP_TOLERANCE_PT),
    );
    store.selectMark(mark ?? null);
    return hasSelection || mark !== undefined;
  }

  handleLongPress(): null {
    this.store.selectMark(null);
    return null;
  }

  handleStrokeStart(): void {
    this.store.selectMark(null);
  }

  handleToolChange(): void {
    this.store.selectMark(null);
  }

  renderControls(): ReactNode {
    return <MarkMenu store={this.store} />;
  }
}
