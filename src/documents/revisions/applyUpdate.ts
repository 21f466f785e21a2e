import type { Document } from '../../domain/entities';
import type { PlannedPage } from '../../domain/pages/pagePlan';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { StoredFile } from '../../storage/api/files';
import { discardOnFailure } from '../discardOnFailure';
import type { PreparedUpdate, UpdateServices } from './prepareUpdate';

type UpdateInputs = Pick<PreparedUpdate, 'plan' | 'pdfs'>;

/** Indexes into the old file. */
export function listKeptPageIndexes({ plan }: UpdateInputs): number[] {
  return plan.filePages.flatMap(({ version, pageIndex }) => (version === 'old' ? pageIndex : []));
}

/** Pages that are kept from a protected file stay protected. */
export function getUpdatedPassword(update: UpdateInputs): string | null {
  const { old: oldPdf, new: newPdf } = update.pdfs;
  const hasKeptPages = listKeptPageIndexes(update).length > 0;
  return newPdf.source.password ?? (hasKeptPages ? oldPdf.source.password : null);
}

/** Commits the update in one transaction. Until then, the document is untouched. */
export async function applyUpdate(
  { storage, pdfEngine, pdfSessions, documents }: UpdateServices,
  update: PreparedUpdate,
  options: TaskOptions = {},
): Promise<Document> {
  const { document, plan, pdfs, itemsByPageId, importedDocumentId } = update;
  const password = getUpdatedPassword(update);
  const commitFile = (file: StoredFile): Promise<Document> => {
    throwIfAborted(options.signal);
    const fields = { document, plan, itemsByPageId, importedDocumentId };
    return pdfSessions.runWithPassword(file.id, password, () =>
      documents.runPageEdit(document.id, () =>
        storage.revisions.applyUpdate({ ...fields, file, isEncrypted: password !== null }),
      ),
    );
  };
  if (listKeptPageIndexes(update).length === 0) return commitFile(update.newFile);

  const sources = [pdfs.new.source, pdfs.old.source];
  const pages = plan.filePages.map(({ version, pageIndex }): PlannedPage => ({
    type: 'source',
    sourceIndex: version === 'new' ? 0 : 1,
    pageIndex,
    addedRotation: 0,
  }));
  const file = await storage.files.createTemporaryFile('pdf');
  return discardOnFailure(storage, file, async () => {
    await pdfEngine.writePdf({ type: 'pagePlan', sources, pages }, file.path, options);
    return commitFile(file);
  });
}
