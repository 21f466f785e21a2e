/** Compares every page of a written PDF with its source, before the source's file is deleted. */
import PQueue from 'p-queue';
import type { PdfSessions } from '../PdfSessions';
import type { PdfEngine } from '../../engine/PdfEngine';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import type { PagePlanJob } from '../../engine/rpc/writeJob';
import type { PendingVerification, VerificationFailure } from '../../storage/api/verifications';
import type { Storage } from '../../storage/api/Storage';

export interface VerificationServices {
  readonly storage: Pick<Storage, 'files' | 'library' | 'verifications'>;
  readonly pdfEngine: Pick<PdfEngine, 'verifyAllPages'>;
}

type ResumeServices = VerificationServices & {
  readonly storage: Pick<Storage, 'subscribe'>;
  readonly pdfSessions: Pick<PdfSessions, 'waitForPassword'>;
};

/** Rejects if it reaches no result. The verification then stays pending for the next start. */
export async function completeVerification(
  { storage, pdfEngine }: VerificationServices,
  fileId: string,
  job: PagePlanJob,
): Promise<void> {
  try {
    await pdfEngine.verifyAllPages(job, await storage.files.getFilePath(fileId));
  } catch (error) {
    if (!hasPdfErrorCode(error, 'VERIFICATION_FAILED', 'DAMAGED', 'NOT_PDF', 'EMPTY_FILE')) {
      throw error;
    }
    return storage.verifications.failVerification(fileId);
  }
  await storage.verifications.removeVerification(fileId);
}

async function resumeVerification(
  services: ResumeServices,
  { fileId, plan, sourceFileIds, lockedDocumentId }: PendingVerification,
): Promise<void> {
  const { files, verifications } = services.storage;
  const password =
    lockedDocumentId && (await services.pdfSessions.waitForPassword(lockedDocumentId));
  const sources = await Promise.all(
    sourceFileIds.map(async (id) => ({ path: await files.getFilePath(id), password })),
  );
  try {
    await completeVerification(services, fileId, { type: 'pagePlan', sources, pages: plan.pages });
  } catch (error) {
    // The second password of a merge is not known. Its sources are documents of their own.
    if (!(sources.length > 1 && hasPdfErrorCode(error, 'PASSWORD_REQUIRED'))) throw error;
    await verifications.removeVerification(fileId);
  }
}

/** Resumes the verifications that the last run left, and reports each failure, now and later. */
export async function startPagePlanVerification(
  services: ResumeServices,
  reportFailure: (failure: VerificationFailure) => Promise<void>,
): Promise<void> {
  const { verifications } = services.storage;
  const reportQueue = new PQueue({ concurrency: 1 });
  const reportFailures = async (): Promise<void> => {
    for (const failure of await verifications.listFailures()) {
      await reportFailure(failure);
      await verifications.removeFailure(failure.fileId);
    }
  };
  const scheduleReport = (): void => {
    if (reportQueue.size === 0) reportQueue.add(reportFailures).catch(console.warn);
  };
  services.storage.subscribe(({ changes }) => {
    if (changes.some(({ type }) => type === 'verificationFailure')) scheduleReport();
  });
  scheduleReport();
  const pendingVerifications = await verifications.listVerifications();
  await Promise.all(pendingVerifications.map((item) => resumeVerification(services, item)));
}
