/** Turns selected lines into running text. */
import type { TextRange } from '../text/foldText';
import { REPLACEMENT } from '../text/redactedText';
import { unwrapLines } from '../text/unwrapLines';
import { continuesParagraph, type ContentBlock, type PageStructure } from './pageStructure';
import { listBlockWords } from './words';

interface QuotedPage {
  readonly structure: PageStructure;
  /** In reading order. */
  readonly ranges: readonly TextRange[];
  /** Whether `REPLACEMENT` replaces the character at `offset`. */
  readonly isHidden: (offset: number) => boolean;
}

export interface JoinedText {
  /** One paragraph, heading or row of a table per line. */
  readonly text: string;
  /** The offset in `text` at which each page begins. */
  readonly pageOffsets: readonly number[];
}

/** The selected part of one line. */
interface Fragment extends TextRange {
  readonly block: ContentBlock;
}

function listFragments({ structure: { blocks, layout }, ranges }: QuotedPage): Fragment[] {
  return ranges.flatMap((range) =>
    blocks
      .flatMap((block) =>
        block.ranges.map((line) => ({
          block,
          start: Math.max(line.start, range.start),
          end: Math.min(line.end, range.end),
        })),
      )
      .filter(({ start, end }) => start < end && layout.text.slice(start, end).trim() !== '')
      .sort((first, second) => first.start - second.start),
  );
}

function getFragmentText(
  { structure: { layout }, isHidden }: QuotedPage,
  fragment: Fragment,
): string {
  const { block, end } = fragment;
  let text = '';
  for (let start = fragment.start; start < end;) {
    const isRunHidden = isHidden(start);
    let runEnd = start + 1;
    while (runEnd < end && (isHidden(runEnd) === isRunHidden || layout.text[runEnd] === ' '))
      runEnd++;
    const words = listBlockWords(layout, { ...block, ranges: [{ start, end: runEnd }] });
    text += isRunHidden
      ? REPLACEMENT + (layout.text[runEnd - 1] === ' ' ? ' ' : '')
      : words.map((word) => word.text + word.separator).join('');
    start = runEnd;
  }
  return text.trim();
}

/** `gapText` lies between the two, and is null across a page break. */
function startsLine(previous: ContentBlock, next: ContentBlock, gapText: string | null): boolean {
  if (previous === next) return next.type === 'figure' && !!gapText?.includes('\n');
  const isDivided = gapText === null || previous.columnIndex !== next.columnIndex;
  const isSplitWord = /\p{L}-$/u.test(previous.text) && /^\p{Ll}/u.test(next.text);
  return !isSplitWord && !(isDivided && continuesParagraph(previous, next));
}

/** Joins the lines of each paragraph, also across columns and pages, without line-end hyphens. */
export function joinParagraphs(pages: readonly QuotedPage[]): JoinedText {
  const contextText = pages.map(({ structure }) => structure.layout.text).join('\n');
  const paragraphs: string[][] = [];
  const formatParagraphs = (): string =>
    paragraphs
      .map((lines) => unwrapLines(lines.join('\n'), contextText))
      .join('\n')
      .replace(/\[redacted\]( \[redacted\])+/g, REPLACEMENT);
  let previous: Fragment | undefined;
  const pageOffsets = pages.map((page) => {
    const pageOffset = formatParagraphs().length;
    for (const [index, fragment] of listFragments(page).entries()) {
      const { text } = page.structure.layout;
      const gapText = previous && index > 0 ? text.slice(previous.end, fragment.start) : null;
      const lines = paragraphs.at(-1);
      // Some apps end a highlight's line before its hyphen.
      if (lines && gapText === '-\n') lines[lines.length - 1] += '-';
      const line = getFragmentText(page, fragment);
      if (lines && previous && !startsLine(previous.block, fragment.block, gapText))
        lines.push(line);
      else paragraphs.push([line]);
      previous = fragment;
    }
    return pageOffset;
  });
  return { text: formatParagraphs(), pageOffsets };
}
