import type { PageRange } from '../rpc/readMethods';

/** Lists the indexes of `range` that are below `pageCount`. */
export function listPageIndexes({ startIndex, count }: PageRange, pageCount: number): number[] {
  const length = Math.min(count, pageCount - startIndex);
  return Array.from({ length }, (_, offset) => startIndex + offset);
}
