import {
  createSnippet,
  findSnippetMatch,
  findNoteMatches,
  foldQuery,
  omitContext,
  type Snippet,
} from '../../domain/text/textSearch';
import type { TextRange } from '../../domain/text/foldText';
import { createKeyword } from '../../domain/handwriting/spotKeyword';
import type { LibrarySearch, PageHit } from '../../storage/api/search';
import type { Storage } from '../../storage/api/Storage';
import { formatCount } from '../../ui/formatting/format';
import { loadFolderPath } from './folderPath';
import {
  createDocumentEntry,
  createFolderEntry,
  getParentId,
  type LibraryEntry,
} from '../../domain/library/libraryEntry';

const HIT_LIMIT = 50;
const DOCUMENT_LIMIT = 10;
const PAGE_LIMIT = 5;

/** The limits that the user has raised, by section title, document ID or `getHandwritingLimitKey`. */
export type SearchLimits = Readonly<Partial<Record<string, number>>>;

export interface LibraryHit {
  readonly type: 'hit';
  readonly entry: LibraryEntry;
  /** Absent for a name hit. `query` makes the reader mark the matches in the page's text. */
  readonly target?: { readonly pageIndex: number; readonly query?: string };
  readonly snippet?: Snippet;
}

/** Stands for the hits that a search with `limits` would add. */
interface MoreRow {
  readonly type: 'more';
  readonly label: string;
  readonly limits: SearchLimits;
}

export type ResultRow = { readonly type: 'heading'; readonly title: string } | LibraryHit | MoreRow;

interface SearchRequest {
  readonly search: LibrarySearch;
  readonly handwriting: Storage['handwriting'];
  readonly query: string;
  readonly foldedQuery: string;
  readonly limits: SearchLimits;
}

/** `loadGroups` returns the rows of each result that counts towards the section's limit. */
async function loadSection(
  title: string,
  limit: number,
  loadGroups: (limit: number) => Promise<(ResultRow | ResultRow[])[]>,
): Promise<ResultRow[]> {
  const groups = await loadGroups(limit + 1);
  if (groups.length === 0) return [];
  const rows: ResultRow[] = [{ type: 'heading', title }, ...groups.slice(0, limit).flat()];
  if (groups.length > limit) {
    rows.push({ type: 'more', label: 'Show more results', limits: { [title]: 2 * limit } });
  }
  return rows;
}

function createPageHit(
  { document, pageIndex, text }: PageHit,
  range: TextRange | undefined,
  parameters?: { query: string },
): LibraryHit {
  return {
    type: 'hit',
    entry: createDocumentEntry(document),
    target: { pageIndex, ...parameters },
    snippet: createSnippet(text, range ?? { start: 0, end: 0 }),
  };
}

async function loadNameHits(
  { search, query }: SearchRequest,
  limit: number,
): Promise<LibraryHit[]> {
  const { folders, documents } = await search.searchNames(query, limit);
  const entries = [...folders.map(createFolderEntry), ...documents.map(createDocumentEntry)];
  return entries.map((entry) => ({ type: 'hit', entry }));
}

async function loadPageTextGroups(
  { search, query, foldedQuery, limits }: SearchRequest,
  documentLimit: number,
): Promise<ResultRow[][]> {
  const hits = await search.searchPageTexts(query, documentLimit, PAGE_LIMIT, limits);
  const pageCountsByDocumentId = new Map(
    hits.map((hit) => [hit.document.id, hit.matchingPageCount]),
  );
  return Array.from(pageCountsByDocumentId, ([documentId, pageCount]) => {
    const rows = hits
      .filter((hit) => hit.document.id === documentId)
      .map((hit) => createPageHit(hit, findSnippetMatch(hit.text, foldedQuery), { query }));
    const hiddenCount = pageCount - rows.length;
    if (hiddenCount === 0) return rows;
    const prefix = hiddenCount > HIT_LIMIT ? `Show ${HIT_LIMIT} of` : 'Show';
    const label = `${prefix} ${formatCount(hiddenCount, 'more page')}`;
    return [...rows, { type: 'more', label, limits: { [documentId]: rows.length + HIT_LIMIT } }];
  });
}

