import type { Document } from '../../../domain/entities';
import type { LibraryRepository } from '../../../storage/api/library';
import { showTextDialog } from '../../../ui';

export function showRenameDialog(library: LibraryRepository, { id, name }: Document): void {
  void showTextDialog({
    title: 'Rename notebook',
    label: 'Name',
    initialValue: name,
    confirmLabel: 'Rename',
    async onSubmit(newName) {
      await library.renameEntry({ type: 'document', id }, newName);
    },
  });
}
