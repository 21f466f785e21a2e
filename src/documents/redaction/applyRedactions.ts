import type { Document } from '../../domain/entities';
import { buildRedactionPlan } from '../../domain/pages/buildPlans';
import type { TaskOptions } from '../../domain/task';
import type { RedactionRequest } from './buildRedactionJob';
import type { RedactionServices } from './redactionServices';
import { runWithRedactions } from './runWithRedactions';

/** Saves the redacted copy of `source`, which must have marks, beside it as a new document. */
export function applyRedactions(
  services: RedactionServices,
  source: Document,
  options: Pick<RedactionRequest, 'shouldKeepAttachments'> & TaskOptions = {},
): Promise<{ document: Document; removedItemCount: number }> {
  return runWithRedactions(services, [source], options, async ({ storage }, _, [copy]) => {
    if (!copy) throw new RangeError(`document ${source.id} has no redaction mark`);
    const { file, pages, removedItemCount } = copy;
    const plan = buildRedactionPlan(copy.document, pages.length);
    return { document: await storage.pages.applyPagePlan(plan, file, pages), removedItemCount };
  });
}
