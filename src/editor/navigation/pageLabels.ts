/** Null when the PDF defines no labels. An empty label falls back to the page number. */
export type PageLabels = readonly string[] | null;

export function getPageLabel(labels: PageLabels, pageIndex: number): string {
  return labels?.[pageIndex]?.trim() || String(pageIndex + 1);
}

/** Resolves `input` as a label, then as a one-based position. Returns null if it is neither. */
export function findLabelledPageIndex(
  labels: PageLabels,
  pageCount: number,
  input: string,
): number | null {
  const text = input.trim();
  if (text === '') return null;
  const exactIndex = labels?.indexOf(text) ?? -1;
  if (exactIndex >= 0 && exactIndex < pageCount) return exactIndex;
  const lowerCaseText = text.toLowerCase();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    if (getPageLabel(labels, pageIndex).toLowerCase() === lowerCaseText) return pageIndex;
  }
  const digits = text.normalize('NFKC');
  const pageNumber = /^\d+$/.test(digits) ? Number(digits) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : null;
}
