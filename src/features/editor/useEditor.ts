import { useIsFocused } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { Editor } from '../../canvas/Editor';
import type { Page } from '../../domain/entities';
import type { PdfDocument } from '../../pdf/PdfDocument';
import { showError } from '../../ui';
import { useServices } from '../shell/ServicesContext';
import type { StoredDocument } from './useStoredDocument';

const POSITION_SAVE_INTERVAL_MS = 200;

function hasSamePages(first: readonly Page[], second: readonly Page[]): boolean {
  const getKey = ({ id, paperStyle, geometry }: Page): string =>
    paperStyle ? id + geometry?.rotation : id;
  return (
    first.length === second.length &&
    first.every((page, index) => getKey(page) === getKey(second[index]))
  );
}

/** Saves the position on opening, whenever the view stops, on backgrounding and on leaving. */
function usePositionSaving({ model, viewport }: Editor): void {
  const { storage, lifecycle } = useServices();
  const isFocused = useIsFocused();
  // `useFocusEffect` would render the whole editor a second time.
  useEffect(() => {
    if (!isFocused) return undefined;
    // The position is a convenience: on a full disk, reading goes on without a message per scroll.
    const savePosition = (): void =>
      void storage.library
        .saveReadingPosition(model.documentId, viewport.position)
        .catch(() => undefined);
    const stopReaction = reaction(() => viewport.restCamera, savePosition, {
      fireImmediately: true,
      delay: POSITION_SAVE_INTERVAL_MS,
    });
    const unsubscribe = lifecycle.subscribe('background', savePosition);
    return () => {
      stopReaction();
      unsubscribe();
      savePosition();
    };
  }, [isFocused, storage, lifecycle, model, viewport]);
}

/**
 * Returns the editor of a document. It is replaced, with an empty undo history, when `pdf` changes
 * or another screen has changed the document. `pdf` must belong to `stored.document.fileId`.
 */
export function useEditor(stored: StoredDocument, pdf: PdfDocument | null): Editor {
  const services = useServices();
  const createEditor = (): Editor =>
    new Editor({
      ...stored,
      pdf,
      storage: services.storage,
      tileServices: services,
      reportError: (error) => showError(error, 'Couldn’t save'),
    });
  const [state, setState] = useState(() => ({ pages: stored.pages, editor: createEditor() }));
  const { editor } = state;
  if (state.pages !== stored.pages || editor.pdf !== pdf) {
    const isCurrent =
      editor.pdf === pdf && !editor.model.isStale && hasSamePages(editor.model.pages, stored.pages);
    setState({ pages: stored.pages, editor: isCurrent ? editor : createEditor() });
  }
  useEffect(() => () => editor.dispose(), [editor]);
  usePositionSaving(editor);
  return editor;
}
