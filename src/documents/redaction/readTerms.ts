import type { RedactionMark } from '../../domain/items/pageItems';
import { overlapsObject } from '../../domain/redaction/coverage';
import type { RedactedTerms } from '../../domain/redaction/TextRedactor';
import { throwIfAborted } from '../../domain/task';
import { findRangesInRects } from '../../domain/text/textGeometry';
import { foldQuery } from '../../domain/text/textSearch';
import type { PageTextSource } from '../../search/PageTextSource';

/** Returns the text under `mark`, whole and by lines. */
async function readCoveredTexts(
  textSource: PageTextSource,
  pageIndex: number,
  { rects }: RedactionMark,
): Promise<{ texts: string[]; lines: string[] }> {
  const layout = await textSource.loadLayout(pageIndex);
  const { blocks } = await textSource.loadPageText(pageIndex);
  const texts = [
    ...findRangesInRects(layout, rects).map(({ start, end }) => layout.text.slice(start, end)),
    ...blocks.filter(({ rect }) => overlapsObject(rects, rect)).map(({ text }) => text),
  ];
  return { texts, lines: texts.flatMap((text) => text.split('\n')) };
}

/** `textSource` has the document's page indexes. */
export async function readTerms(
  textSource: PageTextSource,
  marksByPageIndex: ReadonlyMap<number, readonly RedactionMark[]>,
  signal: AbortSignal | undefined,
): Promise<RedactedTerms> {
  const queries: string[] = [];
  const phrases: string[] = [];
  for (const [pageIndex, marks] of marksByPageIndex) {
    throwIfAborted(signal);
    for (const mark of marks) {
      if (mark.origin === 'search' && mark.quotedText !== null) {
        queries.push(mark.quotedText);
        continue;
      }
      const { texts, lines } = await readCoveredTexts(textSource, pageIndex, mark);
      // An encrypted document stores no query, but the text of a hit equals it.
      if (mark.origin === 'search') queries.push(...texts);
      else phrases.push(...texts, ...lines);
    }
  }
  const foldTerms = (terms: readonly string[]): string[] => [
    ...new Set(terms.flatMap((term) => foldQuery(term) ?? [])),
  ];
  return { foldedQueries: foldTerms(queries), foldedPhrases: foldTerms(phrases) };
}
