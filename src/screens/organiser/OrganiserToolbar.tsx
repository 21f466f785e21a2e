import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { rotateSelection } from '../../domain/pages/pageDraft';
import type { Document } from '../../domain/entities';
import { LibraryDocumentPicker } from '../../features/libraryEntries/LibraryDocumentPicker';
import { ActionBar, ActionButton, Menu, Sheet, showError, showToast, useAnchorRef } from '../../ui';
import { useServices } from '../../services/AppServices';
import {
  deleteSelectedPages,
  extractSelectedPages,
  findInsertionProblem,
  insertDocumentPages,
  moveSelectionToPosition,
} from './organiserCommands';
import type { OrganiserStore } from './state/OrganiserStore';

const PAPER_OPTIONS = [
  { ruling: 'blank', label: 'Blank page', icon: 'addPage' },
  { ruling: 'lined', label: 'Lined page', icon: 'pdf' },
  { ruling: 'grid', label: 'Grid page', icon: 'paper' },
  { ruling: 'dotted', label: 'Dotted page', icon: 'dots' },
  { ruling: 'cornell', label: 'Cornell page', icon: 'cornell' },
  { ruling: 'music', label: 'Music page', icon: 'music' },
] as const;

export const OrganiserToolbar = observer(function OrganiserToolbar({
  store,
}: {
  readonly store: OrganiserStore;
}): ReactNode {
  const services = useServices();
  const insertButtonRef = useAnchorRef();
  const [isPaperMenuVisible, setIsPaperMenuVisible] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const handlePick = (document: Document): void => {
    const problem = findInsertionProblem(store, document);
    if (problem) return showToast(problem);
    setIsPickerVisible(false);
    void insertDocumentPages(store, services, document.id);
  };
  const isDisabled = store.draft.selectedKeys.size === 0 || store.isWriting;
  return (
    <ActionBar>
      <ActionButton
        ref={insertButtonRef}
        icon="addPage"
        label="Insert"
        onPress={() => setIsPaperMenuVisible(true)}
      />
      <ActionButton
        icon="rotateRight"
        label="Rotate"
        isDisabled={isDisabled}
        onPress={() => store.updateDraft((draft) => rotateSelection(draft, 90))}
      />
      <ActionButton
        icon="swap"
        label="Move"
        aria-label="Move to position"
        isDisabled={isDisabled}
        onPress={() => void moveSelectionToPosition(store)}
      />
      <ActionButton
        icon="extract"
        label="Extract"
        isDisabled={isDisabled}
        onPress={() => void extractSelectedPages(store, services.storage)}
      />
      <ActionButton
        icon="trash"
        label="Delete"
        isDestructive
        isDisabled={isDisabled}
        onPress={() => deleteSelectedPages(store)}
      />
      <Menu
        isVisible={isPaperMenuVisible}
        onClose={() => setIsPaperMenuVisible(false)}
        title={store.draft.selectedKeys.size > 0 ? 'Insert after selection' : 'Insert at the end'}
        anchorRef={insertButtonRef}
        items={[
          {
            label: 'From another document',
            icon: 'import',
            onPress: () => setIsPickerVisible(true),
          },
          ...PAPER_OPTIONS.map(({ ruling, ...item }) => ({
            ...item,
            onPress: () =>
              void store
                .insertPaper(ruling)
                .catch((error) => showError(error, 'Couldn’t insert the page')),
          })),
        ]}
      />
      <Sheet
        isVisible={isPickerVisible}
        layout="fill"
        title="Insert pages from"
        onClose={() => setIsPickerVisible(false)}
      >
        <LibraryDocumentPicker
          itemTestID="insert-item"
          emptyTitle="No documents here"
          initialFolderId={store.document.folderId}
          onPick={handlePick}
        />
      </Sheet>
    </ActionBar>
  );
});
