/** The result of the page-layout analysis. Rectangles are in page points. */
import type { Rect } from '../geometry/geometry';
import type { Rotation } from '../geometry/pageGeometry';
import type { TextRange } from '../text/foldText';
import type { TextLayout } from '../text/textLayout';
import { SENTENCE_END } from './labels';

export type BlockType =
  | 'paragraph'
  | 'heading'
  | 'caption'
  | 'footnote'
  /** Whatever cannot be reflowed: a picture, a table, a formula or a listing. */
  | 'figure'
  /** A running header or footer, or a page number. */
  | 'running';

export interface ContentBlock {
  readonly type: BlockType;
  readonly rect: Rect;
  /** An index into `columns`, or -1 for a `running` block. */
  readonly columnIndex: number;
  /** The lines, or parts of lines, in reading order. */
  readonly ranges: readonly TextRange[];
  /** The text of `ranges`, with "\n" between lines. */
  readonly text: string;
  readonly sizePt: number;
  readonly isBold: boolean;
  readonly isItalic: boolean;
  /** Whether the first line is indented, or starts with a list marker. */
  readonly hasStartMark: boolean;
  /** Whether the last line fills its width. */
  readonly hasFullLastLine: boolean;
}

export interface PageStructure {
  /** The layout to which the blocks' `ranges` refer. */
  readonly layout: TextLayout;
  /** The page rotation at which the text is upright. */
  readonly rotation: Rotation;
  readonly bodySizePt: number;
  /** In reading order. A part that spans several columns, such as a title, is one too. */
  readonly columns: readonly Rect[];
  /** In reading order, followed by the `running` ones. */
  readonly blocks: readonly ContentBlock[];
}

/** Whether `next`, which starts a column or follows a figure, continues the paragraph `previous`. */
export function continuesParagraph(previous: ContentBlock, next: ContentBlock): boolean {
  if (previous.type !== 'paragraph' || next.type !== 'paragraph') return false;
  if (Math.abs(previous.sizePt / next.sizePt - 1) > 0.2) return false;
  if (SENTENCE_END.test(previous.text)) return false;
  return /^\p{Ll}{2}/u.test(next.text) || (previous.hasFullLastLine && !next.hasStartMark);
}
