import { action, observable } from 'mobx';
import { loadTextLayout } from '../../canvas/drawing/textPictures';
import { getUsableRect } from '../../domain/excerpts/freeSpace';
import { createId } from '../../domain/id';
import type { TextBox } from '../../domain/items/pageItems';
import { fitTextBoxToPage, MAX_TEXT_BOX_LENGTH, resizeTextBox } from '../../domain/items/textBox';
import { SETTINGS } from '../../domain/settings';
import { getDisplayedSize } from '../../domain/geometry/pageGeometry';
import { UserFacingError } from '../../ui/errorMessages/describeError';
import type { Editor } from '../Editor';
import type { TransferredItems } from './itemTransfer';

/** Items, or a PDF's text, whose lines may still be being joined. */
type ClipboardContent = TransferredItems | { readonly text: Promise<string> };

/** One clipboard for all documents. It lasts until the app quits. */
const clipboard = observable.box<ClipboardContent | null>(null, { deep: false });

export function hasClipboardContent(): boolean {
  return clipboard.get() !== null;
}

export const setClipboardContent = action((content: ClipboardContent) => clipboard.set(content));

/** Returns an upright box in the user's text style, wrapped and reduced to fit the page. */
async function createTextBox(editor: Editor, pageIndex: number, text: string): Promise<TextBox> {
  if (text.length > MAX_TEXT_BOX_LENGTH) {
    throw new UserFacingError(
      'That is too much text for one text box. Select it again and use Send to notebook.',
    );
  }
  const loadLayout = loadTextLayout.bind(null, editor.tileServices.pdfEngine);
  const { width, height } = getDisplayedSize(editor.viewport.getPageGeometry(pageIndex));
  const geometry = { widthPt: width, heightPt: height, rotation: 0 } as const;
  const usableRect = getUsableRect(geometry);
  const style = editor.settings.getSetting(SETTINGS.textStyle);
  const { sizeEm } = await loadLayout({ text, maxWidthEm: usableRect.width / style.fontSizePt });
  const box: TextBox = {
    kind: 'textBox',
    id: createId(),
    pageId: editor.model.pages[pageIndex].id,
    zIndex: 0,
    createdAt: Date.now(),
    ...style,
    rect: { ...usableRect, rotation: 0 },
    text,
  };
  return fitTextBoxToPage(resizeTextBox(box, sizeEm), geometry, loadLayout);
}

/** Returns what to paste on a page of `editor`. Text becomes a text box. */
export async function loadClipboardItems(
  editor: Editor,
  pageIndex: number,
): Promise<TransferredItems | null> {
  const content = clipboard.get();
  if (content === null || 'items' in content) return content;
  const box = await createTextBox(editor, pageIndex, await content.text);
  return { documentId: editor.model.documentId, items: [box], rotation: 0 };
}
