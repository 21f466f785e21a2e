import { mapConcurrently } from './mapConcurrently';

const RANGE_PAGE_COUNT = 16;

/** Reads `pageCount` pages in ranges that the engine's workers share, and joins the results in order. */
export async function mapPageRanges<Result>(
  pageCount: number,
  readRange: (startIndex: number, count: number) => Promise<readonly Result[]>,
): Promise<Result[]> {
  const length = Math.ceil(pageCount / RANGE_PAGE_COUNT);
  const startIndexes = Array.from({ length }, (_, index) => index * RANGE_PAGE_COUNT);
  const results = await mapConcurrently(startIndexes, (startIndex) =>
    readRange(startIndex, Math.min(RANGE_PAGE_COUNT, pageCount - startIndex)),
  );
  return results.flat();
}
