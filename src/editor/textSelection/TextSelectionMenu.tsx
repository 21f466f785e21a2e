import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readPassage, readRedactedPassage } from '../../documents/excerpts/readPassage';
import { getRectUnion, intersectsRect, type Rect } from '../../domain/geometry/geometry';
import { unwrapLines } from '../../domain/text/unwrapLines';
import { IconButton, showError, showToast } from '../../ui';
import type { Editor } from '../Editor';
import { setClipboardContent } from '../selection/clipboard';
import { SelectionMenu } from '../SelectionMenu';
import { useShortcut } from '../useShortcut';
import { useServices } from '../../services/AppServices';
import type { SelectionPart, SelectionSources, TextSelectionStore } from './TextSelectionStore';

interface TextSelectionMenuProps {
  readonly editor: Editor;
  readonly structureSource: SelectionSources['structureSource'];
  readonly selection: TextSelectionStore;
  readonly onFindText: (text: string) => void;
  /** Buttons that precede Copy. */
  readonly children?: ReactNode;
  readonly trailingActions?: ReactNode;
}

/** The actions on selected text. */
export const TextSelectionMenu = observer(function TextSelectionMenu({
  editor,
  structureSource,
  selection,
  onFindText,
  children,
  trailingActions,
}: TextSelectionMenuProps): ReactNode {
  const { clipboard } = useServices();
  const { model, viewport } = editor;

  async function copyToSystemClipboard(
    parts: readonly SelectionPart[],
    text: string,
  ): Promise<void> {
    const redactedText = await readRedactedPassage(model, structureSource, parts);
    await clipboard.copyText(redactedText ?? text);
    showToast(redactedText === null ? 'Copied' : 'Copied without the text marked for redaction');
  }

  function copySelection(): void {
    const selectedParts = selection.activeSelection ?? [];
    const passage = readPassage(model, structureSource, selectedParts);
    const text = passage.then((joined) => joined.text);
    // A paste reports a rejection.
    void Promise.allSettled([text]);
    setClipboardContent({ text });
    copyToSystemClipboard(selectedParts, selection.text).catch((error: unknown) =>
      showError(error, 'Couldn’t copy'),
    );
    selection.clearSelection();
  }

  function findSelection(): void {
    onFindText(unwrapLines(selection.text));
    selection.clearSelection();
  }

  useShortcut('copy', copySelection, selection.activeSelection !== null);
  const parts = selection.isDragging ? [] : (selection.activeSelection ?? []);
  const getScreenRect = ({ pageIndex, rects }: SelectionPart): Rect =>
    viewport.mapRectToScreen(pageIndex, getRectUnion(rects));
  const part =
    parts.find((other) => intersectsRect(getScreenRect(other), viewport.screenRect)) ?? parts.at(0);
  if (!part) return null;
  return (
    <SelectionMenu
      viewport={viewport}
      pageIndex={part.pageIndex}
      rect={viewport.mapRectToPage(part.pageIndex, getRectUnion(parts.map(getScreenRect)))}
      label="Selected text"
    >
      {children}
      <IconButton icon="copy" label="Copy" onPress={copySelection} />
      <IconButton icon="search" label="Find this text" onPress={findSelection} />
      <View style={styles.trailingActions}>{trailingActions}</View>
    </SelectionMenu>
  );
});

const styles = StyleSheet.create({
  // They move to a second row together.
  trailingActions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