function getHandwritingLimitKey(documentId: string): string {
  return `handwriting ${documentId}`;
}

async function loadHandwritingGroups(
  { handwriting, query, foldedQuery, limits }: SearchRequest,
  documentLimit: number,
): Promise<ResultRow[][]> {
  const keyword = createKeyword(foldedQuery);
  if (keyword === null) return [];
  const getPageLimit = (documentId: string): number =>
    limits[getHandwritingLimitKey(documentId)] ?? PAGE_LIMIT;
  const matches = await handwriting.searchLibrary(keyword, documentLimit, getPageLimit);
  return matches.map(({ document, pages, hasMorePages }) => {
    const entry = createDocumentEntry(document);
    const rows = pages.map(({ pageIndex, hits }): LibraryHit => ({
      type: 'hit',
      entry,
      target: { pageIndex, query },
      snippet: hits[0].snippet,
    }));
    const raisedLimits = { [getHandwritingLimitKey(document.id)]: rows.length + HIT_LIMIT };
    return hasMorePages
      ? [...rows, { type: 'more', label: 'Show more pages', limits: raisedLimits }]
      : rows;
  });
}

async function omitTapedContext(search: LibrarySearch, rows: ResultRow[]): Promise<ResultRow[]> {
  const documentIds = new Set(
    rows.flatMap((row) => (row.type === 'hit' && row.snippet ? row.entry.id : [])),
  );
  if (documentIds.size === 0) return rows;
  const tapedPageKeys = new Set((await search.listTapedPages([...documentIds])).map(String));
  return rows.map((row) =>
    row.type === 'hit' &&
    row.snippet &&
    tapedPageKeys.has(String([row.entry.id, row.target?.pageIndex]))
      ? { ...row, snippet: omitContext(row.snippet) }
      : row,
  );
}

async function loadRows(request: SearchRequest): Promise<ResultRow[]> {
  const { search, query, foldedQuery, limits } = request;
  const createNoteHits = (hits: readonly PageHit[]): LibraryHit[] =>
    hits.map((hit) => createPageHit(hit, findNoteMatches(hit.text, foldedQuery).at(0)));
  const sections: Parameters<typeof loadSection>[] = [
    ['Names', HIT_LIMIT, (limit) => loadNameHits(request, limit)],
    ['Notes', HIT_LIMIT, (limit) => search.searchItems(query, limit).then(createNoteHits)],
    ['Bookmarks', HIT_LIMIT, (limit) => search.searchBookmarks(query, limit).then(createNoteHits)],
    ['Handwriting', DOCUMENT_LIMIT, (limit) => loadHandwritingGroups(request, limit)],
    ['PDF text', DOCUMENT_LIMIT, (limit) => loadPageTextGroups(request, limit)],
  ];
  const rowsBySection = sections.map(([title, defaultLimit, loadGroups]) =>
    loadSection(title, limits[title] ?? defaultLimit, loadGroups),
  );
  return omitTapedContext(search, (await Promise.all(rowsBySection)).flat());
}

/** Returns the rows of the non-empty sections, and the path of each hit's folder by its ID. */
export async function searchLibrary(
  { search, handwriting, library }: Pick<Storage, 'search' | 'handwriting' | 'library'>,
  query: string,
  limits: SearchLimits = {},
): Promise<{ rows: ResultRow[]; folderPaths: Map<string | null, string> }> {
  const foldedQuery = foldQuery(query);
  const rows =
    foldedQuery === null ? [] : await loadRows({ search, handwriting, query, foldedQuery, limits });
  const folderIds = new Set(
    rows.flatMap((row) => (row.type === 'hit' ? [getParentId(row.entry)] : [])),
  );
  const paths = Array.from(
    folderIds,
    async (id) => [id, await loadFolderPath(library, id)] as const,
  );
  return { rows, folderPaths: new Map(await Promise.all(paths)) };
}
