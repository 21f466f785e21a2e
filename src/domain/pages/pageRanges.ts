/** Page lists as users write them: one-based, such as "1-3, 7". Indexes are zero-based. */

/** Returns the index for a page number in [1, `pageCount`], or null. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const pageNumber = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : null;
}

/** Returns null unless every part of `text` is a page or a range of pages. */
export function parsePageRanges(text: string, pageCount: number): number[] | null {
  const indexes = new Set<number>();
  const parts = text
    .replace(/\s*[-–—]\s*/g, '-')
    .split(/[\s,;]+/)
    .filter(Boolean);
  for (const part of parts) {
    const bounds = part.split('-').map((bound) => parsePageNumber(bound, pageCount));
    if (bounds.length > 2 || !bounds.every((bound) => bound !== null)) return null;
    for (let index = Math.min(...bounds); index <= Math.max(...bounds); index++) indexes.add(index);
  }
  return indexes.size > 0 ? [...indexes] : null;
}

/** `indexes` must be ascending. */
export function formatPageRanges(indexes: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const index of indexes) {
    const range = ranges.at(-1);
    if (range?.last === index) range.last++;
    else ranges.push({ first: index + 1, last: index + 1 });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');
}
