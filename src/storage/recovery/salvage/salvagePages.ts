import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../../domain/paper';
import { parsePage, type ArchivedDocument, type ArchivedPage } from '../../archive/archiveFormat';
import { openPagesFiles } from '../../archive/exportArchive';
import { sql } from '../../database/sql';
import { PAGE_INDEX } from '../../rows/pageOrder';
import { readText } from '../../fileContent';
import { getStorageErrorCode } from '../../StorageError';
import type { RepairContext } from './repairManifest';

interface SalvagedPages {
  readonly pages: readonly ArchivedPage[];
  /** False if damage may have destroyed a change that was made after the snapshot. */
  readonly isComplete: boolean;
}

function createEmptyPage(pageIndex: number): ArchivedPage {
  const content = { styles: [], strokes: [], items: [] };
  return { pageIndex, geometry: null, paperStyle: null, bookmarkLabel: null, ...content };
}

function parseValidPage(line: string): ArchivedPage[] {
  try {
    return [parsePage(line)];
  } catch (error) {
    if (getStorageErrorCode(error) === 'BACKUP_INVALID') return [];
    throw error;
  }
}

/** These identify a page whose ID is lost, or missing from a snapshot of an earlier format. */
function listContentKeys({ styles, strokes, items }: ArchivedPage): string[] {
  return [
    ...strokes.map(([id]) => id),
    ...items.flatMap((item) => item?.id ?? []),
    ...styles.map((style) => JSON.stringify(style)),
  ];
}

/** The result maps a snapshot's page to the page with its ID or most of its content, or else to its own index. */
function createPageMatcher(pages: readonly ArchivedPage[]): (oldPage: ArchivedPage) => number {
  const pageIndexesById = new Map(pages.map(({ id, pageIndex }) => [id, pageIndex]));
  const pageIndexesByKey = new Map<string, number[]>();
  for (const page of pages) {
    for (const key of listContentKeys(page)) {
      pageIndexesByKey.set(key, [...(pageIndexesByKey.get(key) ?? []), page.pageIndex]);
    }
  }
  return (oldPage) => {
    const pageIndex = oldPage.id === undefined ? undefined : pageIndexesById.get(oldPage.id);
    if (pageIndex !== undefined) return pageIndex;
    // The sort is stable, so this entry precedes a duplicate of the page with an equal count.
    const matchCounts = new Map([[oldPage.pageIndex, 0]]);
    for (const index of listContentKeys(oldPage).flatMap(
      (key) => pageIndexesByKey.get(key) ?? [],
    )) {
      matchCounts.set(index, (matchCounts.get(index) ?? 0) + 1);
    }
    return [...matchCounts].sort((first, second) => second[1] - first[1])[0][0];
  };
}

function addMissingRows<Row>(rows: Row[], oldRows: Row[], getKey: (row: Row) => unknown): void {
  const keys = new Set(rows.map(getKey));
  for (const row of oldRows) if (!keys.has(getKey(row))) rows.push(row);
}

/** A page without paper takes that of the page before it. */
function completeNotebook(pagesByIndex: Map<number, ArchivedPage>, pageCount: number): void {
  let { geometry, paperStyle } = createPaperPage(DEFAULT_PAPER_FORMAT) as Pick<
    ArchivedPage,
    'geometry' | 'paperStyle'
  >;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = pagesByIndex.get(pageIndex) ?? createEmptyPage(pageIndex);
    geometry = page.geometry ?? geometry;
    paperStyle = page.paperStyle ?? paperStyle;
    pagesByIndex.set(pageIndex, { ...page, geometry, paperStyle });
  }
}

/** Returns the copied pages of `document`. `snapshotPages` supply only what may be unreadable. */
export async function salvagePages(
  { scratch, damage: { tableNames, strokePageKeys } }: RepairContext,
  document: ArchivedDocument,
  snapshotPages: readonly ArchivedPage[],
): Promise<SalvagedPages> {
  const [pagesFile] = await openPagesFiles(scratch, [document]);
  const lines = (await readText(pagesFile)).split('\n').slice(0, -1);
  const copiedPages = lines.flatMap(parseValidPage);
  const damagedStrokeIndexes = new Set(
    await scratch.selectRows<number>(sql`
      SELECT ${PAGE_INDEX} FROM pages WHERE document_id = ${document.id}
        AND page_key IN (SELECT value FROM json_each(${strokePageKeys}))`),
  );
  const hasLostPages = tableNames.has('pages') || copiedPages.length < lines.length;
  const pagesByIndex = new Map(copiedPages.map((page) => [page.pageIndex, page]));
  const findPageIndex = createPageMatcher(copiedPages);
  for (const oldPage of snapshotPages) {
    const pageIndex = findPageIndex(oldPage);
    if (pageIndex >= document.pageCount) continue;
    const page =
      pagesByIndex.get(pageIndex) ?? (hasLostPages ? oldPage : createEmptyPage(pageIndex));
    pagesByIndex.set(pageIndex, page);
    page.geometry ??= oldPage.geometry;
    if (page.id === undefined) {
      const { id, paperStyle, pdfPageIndex, space } = oldPage;
      // A page that has moved is in a new file, at its own index.
      const hasMoved = pageIndex !== oldPage.pageIndex;
      Object.assign(page, { id, paperStyle, space, pdfPageIndex: hasMoved ? null : pdfPageIndex });
    }
    if (hasLostPages) page.bookmarkLabel ??= oldPage.bookmarkLabel;
    if (tableNames.has('recognised_texts')) page.recognisedLines ??= oldPage.recognisedLines;
    if (tableNames.has('items')) addMissingRows(page.items, oldPage.items, (item) => item?.id);
    if (damagedStrokeIndexes.has(pageIndex)) {
      addMissingRows(page.strokes, oldPage.strokes, ([id]) => id);
    }
    addMissingRows(page.styles, oldPage.styles, ([styleIndex]) => styleIndex);
  }
  if (document.kind === 'notebook') completeNotebook(pagesByIndex, document.pageCount);
  const hasLostContent =
    tableNames.has('items') || tableNames.has('stroke_styles') || damagedStrokeIndexes.size > 0;
  return { pages: [...pagesByIndex.values()], isComplete: !hasLostPages && !hasLostContent };
}
