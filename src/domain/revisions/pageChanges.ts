/** Describes, for the preview, how the pages of two versions differ. */
import { diffArrays } from 'diff';
import { unwrapLines } from '../text/unwrapLines';
import type { Alignment } from './alignment/alignVersions';
import { NO_INDEX } from './alignment/IndexMap';
import { countWords, type WordRange, type WordSequence } from './alignment/WordSequence';

const CONTEXT_WORD_COUNT = 4;
const MAX_LISTED_EDIT_COUNT = 20;
const MAX_EXCERPT_LENGTH = 240;
const MAX_EXCERPT_LINE_COUNT = 4;
/** A line that starts in lower case continues the previous one. */
const HARD_LINE_BREAK = /\n(?!\p{Ll})/u;

/** Replaced words, with the words around them. `removed` or `added` may be empty. */
export type WordEdit = Readonly<Record<'before' | 'removed' | 'added' | 'after', string>>;

export interface PageChange {
  /** A page that has changed and moved is `changed`. */
  readonly type: 'added' | 'removed' | 'changed' | 'moved';
  /** Indexes into the two files. */
  readonly oldPageIndex: number | null;
  readonly newPageIndex: number | null;
  /** The first edits. An added or removed page has one, with the start of its text. */
  readonly edits: readonly WordEdit[];
  readonly editCount: number;
}

function getExcerpt(words: WordSequence, range: WordRange): string {
  if (countWords(range) <= 0) return '';
  const characters = [
    ...words
      .getText(range)
      .split(HARD_LINE_BREAK, MAX_EXCERPT_LINE_COUNT + 1)
      .map((paragraph) => unwrapLines(paragraph.slice(0, 4 * MAX_EXCERPT_LENGTH)))
      .fill('…', MAX_EXCERPT_LINE_COUNT)
      .join('\n'),
  ];
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : characters.join('');
}

/** Context stays within its line and sentence. */
function findContextEdge(words: WordSequence, wordIndex: number, step: number): number {
  let index = wordIndex;
  while (Math.abs(index - wordIndex) < CONTEXT_WORD_COUNT && !words.isBoundary(index))
    index += step;
  return index;
}

function listUnlinkedRanges(linkedIndexes: Int32Array, { start, end }: WordRange): WordRange[] {
  const ranges: { start: number; end: number }[] = [];
  for (let index = start; index < end; index++) {
    if (linkedIndexes[index] !== NO_INDEX) continue;
    const range = ranges.at(-1);
    if (range?.end === index) range.end++;
    else ranges.push({ start: index, end: index + 1 });
  }
  return ranges;
}

/** By new page, the removed text by the index of the new word that now follows it. */
function collectRemovedText(alignment: Alignment): Map<number, string>[] {
  const { words, wordLinks, successorIndexes } = alignment;
  const removedTexts = words.new.bodyRanges.map(() => new Map<number, string>());
  words.old.bodyRanges.forEach((body, oldPageIndex) => {
    const successorIndex = successorIndexes[oldPageIndex];
    if (successorIndex === NO_INDEX) return;
    for (const range of listUnlinkedRanges(wordLinks.newIndexes, body)) {
      const isFirst = range.start === body.start;
      const neighbour = wordLinks.newIndexes[isFirst ? range.end : range.start - 1];
      const isAlone = countWords(range) === countWords(body);
      const pageIndex = isAlone ? successorIndex : words.new.pageIndexes[neighbour];
      const { start } = words.new.bodyRanges[pageIndex];
      let wordIndex = isAlone ? start : neighbour + (isFirst ? 0 : 1);
      while (wordIndex > start && wordLinks.oldIndexes[wordIndex - 1] === NO_INDEX) wordIndex--;
      const texts = [removedTexts[pageIndex].get(wordIndex), getExcerpt(words.old, range)];
      removedTexts[pageIndex].set(wordIndex, texts.filter(Boolean).join(' '));
    }
  });
  return removedTexts;
}

