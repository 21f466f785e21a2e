/** Numbers the notes of a printed page. Numbers are drawn in the margin, where they hide no text. */
import { getAuthorName, listThreads } from '../../../../domain/comments/threads';
import {
  clampValue,
  getRectCenter,
  type Point,
  type Rect,
  type Size,
} from '../../../../domain/geometry/geometry';
import { invertMatrix, multiplyMatrices, transformRect } from '../../../../domain/geometry/matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
} from '../../../../domain/geometry/pageGeometry';
import type { MarkType } from '../../../../domain/items/markTypes';
import type { PageItem } from '../../../../domain/items/pageItems';
import type { ContentStream } from '../content/ContentStream';
import { formatPolyline, formatStrokeStyle, formatTransform } from '../content/operators';
import { drawTextLine } from '../text/drawTextLine';
import type { FontSet } from '../text/FontSet';
import { layoutText } from '../text/layoutText';

export interface PageNote {
  /** In page points. */
  readonly rect: Rect;
  readonly noteText: string;
  /** The quoted text or the author, or "". */
  readonly caption: string;
}

const BADGE_COLOR = '#14523c';
const BADGE_HEIGHT_PT = 13;
const BADGE_FONT_SIZE_PT = 8;
const BADGE_SPACING_PT = 15;
/** Exceeds a printer's unprintable margin. */
const BADGE_INSET_PT = 26;
/** Printing scales a page to about this width. The sizes above are those on paper. */
const PAPER_WIDTH_PT = 612;
const MAX_PAPER_SCALE = 2;
/** The page shows the `noteText` of these, so only their replies need a number. */
const VISIBLE_TEXT_TYPES: readonly MarkType[] = ['freeText', 'date', 'tick', 'cross', 'excerpt'];

/** Returns the note, followed by one line for each reply. */
export function formatThreadText(
  noteText: string | null,
  replies: readonly { readonly author: string | null; readonly noteText: string | null }[],
): string {
  const lines = replies.map((reply) => `${reply.author || 'Reply'}: ${reply.noteText ?? ''}`);
  return [noteText?.trim(), ...lines].filter(Boolean).join('\n');
}

export function listItemNotes(items: readonly PageItem[], userName: string | null): PageNote[] {
  return listThreads(items, []).flatMap((thread) => {
    const { type, rects, quotedText, author } = thread;
    const replies = thread.replies.map((reply) => ({
      ...reply,
      author: getAuthorName(reply, userName),
    }));
    const noteText = formatThreadText(
      VISIBLE_TEXT_TYPES.includes(type) ? null : thread.noteText,
      replies,
    );
    const caption = [author, quotedText && `“${quotedText}”`].filter(Boolean).join(' · ');
    return noteText ? { rect: rects[0], noteText, caption } : [];
  });
}

export async function drawNumberBadge(
  content: ContentStream,
  fonts: FontSet,
  noteNumber: number,
  { x, y }: Point,
): Promise<void> {
  const [line] = await layoutText(String(noteNumber), fonts, { fontSizePt: BADGE_FONT_SIZE_PT });
  // A short line with round caps is a pill.
  const halfLengthPt = Math.max(0.01, (line.widthPt - BADGE_FONT_SIZE_PT) / 2);
  const ends = [x - halfLengthPt, x + halfLengthPt].map((endX) => ({ x: endX, y }));
  content.writeText(`${formatStrokeStyle(BADGE_COLOR, BADGE_HEIGHT_PT)}${formatPolyline(ends)}S\n`);
  const origin = { x: x - line.widthPt / 2, y: y + 0.36 * BADGE_FONT_SIZE_PT };
  drawTextLine(content, line, origin, '#ffffff');
}

/**
 * Returns, for each of `rects` in top-to-bottom order, a line along its top edge to a free
 * position in the nearer margin. A margin with too many numbers gets further columns.
 */
function routeLeaders(rects: readonly Rect[], page: Size): Point[][] {
  const leaders = new Map<Rect, Point[]>();
  const maxY = page.height - BADGE_INSET_PT;
  const rowCount = Math.max(1, Math.floor((maxY - BADGE_INSET_PT) / BADGE_SPACING_PT));
  for (const isLeft of [true, false]) {
    const sideRects = rects.filter((rect) => isLeft === getRectCenter(rect).x < page.width / 2);
    const columnCount = Math.ceil(sideRects.length / rowCount);
    const stepPt = BADGE_SPACING_PT / columnCount;
    const toPageX = (insetPt: number): number => (isLeft ? insetPt : page.width - insetPt);
    let minY = BADGE_INSET_PT;
    sideRects.forEach((rect, index) => {
      const insetPt = BADGE_INSET_PT * (1 + (index % columnCount));
      const badgeY = clampValue(rect.y, minY, maxY - stepPt * (sideRects.length - 1 - index));
      minY = badgeY + stepPt;
      leaders.set(rect, [
        { x: isLeft ? rect.x : rect.x + rect.width, y: rect.y },
        { x: toPageX(insetPt + BADGE_SPACING_PT), y: rect.y },
        { x: toPageX(insetPt), y: badgeY },
      ]);
    });
  }
  return rects.map((rect) => leaders.get(rect) ?? []);
}

/** Leaders are dotted, so that none is mistaken for an underline or a strikeout. */
function drawLeaders(content: ContentStream, leaders: readonly Point[][]): void {
  const anchorDots = leaders.map(([anchor]) => formatPolyline([anchor, anchor]));
  content.writeText(`q\n${formatStrokeStyle(BADGE_COLOR, 2.4)}${anchorDots.join('')}S\n`);
  content.writeText(`0.6 w [0 2] 0 d\n${leaders.map(formatPolyline).join('')}S\nQ\n`);
}

/** Draws in page points, from `firstNumber` upwards. Returns `notes` in the order of their numbers. */
export async function drawNoteNumbers(
  content: ContentStream,
  fonts: FontSet,
  {
    notes,
    geometry,
    firstNumber,
  }: { notes: PageNote[]; geometry: PageGeometry; firstNumber: number },
): Promise<PageNote[]> {
  const { width, height } = getDisplayedSize(geometry);
  const scale = Math.min(MAX_PAPER_SCALE, PAPER_WIDTH_PT / Math.min(width, height));
  const pageToPaper = multiplyMatrices(getPageToDisplayMatrix(geometry), [
    scale,
    0,
    0,
    scale,
    0,
    0,
  ]);
  const entries = notes
    .map((note) => ({ note, rect: transformRect(pageToPaper, note.rect) }))
    .sort((first, second) => first.rect.y - second.rect.y || first.rect.x - second.rect.x);
  const paperSize = { width: width * scale, height: height * scale };
  const leaders = routeLeaders(
    entries.map(({ rect }) => rect),
    paperSize,
  );
  content.writeText(`q\n${formatTransform(invertMatrix(pageToPaper))}`);
  drawLeaders(content, leaders);
  for (const [index, leader] of leaders.entries()) {
    await drawNumberBadge(content, fonts, firstNumber + index, leader[2]);
  }
  content.writeText('Q\n');
  return entries.map(({ note }) => note);
}
