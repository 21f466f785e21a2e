import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { getRectUnion } from '../../domain/geometry/geometry';
import { unwrapLines } from '../../domain/text/unwrapLines';
import { IconButton, showError, showToast } from '../../ui';
import { SelectionMenu } from '../SelectionMenu';
import { useShortcut } from '../useShortcut';
import { useServices } from '../../services/AppServices';
import type { ReaderProps } from '../../screens/workspace/ReaderStore';

/** The actions on selected text. `children` are buttons that precede Copy. */
export const TextSelectionMenu = observer(function TextSelectionMenu({
  reader,
  children,
}: ReaderProps & { readonly children?: ReactNode }): ReactNode {
  const { clipboard } = useServices();
  const { selection } = reader;

  function copySelection(): void {
    clipboard.copyText(selection.text).then(
      () => showToast('Copied'),
      (error: unknown) => showError(error, 'Couldn’t copy'),
    );
    selection.clearSelection();
  }

  useShortcut('copy', copySelection, selection.current !== null);
  if (selection.current === null || selection.isDragging || selection.rects.length === 0)
    return null;
  return (
    <SelectionMenu
      viewport={reader.editor.viewport}
      pageIndex={selection.current.pageIndex}
      rect={getRectUnion(selection.rects)}
      label="Selected text"
    >
      {children}
      <IconButton icon="copy" label="Copy" onPress={copySelection} />
      <IconButton
        icon="search"
        label="Find this text"
        onPress={() => reader.findText(unwrapLines(selection.text))}
      />
    </SelectionMenu>
  );
});
