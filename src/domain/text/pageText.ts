import type { OrientedRect } from '../geometry/pageGeometry';
import { getRangeRects } from './textGeometry';
import type { TextLayout } from './textLayout';
import { findMatches } from './textSearch';

/**
 * Stored text of another version is extracted again. An increase also needs a migration that
 * resets `documents.is_indexed`.
 */
export const PAGE_TEXT_VERSION = 1;

/** A page with more text of its own is never taken for a scan. */
export const MAX_SCAN_TEXT_LENGTH = 200;

/** Visible text that an annotation draws over the page's content. */
export interface TextBlock {
  readonly type: 'field' | 'freeText';
  readonly rect: OrientedRect;
  /** Empty for a field without a value. */
  readonly text: string;
  /** Of free text; see `EmbeddedMessage`. */
  readonly rank?: number;
  /** True once the user has moved it. Otherwise `rect` is in source points. */
  readonly isInPagePoints?: boolean;
}

/** The searchable content of one page. */
export interface PageText {
  /** The library that extracted `text`. Null if the extraction failed. */
  readonly source: 'pdfium' | 'pdfjs' | null;
  /** Equals the `text` of the page's layout. */
  readonly text: string;
  readonly blocks: readonly TextBlock[];
  /** The author and note of each of the file's own annotations that has either. */
  readonly comments: readonly string[];
  /** The rank of each of `comments`. */
  readonly commentRanks?: readonly number[];
  readonly annotationCount: number;
  /** True if recognition may find further text on the page. */
  readonly isScan?: boolean;
}

export function createPageText(source: PageText['source'], text: string): PageText {
  return { source, text, blocks: [], comments: [], annotationCount: 0 };
}

export const FAILED_PAGE_TEXT = createPageText(null, '');

export type SearchablePage = Pick<PageText, 'text' | 'blocks'>;

/** Returns the page's content, followed by each block on a line of its own. */
export function getSearchableText({ text, blocks }: SearchablePage): string {
  return [text, ...blocks.map((block) => block.text)].join('\n');
}

/** Returns the rectangles of each match. A match in a block has the rectangle of the whole block. */
export function findMatchRects(
  layout: TextLayout,
  blocks: readonly TextBlock[],
  foldedQuery: string,
): OrientedRect[][] {
  const { text } = layout;
  return findMatches(getSearchableText({ text, blocks }), foldedQuery).map(({ start, end }) => {
    const rects = getRangeRects(layout, { start, end: Math.min(end, text.length) });
    let blockStart = text.length + 1;
    for (const block of blocks) {
      const blockEnd = blockStart + block.text.length;
      if (Math.max(start, blockStart) < Math.min(end, blockEnd)) rects.push(block.rect);
      blockStart = blockEnd + 1;
    }
    return rects;
  });
}
