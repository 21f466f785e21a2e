import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { getRectUnion } from '../../domain/geometry/geometry';
import { unwrapLines } from '../../domain/text/unwrapLines';
import { IconButton, showError, showToast } from '../../ui';
import { SelectionMenu } from '../SelectionMenu';
import { useShortcut } from '../useShortcut';
import { useServices } from '../../services/AppServices';
import type { Viewport } from '../../canvas/viewport/Viewport';
import type { TextSelectionStore } from './TextSelectionStore';

interface TextSelectionMenuProps {
  readonly viewport: Viewport;
  readonly selection: TextSelectionStore;
  readonly onFindText: (text: string) => void;
  /** Buttons that precede Copy. */
  readonly children?: ReactNode;
}

/** The actions on selected text. */
export const TextSelectionMenu = observer(function TextSelectionMenu({
  viewport,
  selection,
  onFindText,
  children,
}: TextSelectionMenuProps): ReactNode {
  const { clipboard } = useServices();

  function copySelection(): void {
    clipboard.copyText(selection.text).then(
      () => showToast('Copied'),
      (error: unknown) => showError(error, 'Couldn’t copy'),
    );
    selection.clearSelection();
  }

  function findSelection(): void {
    onFindText(unwrapLines(selection.text));
    selection.clearSelection();
  }

  useShortcut('copy', copySelection, selection.activeSelection !== null);
  if (selection.activeSelection === null || selection.isDragging || selection.rects.length === 0)
    return null;
  return (
    <SelectionMenu
      viewport={viewport}
      pageIndex={selection.activeSelection.pageIndex}
      rect={getRectUnion(selection.rects)}
      label="Selected text"
    >
      {children}
      <IconButton icon="copy" label="Copy" onPress={copySelection} />
      <IconButton icon="search" label="Find this text" onPress={findSelection} />
    </SelectionMenu>
  );
});
