import type { Document } from '../../domain/entities';
import {
  isInsertionPlan,
  listFilePages,
  selectPlanSources,
  type PagePlan,
} from '../../domain/pages/pagePlan';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { PdfSource } from '../../engine/rpc/types';
import type { PagePlanJob } from '../../engine/rpc/writeJob';
import { discardOnFailure } from '../discardOnFailure';
import { prepareOutlineChange } from '../outline/prepareOutlineChange';
import type { RedactedCopy } from '../redaction/createRedactedCopy';
import type { RedactionServices } from '../redaction/redactionServices';
import { runWithRedactions } from '../redaction/runWithRedactions';
import { completeVerification, type VerificationServices } from './pagePlanVerification';

export type PagePlanServices = VerificationServices & RedactionServices;

/** The output has the password of the first source that protects it and needs one. */
function getOutputPassword({ sources, isInsertion }: PagePlanJob): string | null {
  const protectingSources = isInsertion ? sources.slice(0, 1) : sources;
  return protectingSources.find(({ password }) => password)?.password ?? null;
}

async function writePlan(
  services: PagePlanServices,
  plan: PagePlan,
  storedSources: readonly (PdfSource | null)[],
  options: TaskOptions,
  copies: readonly RedactedCopy[],
): Promise<Document> {
  const { storage, pdfEngine } = services;
  const sources = storedSources.map(
    (source, index) =>
      copies.find(({ document }) => document.id === plan.sourceDocumentIds[index])?.session
        .source ?? source,
  );
  const pagesBySource = await Promise.all(
    plan.sourceDocumentIds.map((documentId) => storage.pages.listPages(documentId)),
  );
  const pages = listFilePages(plan.pages, pagesBySource).filter((page) => page !== null);
  const filePlan = selectPlanSources({ ...plan, pages }, (index) => sources[index] !== null);
  const job: PagePlanJob = {
    type: 'pagePlan',
    sources: sources.filter((source) => source !== null),
    pages: filePlan.pages,
    shouldRemoveAttachments: plan.shouldRemoveAttachments,
    isInsertion: isInsertionPlan(filePlan),
  };
  const file = await storage.files.createTemporaryFile('pdf');
  return discardOnFailure(storage, file, async () => {
    await pdfEngine.writePdf(job, file.path, options);
    const output = { path: file.path, password: getOutputPassword(job) };
    const buildChange = await prepareOutlineChange(services, plan, sources, output);
    throwIfAborted(options.signal);
    if (copies.length > 0) {
      // A redacted source is temporary, so its comparison cannot wait for the background.
      await pdfEngine.verifyAllPages(job, file.path);
      throwIfAborted(options.signal);
      return storage.pages.applyPagePlan(
        plan,
        file,
        copies.flatMap((copy) => copy.pages),
        buildChange,
      );
    }
    await storage.verifications.addVerification(file.id, filePlan);
    const document = await storage.pages.applyPagePlan(plan, file, [], buildChange);
    // The next start resumes a verification that reaches no result.
    void Promise.allSettled([completeVerification(services, file.id, job)]);
    return document;
  });
}

/**
 * Writes a new file, then commits it with the page rows in one transaction. Until that commit the
 * old document is untouched, and its file remains until every page is verified in the background.
 * `sources` is empty for a notebook, and for a plan that leaves a PDF's file as it is. Otherwise it
 * has an entry per source, which is null for a notebook. Copied pages lose the comments that the
 * user has deleted or rewritten, and those of a new document have their redaction marks applied.
 */
export async function executePagePlan(
  services: PagePlanServices,
  plan: PagePlan,
  sources: readonly (PdfSource | null)[],
  options: TaskOptions = {},
): Promise<Document> {
  if (sources.length === 0) return services.storage.pages.applyPagePlan(plan, null);
  const isReplacement = plan.target.type === 'replace';
  const copiedDocuments = plan.sourceDocumentIds
    .filter((id) => !isReplacement || id !== plan.sourceDocumentIds[0])
    .map((id) => ({ id }));
  const request = { ...options, omitsReplacedComments: true, keepsMarks: isReplacement };
  return runWithRedactions(services, copiedDocuments, request, (view, planOptions, copies) => {
    const storage = { ...services.storage, items: view.storage.items };
    return writePlan({ ...services, storage }, plan, sources, planOptions, copies);
  });
}
