import { completeVerification, type VerificationServices } from './pagePlanVerification';
import type { Document } from '../../domain/entities';
import { listFilePages, type PagePlan } from '../../domain/pages/pagePlan';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { PdfSource } from '../../engine/rpc/types';
import type { PagePlanJob } from '../../engine/rpc/writeJob';
import type { Storage } from '../../storage/api/Storage';
import { discardOnFailure } from '../discardOnFailure';

export type PagePlanServices = VerificationServices & {
  readonly storage: Pick<Storage, 'pages'>;
  readonly pdfEngine: Pick<PdfEngine, 'writePdf'>;
};

/**
 * Writes a new file, then commits it with the page rows in one transaction. Until that commit the
 * old document is untouched, and its file remains until every page is verified in the background.
 * `sources` is empty for a notebook, and for a plan that leaves a PDF's file as it is.
 */
export async function executePagePlan(
  services: PagePlanServices,
  plan: PagePlan,
  sources: readonly PdfSource[],
  options: TaskOptions = {},
): Promise<Document> {
  const { storage, pdfEngine } = services;
  if (sources.length === 0) return storage.pages.applyPagePlan(plan, null);
  const pagesBySource = await Promise.all(
    plan.sourceDocumentIds.map((documentId) => storage.pages.listPages(documentId)),
  );
  const pages = listFilePages(plan.pages, pagesBySource).filter((page) => page !== null);
  const { shouldRemoveAttachments } = plan;
  const job: PagePlanJob = { type: 'pagePlan', sources, pages, shouldRemoveAttachments };
  const file = await storage.files.createTemporaryFile('pdf');
  return discardOnFailure(storage, file, async () => {
    await pdfEngine.writePdf(job, file.path, options);
    throwIfAborted(options.signal);
    await storage.verifications.addVerification(file.id, { ...plan, pages });
    const document = await storage.pages.applyPagePlan(plan, file);
    // The next start resumes a verification that reaches no result.
    void Promise.allSettled([completeVerification(services, file.id, job)]);
    return document;
  });
}
