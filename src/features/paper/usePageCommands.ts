import { useEffect, useRef } from 'react';
import type { Page } from '../../domain/entities';
import type { Editor } from '../../editor/Editor';
import {
  appendPage,
  deletePage,
  duplicatePage,
  insertPage,
} from '../../documents/notebooks/notebookPages';
import { hideToast, showError, showToast, type MenuItem } from '../../ui';

interface PageCommands {
  readonly appendPage: () => void;
  readonly listPageMenuItems: (pageIndex: number) => MenuItem[];
}

/** Scrolls to the page that `insertNewPage` inserts at `pageIndex`. */
async function addPage(
  { viewport }: Editor,
  pageIndex: number,
  insertNewPage: (pageIndex: number) => unknown,
): Promise<void> {
  try {
    await insertNewPage(pageIndex);
    viewport.scrollToPage(pageIndex);
  } catch (error) {
    showError(error, 'Couldn’t add the page');
  }
}

export function usePageCommands(editor: Editor): PageCommands {
  const { model, viewport } = editor;
  // The toast's action needs the open document.
  const hideUndoToast = useRef<() => void>(undefined);
  useEffect(() => () => hideUndoToast.current?.(), [editor]);

  async function deleteWithUndo(page: Page, pageNumber: number): Promise<void> {
    const restorePage = await deletePage(model, page);
    if (!restorePage) return;
    const onPress = (): void => {
      restorePage();
      viewport.scrollToPage(model.getPageIndex(page.id));
    };
    const message = `Page ${pageNumber} deleted`;
    showToast(message, { action: { label: 'Undo', onPress } });
    hideUndoToast.current = () => hideToast(message);
  }

  function listPageMenuItems(pageIndex: number): MenuItem[] {
    const page = model.pages[pageIndex];
    const pageNumber = pageIndex + 1;
    return [
      {
        label: `Insert page after page ${pageNumber}`,
        icon: 'add',
        onPress: () =>
          void addPage(editor, pageIndex + 1, (index) => insertPage(model, index, page)),
      },
      {
        label: `Duplicate page ${pageNumber}`,
        icon: 'duplicate',
        onPress: () => void addPage(editor, pageIndex + 1, () => duplicatePage(model, page)),
      },
      {
        label: `Delete page ${pageNumber}`,
        icon: 'trash',
        isDisabled: model.storedPages.length === 1,
        onPress: () =>
          void deleteWithUndo(page, pageNumber).catch((error: unknown) =>
            showError(error, `Couldn’t delete page ${pageNumber}`),
          ),
      },
    ];
  }

  return {
    appendPage: () => void addPage(editor, model.storedPages.length, () => appendPage(model)),
    listPageMenuItems,
  };
}
