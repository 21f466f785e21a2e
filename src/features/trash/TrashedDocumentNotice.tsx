import { useState, type ReactNode } from 'react';
import type { Document } from '../../domain/entities';
import { Button, EmptyState, showError, showToast } from '../../ui';
import { useServices } from '../../services/AppServices';

interface TrashedDocumentNoticeProps {
  readonly document: Pick<Document, 'id' | 'kind'>;
  readonly onRestored: () => void;
}

/** Replaces the editor of a document whose `deletedAt` is set. */
export function TrashedDocumentNotice({
  document,
  onRestored,
}: TrashedDocumentNoticeProps): ReactNode {
  const { trash } = useServices().storage;
  const [isBusy, setIsBusy] = useState(false);

  async function restoreDocument(): Promise<void> {
    setIsBusy(true);
    try {
      const placements = await trash.restoreEntries([{ type: 'document', id: document.id }]);
      for (const { name, folderName } of placements) {
        showToast(`Restored “${name}” to ${folderName}`);
      }
      onRestored();
    } catch (error) {
      showError(error, 'Couldn’t restore');
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <EmptyState
      icon="trash"
      title={`This ${document.kind === 'pdf' ? 'PDF' : 'notebook'} is in the trash`}
      message="Restore it to read it or write on it."
    >
      <Button label="Restore" isBusy={isBusy} onPress={() => void restoreDocument()} />
    </EmptyState>
  );
}
