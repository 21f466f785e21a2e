import type { Document } from '../../domain/entities';
import { getBaseName } from '../../domain/library/names';
import { createPaperPage } from '../../domain/paper';
import { SETTINGS } from '../../domain/settings';
import type { Storage } from '../../storage/api/Storage';

type NotebookStorage = Pick<Storage, 'library' | 'settings'>;

/** Creates a notebook of one page, on the paper that was chosen last. */
export function createNotebook(
  { library, settings }: NotebookStorage,
  name: string,
  folderId: string | null,
): Promise<Document> {
  return library.createNotebook(name, folderId, [
    createPaperPage(settings.getSetting(SETTINGS.paperFormat)),
  ]);
}

export function createNotebookForPdf(storage: NotebookStorage, pdf: Document): Promise<Document> {
  return createNotebook(storage, `Notes on ${getBaseName(pdf.name, 'pdf')}`, pdf.folderId);
}
