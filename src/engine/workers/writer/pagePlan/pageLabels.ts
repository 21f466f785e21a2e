import { createDict, resolveDict, type CosDict, type CosValue } from '../objects/model';
import { buildNumberTree, readNumberTree } from '../objects/trees';
import type { SourceFile } from '../objects/sourceFile';

type PageOrigin =
  | { readonly type: 'paper' }
  | { readonly type: 'source'; readonly sourceIndex: number; readonly pageIndex: number };

interface PageLabel {
  /** The label dictionary that gives the numbering style and the prefix. */
  readonly range: CosDict;
  readonly number: number;
}

const DECIMAL_RANGE = createDict({ S: '/D' });
const EMPTY_RANGE = createDict();

/** Returns one label per page, or null when the file defines none. */
function readPageLabels({ catalog, pages }: SourceFile): PageLabel[] | null {
  const ranges = readNumberTree(catalog.getDict('PageLabels'));
  if (ranges.size === 0) return null;
  let label: PageLabel = { range: DECIMAL_RANGE, number: 0 };
  return pages.map((_, pageIndex) => {
    const range = resolveDict(ranges.get(pageIndex) ?? null);
    label = range
      ? { range, number: range.getNumber('St') ?? 1 }
      : { ...label, number: label.number + 1 };
    return label;
  });
}

/**
 * A page keeps its label. A page of a file without labels is labelled with its new position, and
 * inserted paper has an empty label, which cannot be mistaken for a printed page number.
 */
export function buildPageLabels(
  sources: readonly SourceFile[],
  plannedPages: readonly PageOrigin[],
): CosValue {
  const sourceLabels = sources.map(readPageLabels);
  if (sourceLabels.every((labels) => labels === null)) return null;
  const ranges = new Map<number, CosValue>();
  let previous: PageLabel | null = null;
  for (const [index, page] of plannedPages.entries()) {
    const isPaper = page.type === 'paper';
    const ownLabel = isPaper ? null : sourceLabels[page.sourceIndex]?.[page.pageIndex];
    const { range, number }: PageLabel = ownLabel ?? {
      range: isPaper ? EMPTY_RANGE : DECIMAL_RANGE,
      number: index + 1,
    };
    if (!previous || range !== previous.range || number !== previous.number + 1) {
      ranges.set(index, createDict({ S: range.get('S'), P: range.get('P'), St: String(number) }));
    }
    previous = { range, number };
  }
  return buildNumberTree(ranges);
}
