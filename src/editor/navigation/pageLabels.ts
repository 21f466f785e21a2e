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
  const pageLabels = Array.from({ length: pageCount }, (_, index) => getPageLabel(labels, index));
  const candidateIndexes = [
    labels?.indexOf(text) ?? -1,
    pageLabels.findIndex((label) => label.toLowerCase() === text.toLowerCase()),
    /^\d+$/.test(text.normalize('NFKC')) ? Number(text.normalize('NFKC')) - 1 : -1,
  ];
  return (
    (text === '' ? null : candidateIndexes.find((index) => index >= 0 && index < pageCount)) ?? null
  );
}