function describeEdits(
  { words, wordLinks }: Alignment,
  pageIndex: number,
  removedTexts: ReadonlyMap<number, string>,
): Pick<PageChange, 'edits' | 'editCount'> {
  const body = words.new.bodyRanges[pageIndex];
  const addedEnds = new Map(
    listUnlinkedRanges(wordLinks.oldIndexes, body).map(({ start, end }) => [start, end]),
  );
  const starts = [...new Set([...addedEnds.keys(), ...removedTexts.keys()])];
  const edits = starts
    .sort((first, second) => first - second)
    .slice(0, MAX_LISTED_EDIT_COUNT)
    .map((start) => {
      const end = addedEnds.get(start) ?? start;
      const contextStart = findContextEdge(words.new, start, -1);
      const contextEnd = findContextEdge(words.new, end, 1);
      return {
        before: getExcerpt(words.new, { start: contextStart, end: start }),
        removed: removedTexts.get(start) ?? '',
        added: getExcerpt(words.new, { start, end }),
        after: getExcerpt(words.new, { start: end, end: contextEnd }),
      };
    });
  return { edits, editCount: starts.length };
}

function describePage(
  words: WordSequence,
  pageIndex: number,
  type: 'added' | 'removed',
): Pick<PageChange, 'type' | 'edits' | 'editCount'> {
  const text = getExcerpt(words, words.bodyRanges[pageIndex]);
  const edits = text ? [{ before: '', removed: '', added: '', after: '', [type]: text }] : [];
  return { type, edits, editCount: edits.length };
}

/** Returns the fewest new pages whose removal leaves the others in their old order. */
function findMovedPages({ pageLinks }: Alignment): Set<number> {
  const oldOrder = pageLinks.listLinks().map(([, newPageIndex]) => newPageIndex);
  const newOrder = [...oldOrder].sort((first, second) => first - second);
  return new Set(
    diffArrays(oldOrder, newOrder).flatMap(({ added, value }) => (added ? value : [])),
  );
}

/** Whether the old page is an animation step that has gone, and not text that has reflowed. */
function isRemovedStep({ words, wordLinks }: Alignment, oldPageIndex: number): boolean {
  const { start, end } = words.old.bodyRanges[oldPageIndex];
  return wordLinks.newIndexes
    .subarray(start, end)
    .every((newIndex, offset) => wordLinks.oldIndexes[newIndex] !== start + offset);
}

/** In the new order. Text that only flows differently is no change. */
export function listPageChanges(alignment: Alignment): PageChange[] {
  const { words, pageLinks, wordLinks, successorIndexes, changedImageIndexes } = alignment;
  const removedTexts = collectRemovedText(alignment);
  const movedPages = findMovedPages(alignment);
  const changeGroups = Array.from({ length: words.new.pageCount + 1 }, (): PageChange[] => []);
  pageLinks.oldIndexes.forEach((matchIndex, newPageIndex) => {
    const oldPageIndex = matchIndex === NO_INDEX ? null : matchIndex;
    const { start, end } = words.new.bodyRanges[newPageIndex];
    const changes = changeGroups[newPageIndex + 1];
    const isNew = wordLinks.oldIndexes.subarray(start, end).every((index) => index === NO_INDEX);
    if (oldPageIndex === null && isNew) {
      changes.push({
        oldPageIndex,
        newPageIndex,
        ...describePage(words.new, newPageIndex, 'added'),
      });
      return;
    }
    // A page that was matched by its image may have text in one version only.
    const edits = isNew
      ? { edits: [], editCount: 0 }
      : describeEdits(alignment, newPageIndex, removedTexts[newPageIndex]);
    const isChanged = edits.editCount > 0 || changedImageIndexes.has(matchIndex);
    if (isChanged || movedPages.has(newPageIndex))
      changes.push({ type: isChanged ? 'changed' : 'moved', oldPageIndex, newPageIndex, ...edits });
  });
  let groupIndex = 0;
  pageLinks.newIndexes.forEach((matchIndex, oldPageIndex) => {
    if (matchIndex !== NO_INDEX) groupIndex = matchIndex + 1;
    else if (
      successorIndexes[oldPageIndex] === NO_INDEX ||
      isRemovedStep(alignment, oldPageIndex)
    ) {
      const description = describePage(words.old, oldPageIndex, 'removed');
      changeGroups[groupIndex].push({ oldPageIndex, newPageIndex: null, ...description });
    }
  });
  return changeGroups.flat();
}
