import { hasPdfErrorCode, PdfError } from './rpc/types';
import type { PagePlanJob } from './rpc/writeJob';
import type { PagePair } from './rpc/writingMethods';

/** A write that the user waits for runs between two batches. */
const BATCH_PAGE_COUNT = 16;

type PairComparer = (pairs: readonly PagePair[]) => Promise<void>;

/** Resolves to false if a page of `pairs` crashes PDFium or exceeds its limit. */
async function tryComparePairs(comparePairs: PairComparer, pairs: PagePair[]): Promise<boolean> {
  try {
    await comparePairs(pairs);
    return true;
  } catch (error) {
    if (hasPdfErrorCode(error, 'ENGINE_FAILED', 'STREAM_TOO_LARGE')) return false;
    throw error;
  }
}

/** `comparePairs` has the job's sources as its first documents, and the output as its last. */
export async function verifyAllPages(job: PagePlanJob, comparePairs: PairComparer): Promise<void> {
  const pairs = job.pages.map((page, pageIndex) => ({
    actual: { documentIndex: job.sources.length, pageIndex },
    expected:
      page.type === 'source'
        ? { documentIndex: page.sourceIndex, pageIndex: page.pageIndex }
        : null,
  }));
  for (let startIndex = 0; startIndex < pairs.length; startIndex += BATCH_PAGE_COUNT) {
    const batch = pairs.slice(startIndex, startIndex + BATCH_PAGE_COUNT);
    if (await tryComparePairs(comparePairs, batch)) continue;
    for (const { actual, expected } of batch) {
      if (await tryComparePairs(comparePairs, [{ actual, expected }])) continue;
      // Throws if the engine itself is unavailable, which is not a failure of the page.
      await comparePairs([]);
      // A page that fails in its source too may stay so.
      if (expected && !(await tryComparePairs(comparePairs, [{ actual: expected, expected }])))
        continue;
      throw new PdfError('VERIFICATION_FAILED', `pageIndex ${actual.pageIndex} cannot be read`);
    }
  }
}
