import type { Document } from '../../domain/entities';
import { MAX_EDIT_SIZE_BYTES } from '../../domain/limits';
import type { PagePlan } from '../../domain/pages/pagePlan';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { PdfEngine } from '../../pdf/PdfEngine';
import { PdfError, type PdfSource } from '../../pdf/rpc/types';
import type { Storage } from '../../storage/Storage';

export interface PagePlanServices {
  readonly storage: Pick<Storage, 'files' | 'library' | 'pages'>;
  readonly pdfEngine: Pick<PdfEngine, 'writePdf'>;
}

/** Returns the error that editing `documents` together would cause, so a screen can refuse first. */
export function findEditSizeError(documents: readonly Document[]): PdfError | null {
  const sizeBytes = documents.reduce(
    (sum, item) => sum + (item.kind === 'pdf' ? item.sizeBytes : 0),
    0,
  );
  if (sizeBytes <= MAX_EDIT_SIZE_BYTES) return null;
  return new PdfError('FILE_TOO_LARGE', `sizeBytes ${sizeBytes} exceeds ${MAX_EDIT_SIZE_BYTES}`);
}

/**
 * Writes and verifies a new file, then commits it with the page rows in one transaction. Until that
 * commit the old document is untouched. `sources` is empty for a notebook, which has no file.
 */
export async function executePagePlan(
  { storage, pdfEngine }: PagePlanServices,
  plan: PagePlan,
  sources: readonly PdfSource[],
  options: TaskOptions = {},
): Promise<Document> {
  if (sources.length === 0) return storage.pages.applyPagePlan(plan, null);
  const file = await storage.files.createTemporaryFile('pdf');
  try {
    await pdfEngine.writePdf(
      {
        type: 'pagePlan',
        sources,
        pages: plan.pages,
        shouldRemoveAttachments: plan.shouldRemoveAttachments,
      },
      file.path,
      options,
    );
    throwIfAborted(options.signal);
    return await storage.pages.applyPagePlan(plan, file);
  } catch (error) {
    await storage.files.discardTemporaryFile(file);
    throw error;
  }
}
