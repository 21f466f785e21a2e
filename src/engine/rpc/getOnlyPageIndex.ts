import type { ReadCall } from './readMethods';

/** Null unless `call` concerns exactly one page. */
export function getOnlyPageIndex({ parameters }: ReadCall): number | null {
  if (parameters === null) return null;
  if ('pageIndex' in parameters) return parameters.pageIndex;
  return parameters.count === 1 ? parameters.startIndex : null;
}
