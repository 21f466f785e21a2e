import { runInAction } from 'mobx';
import type { Editor } from '../../editor/Editor';
import { loadClipboardItems, setClipboardContent } from '../../editor/selection/clipboard';
import {
  collectItems,
  copyItemsToPage,
  type TransferredItems,
} from '../../editor/selection/itemTransfer';
import { revealItems } from '../../canvas/viewport/revealChange';
import { getRectCenter, type Point } from '../../domain/geometry/geometry';
import { isAnnotation, isGroupItem, isSelectableItem } from '../../domain/items/itemOperations';
import { showError } from '../../ui';

const DUPLICATE_OFFSET_PT = 16;

export function copySelection(editor: Editor): void {
  setClipboardContent(collectItems(editor, editor.selection.items));
}

/** Of the file's annotations, only a drawing has items that every document can hold. */
export function canCopySelection({ selection, model }: Editor): boolean {
  return model.embeddedMarks
    .expandItems(selection.items)
    .every((item) => item.kind !== 'embeddedEdit' && (!isAnnotation(item) || isGroupItem(item)));
}

export function cutSelection(editor: Editor): void {
  copySelection(editor);
  editor.selection.deleteItems();
}

function insertItems(
  editor: Editor,
  source: TransferredItems,
  pageIndex: number,
  center: Point,
): void {
  const { model, selection } = editor;
  model.contents
    .loadContent(model.pages[pageIndex].id)
    .then((content) =>
      runInAction(() => {
        const added = copyItemsToPage(editor, source, content, center);
        selection.selectItems(added.filter(isSelectableItem));
        model.applyChange({ added, removed: [] });
        revealItems(editor, added);
      }),
    )
    .catch(editor.reportError);
}

/** Pastes at the centre of the view by default. */
export function pasteItems(
  editor: Editor,
  pageIndex = editor.viewport.insertionPageIndex,
  center = editor.viewport.getVisibleCenter(pageIndex),
): void {
  loadClipboardItems(editor, pageIndex)
    .then((source) => source && insertItems(editor, source, pageIndex, center))
    .catch((error: unknown) => showError(error, 'Couldn’t paste'));
}

export function duplicateSelection(editor: Editor): void {
  const { frame, items } = editor.selection;
  if (!frame) return;
  const { x, y } = getRectCenter(frame.rect);
  insertItems(editor, collectItems(editor, items), frame.pageIndex, {
    x: x + DUPLICATE_OFFSET_PT,
    y: y + DUPLICATE_OFFSET_PT,
  });
}
