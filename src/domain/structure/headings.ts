/** Derives an outline from the headings of a document's pages. */
import type { Destination, OutlineItem } from '../pdfContent';
import { unwrapLines } from '../text/unwrapLines';
import { SECTION_NUMBER } from './labels';
import type { PageStructure } from './pageStructure';
import { getStartPoint } from './readingOrder';

export interface Heading {
  readonly title: string;
  readonly destination: Destination;
  readonly sizePt: number;
  readonly bodySizePt: number;
  readonly isBold: boolean;
  readonly isItalic: boolean;
  /** Whether a paragraph of running text follows directly. */
  readonly precedesText: boolean;
}

const MIN_PARAGRAPH_LENGTH = 60;
const MAX_DEPTH = 3;
const SIZE_TOLERANCE = 0.04;
const MIN_NUMBERED_COUNT = 3;
/** Such as "Chapter 3", which is set above the chapter's title. */
const CHAPTER_LABEL = /^(?:chapter|part|appendix|kapitel|teil|chapitre|capítulo|capitolo)\s+\w+$/i;

export function listHeadings(structure: PageStructure, pageIndex: number): Heading[] {
  const { blocks, layout, bodySizePt } = structure;
  return blocks.flatMap((block, index) => {
    const [previous, next] = [blocks[index - 1], blocks[index + 1]];
    if (block.type !== 'heading' || (next?.type === 'heading' && CHAPTER_LABEL.test(block.text)))
      return [];
    const hasLabel = previous?.type === 'heading' && CHAPTER_LABEL.test(previous.text);
    const text = hasLabel ? `${previous.text}: ${block.text}` : block.text;
    return {
      title: unwrapLines(text, layout.text).normalize('NFKC').trim(),
      destination: { pageIndex, point: getStartPoint(structure, hasLabel ? previous : block) },
      sizePt: block.sizePt,
      bodySizePt,
      isBold: block.isBold,
      isItalic: block.isItalic,
      precedesText: next?.type === 'paragraph' && next.text.length >= MIN_PARAGRAPH_LENGTH,
    };
  });
}

/** Returns 2 for "3.1 Method", and 0 for a heading without a number. */
function getNumberDepth({ title }: Heading): number {
  return SECTION_NUMBER.exec(title)?.[1].split('.').length ?? 0;
}

function compareSizes(first: Heading, second: Heading): number {
  const difference = second.sizePt / first.sizePt - 1;
  return Math.abs(difference) > SIZE_TOLERANCE ? difference : 0;
}

/** Is negative if `first` is the more prominent one. */
function compareRanks(first: Heading, second: Heading): number {
  const [firstDepth, secondDepth] = [getNumberDepth(first), getNumberDepth(second)];
  if (firstDepth > 0 && secondDepth > 0 && firstDepth !== secondDepth)
    return firstDepth - secondDepth;
  if (firstDepth + secondDepth === 1 || (firstDepth > 0 && secondDepth > 0))
    return compareSizes(first, second);
  const getEmphasis = ({ title, isBold, isItalic }: Heading): number =>
    4 * Number(isBold) + 2 * Number(!/\p{Ll}/u.test(title)) - Number(isItalic);
  return compareSizes(first, second) || getEmphasis(second) - getEmphasis(first);
}

/** A title page has prominent lines that start no section. */
function dropTitleLines(headings: readonly Heading[]): readonly Heading[] {
  const isOnFirstPage = ({ destination }: Heading): boolean => destination.pageIndex === 0;
  const startIndex = headings.findIndex(
    (heading) => !isOnFirstPage(heading) || heading.precedesText || getNumberDepth(heading) > 0,
  );
  if (startIndex < 0) return [];
  const [first, ...others] = headings.slice(startIndex);
  // A title that contains every section would only add a level.
  const isTitle =
    others.length > 1 &&
    isOnFirstPage(first) &&
    getNumberDepth(first) === 0 &&
    others.every((other) => compareRanks(first, other) < 0);
  return isTitle ? others : [first, ...others];
}

/** Whether `heading` may be a label in a figure, which only an analysis with graphics detects. */
export function isAmbiguousHeading(heading: Heading): boolean {
  return !heading.precedesText && getNumberDepth(heading) === 0;
}

/** Where sections are numbered, a less prominent bold line is a theorem, a term or the like. */
function dropMinorHeadings(headings: readonly Heading[]): readonly Heading[] {
  const numbered = headings.filter(
    (heading) => /^\d/.test(heading.title) && getNumberDepth(heading),
  );
  if (numbered.length < MIN_NUMBERED_COUNT) return headings;
  const sizesPt = numbered.map(({ sizePt }) => sizePt).sort((first, second) => first - second);
  const minSizePt = sizesPt[Math.floor(0.75 * sizesPt.length)] * (1 - SIZE_TOLERANCE);
  return headings.filter((heading) => getNumberDepth(heading) > 0 || heading.sizePt >= minSizePt);
}

/** `headings` are in reading order. A single one is no outline. */
export function buildOutline(headings: readonly Heading[]): OutlineItem[] {
  const items: OutlineItem[] = [];
  const ancestors: Heading[] = [];
  for (const heading of dropMinorHeadings(dropTitleLines(headings))) {
    // Consecutive slides repeat their title.
    if (heading.title === items.at(-1)?.title) continue;
    while (ancestors.length > 0 && compareRanks(ancestors[ancestors.length - 1], heading) >= 0)
      ancestors.pop();
    const { title, destination } = heading;
    if (ancestors.length <= MAX_DEPTH) items.push({ title, depth: ancestors.length, destination });
    ancestors.push(heading);
  }
  return items.length > 1 ? items : [];
}
