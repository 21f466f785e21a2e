import type { Document } from '../../domain/entities';
import { buildMergePlan } from '../../domain/pages/buildPlans';
import { AbortError, type TaskOptions } from '../../domain/task';
import type { PdfSession, PdfSessions } from '../pdfSession/PdfSessions';
import { executePagePlan, type PagePlanServices } from './executePagePlan';

export interface OrganiserServices extends PagePlanServices {
  readonly pdfSessions: Pick<PdfSessions, 'open'>;
}

export type DocumentPair = readonly [Document, Document];

/** Asks for the password of each locked file. Rejects with `AbortError` if the user declines. */
export async function mergeDocuments(
  services: OrganiserServices,
  documents: DocumentPair,
  options?: TaskOptions,
): Promise<Document> {
  const sessions: PdfSession[] = [];
  try {
    for (const document of documents) {
      const session = await services.pdfSessions.open(document);
      if (!session) throw new AbortError();
      sessions.push(session);
    }
    // The stored page count of a file that was locked until now is 0.
    const [first, second] = documents.map((document, index) => ({
      ...document,
      pageCount: sessions[index].pdf.pageCount,
    }));
    const sources = sessions.map((session) => session.source);
    return await executePagePlan(services, buildMergePlan(first, second), sources, options);
  } finally {
    for (const session of sessions) session.release();
  }
}
