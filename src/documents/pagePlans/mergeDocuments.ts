import type { Document } from '../../domain/entities';
import { buildMergePlan } from '../../domain/pages/buildPlans';
import { AbortError, type TaskOptions } from '../../domain/task';
import type { PdfSource } from '../../engine/rpc/types';
import type { PdfSession } from '../PdfSessions';
import { executePagePlan, type PagePlanServices } from './executePagePlan';

export type DocumentPair = readonly [Document, Document];

interface MergeInput {
  readonly document: Document;
  readonly source: PdfSource;
}

/** Prompts for the password of each locked file. Rejects with `AbortError` if the user declines. */
export async function mergeDocuments(
  services: PagePlanServices,
  documents: DocumentPair,
  options?: TaskOptions,
): Promise<Document> {
  const sessions: PdfSession[] = [];
  /** Opens only an encrypted file, whose stored page count is 0 until it is first unlocked. */
  const resolveInput = async (document: Document): Promise<MergeInput> => {
    if (!document.encrypted && document.fileId !== null) {
      const path = await services.storage.files.getFilePath(document.fileId);
      return { document, source: { path, password: null } };
    }
    const session = await services.pdfSessions.openSession(document);
    if (!session) throw new AbortError();
    sessions.push(session);
    const { length: pageCount } = await services.storage.pages.listPages(document.id);
    return { document: { ...document, pageCount }, source: session.source };
  };
  try {
    const first = await resolveInput(documents[0]);
    const second = await resolveInput(documents[1]);
    const plan = buildMergePlan(first.document, second.document);
    return await executePagePlan(services, plan, [first.source, second.source], options);
  } finally {
    for (const session of sessions) session.release();
  }
}
