import { findPersonalData, type PersonalDataType } from '../../domain/redaction/findPersonalData';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import { foldText } from '../../domain/text/foldText';
import { findMatchRects, getSearchableText } from '../../domain/text/pageText';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { MarkContent } from './RedactionStore';

/** One address or number, wherever it occurs. */
export interface Suggestion {
  readonly type: PersonalDataType;
  readonly text: string;
  readonly foldedText: string;
  readonly pageIndexes: number[];
}

type Reader = Pick<ReaderContext, 'editor' | 'textSource'>;

/** In the order of their first occurrence. */
export async function findSuggestions(
  { editor, textSource }: Reader,
  { signal, onProgress }: Required<TaskOptions>,
): Promise<Suggestion[]> {
  await textSource.indexMissingPages(signal);
  const suggestions = new Map<string, Suggestion>();
  const pageCount = editor.model.storedPages.length;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    throwIfAborted(signal);
    const pageText = getSearchableText(await textSource.loadPageText(pageIndex));
    for (const { type, start, end } of findPersonalData(pageText)) {
      const text = pageText.slice(start, end);
      const foldedText = foldText(text);
      const suggestion = suggestions.get(foldedText) ?? {
        type,
        text: text.replaceAll('\n', ' '),
        foldedText,
        pageIndexes: [],
      };
      if (suggestion.pageIndexes.at(-1) !== pageIndex) suggestion.pageIndexes.push(pageIndex);
      suggestions.set(foldedText, suggestion);
    }
    onProgress(pageIndex / pageCount);
  }
  return [...suggestions.values()];
}

export async function locateSuggestions(
  { editor, textSource }: Reader,
  suggestions: readonly Suggestion[],
  { signal, onProgress }: Required<TaskOptions>,
): Promise<MarkContent[]> {
  const marks: MarkContent[] = [];
  for (const [index, { foldedText, pageIndexes }] of suggestions.entries()) {
    for (const pageIndex of pageIndexes) {
      const layout = await textSource.loadLayout(pageIndex);
      const { blocks } = await textSource.loadPageText(pageIndex);
      throwIfAborted(signal);
      const pageId = editor.model.pages[pageIndex].id;
      for (const rects of findMatchRects(layout, blocks, foldedText)) {
        marks.push({ pageId, origin: 'search', rects, quotedText: foldedText });
      }
    }
    onProgress(index / suggestions.length);
  }
  return marks;
}
