import type { Document } from '../../domain/entities';
import { throwIfAborted } from '../../domain/task';
import type { PdfEngine } from '../../engine/PdfEngine';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import type { Storage } from '../../storage/api/Storage';
import type { NewPdf } from '../../storage/api/library';
import { discardOnFailure } from '../discardOnFailure';

export interface ImportServices {
  readonly storage: Pick<Storage, 'files' | 'library'>;
  readonly pdfEngine: Pick<PdfEngine, 'openDocument'>;
}

const MEASURED_PAGE_COUNT = 8;

/** Rejects with `PdfError` unless the file opens, or needs only a password to open. */
export async function inspectPdf(
  pdfEngine: ImportServices['pdfEngine'],
  path: string,
): Promise<Pick<NewPdf, 'pageCount' | 'leadingGeometries' | 'encrypted'>> {
  try {
    const pdf = await pdfEngine.openDocument({ path, password: null });
    const leadingGeometries = await pdf
      .getPageGeometries(0, MEASURED_PAGE_COUNT)
      .finally(() => pdf.close());
    return { pageCount: pdf.pageCount, leadingGeometries, encrypted: false };
  } catch (error) {
    if (hasPdfErrorCode(error, 'PASSWORD_REQUIRED')) return { pageCount: 0, encrypted: true };
    throw error;
  }
}

/**
 * Adds the temporary `file` to the library if its content is a PDF, whatever its `name`. On failure
 * or cancellation the file is discarded.
 */
export function importPdf(
  { storage, pdfEngine }: ImportServices,
  pdf: Pick<NewPdf, 'file' | 'name' | 'folderId'>,
  signal?: AbortSignal,
): Promise<Document> {
  return discardOnFailure(storage, pdf.file, async () => {
    const properties = await inspectPdf(pdfEngine, pdf.file.path);
    throwIfAborted(signal);
    return storage.library.createPdf({ ...pdf, ...properties });
  });
}
