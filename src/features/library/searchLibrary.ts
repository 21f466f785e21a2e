import { createSnippet, findMatches, foldQuery, type Snippet } from '../../domain/text/textSearch';
import type { LibrarySearch, PageTextHit } from '../../storage/api/search';
import { createDocumentEntry, createFolderEntry, type LibraryEntry } from './libraryEntry';

const MAX_SECTION_HIT_COUNT = 50;
const MAX_PAGE_COUNT_PER_DOCUMENT = 5;

export interface LibraryHit {
  readonly entry: LibraryEntry;
  /** Absent for a name hit. `query` makes the reader mark the matches in the page's text. */
  readonly target?: { readonly pageIndex: number; readonly query?: string };
  readonly snippet?: Snippet;
}

export interface HitSection {
  readonly title: string;
  readonly hits: readonly LibraryHit[];
  /** True when further hits may exist. */
  readonly isTruncated: boolean;
}

/** Returns the non-empty sections: names, then notes, then PDF text. */
export async function searchLibrary(search: LibrarySearch, query: string): Promise<HitSection[]> {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === null) return [];
  const [{ folders, documents }, items, pages] = await Promise.all([
    search.searchNames(query, MAX_SECTION_HIT_COUNT),
    search.searchItems(query, MAX_SECTION_HIT_COUNT),
    search.searchPageTexts(query, MAX_SECTION_HIT_COUNT, MAX_PAGE_COUNT_PER_DOCUMENT),
  ]);
  const createPageHit = (
    { document, pageIndex, text }: PageTextHit,
    params?: { query: string },
  ): LibraryHit => {
    const range = findMatches(text, foldedQuery).at(0) ?? { start: 0, end: 0 };
    return {
      entry: createDocumentEntry(document),
      target: { pageIndex, ...params },
      snippet: createSnippet(text, range),
    };
  };
  const namedEntries = [...folders.map(createFolderEntry), ...documents.map(createDocumentEntry)];
  return [
    { title: 'Names', hits: namedEntries.map((entry) => ({ entry })) },
    { title: 'Notes', hits: items.map((item) => createPageHit(item)) },
    { title: 'PDF text', hits: pages.map((page) => createPageHit(page, { query })) },
  ]
    .filter(({ hits }) => hits.length > 0)
    .map((section) => ({ ...section, isTruncated: section.hits.length >= MAX_SECTION_HIT_COUNT }));
}
