import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { MergeSheet } from './MergeSheet';
import { openDocument } from '../../features/routing/documentRoutes';
import { ShareSheet } from '../../features/share/ShareSheet';
import { EntryActionBar, type LibrarySheet } from './EntryActionBar';
import { FolderPicker } from './FolderPicker';
import { InfoSheet } from './InfoSheet';
import type { LibraryStore } from './LibraryStore';

interface LibrarySheetsProps {
  readonly store: LibraryStore;
  readonly sheet: LibrarySheet;
  readonly onChange: (sheet: LibrarySheet | null) => void;
}

export const LibrarySheets = observer(function LibrarySheets({
  store,
  sheet,
  onChange,
}: LibrarySheetsProps): ReactNode {
  const closeSheet = (): void => onChange(null);
  const finishAction = (): void => {
    closeSheet();
    store.endSelection();
  };
  switch (sheet.type) {
    case 'info':
      return (
        <InfoSheet
          entry={sheet.entry}
          onClose={closeSheet}
          actions={
            <EntryActionBar
              entries={[sheet.entry]}
              hidesUnavailable
              offersFavourite
              onOpenSheet={onChange}
              onComplete={finishAction}
            />
          }
        />
      );
    case 'move':
    case 'copy':
      return (
        <FolderPicker
          operation={sheet.type}
          entries={sheet.entries}
          currentPathIds={store.listing?.path.map(({ id }) => id) ?? []}
          onClose={closeSheet}
          onComplete={finishAction}
        />
      );
    case 'merge':
      return (
        <MergeSheet documents={sheet.documents} onClose={closeSheet} onMerged={finishAction} />
      );
    case 'share':
      return (
        <ShareSheet
          documents={sheet.documents}
          onClose={finishAction}
          onOpenDocument={openDocument}
        />
      );
  }
});
