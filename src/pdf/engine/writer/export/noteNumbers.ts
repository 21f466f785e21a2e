/** Numbers the notes of a printed page. Numbers stand in the margin, where they hide no text. */
import { clampValue, type Point, type Rect, type Size } from '../../../../domain/geometry';
import { invertMatrix, multiplyMatrices, transformRect } from '../../../../domain/matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
} from '../../../../domain/pageGeometry';
import type { PageItem } from '../../../../domain/pageItems';
import type { ContentStream } from '../drawing/ContentStream';
import { formatPolyline, formatStrokeStyle, formatTransform } from '../drawing/operators';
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
/** Clear of the edge that printers cannot reach. */
const BADGE_INSET_PT = 26;
/** A larger page is reduced to about this width on paper, so its numbers are enlarged. */
const PAPER_WIDTH_PT = 612;

export function listItemNotes(items: readonly PageItem[]): PageNote[] {
  return items.flatMap((item) => {
    if (item.kind !== 'annotation' || !item.noteText?.trim()) return [];
    const caption = 'quotedText' in item && item.quotedText ? `“${item.quotedText}”` : '';
    return { rect: item.rects[0], noteText: item.noteText.trim(), caption };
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
 * position in the nearer margin. A full margin continues in a second column.
 */
function routeLeaders(rects: readonly Rect[], page: Size): Point[][] {
  const margins = [0, 1].map(() => ({ insetPt: BADGE_INSET_PT, nextY: BADGE_INSET_PT }));
  return rects.map(({ x, y, width }) => {
    const isLeft = x < page.width - x - width;
    const margin = margins[isLeft ? 0 : 1];
    if (margin.nextY > page.height - BADGE_INSET_PT) {
      margin.insetPt += BADGE_INSET_PT;
      margin.nextY = BADGE_INSET_PT;
    }
    const badgeX = isLeft ? margin.insetPt : page.width - margin.insetPt;
    const badgeY = clampValue(y, margin.nextY, page.height - BADGE_INSET_PT);
    margin.nextY = badgeY + BADGE_SPACING_PT;
    return [
      { x: isLeft ? x : x + width, y },
      { x: badgeX + (isLeft ? BADGE_SPACING_PT : -BADGE_SPACING_PT), y },
      { x: badgeX, y: badgeY },
    ];
  });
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
  const scale = Math.min(1, PAPER_WIDTH_PT / Math.min(width, height));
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
  content.writeText(
    `${formatStrokeStyle(BADGE_COLOR, 0.3)}${leaders.map(formatPolyline).join('')}S\n`,
  );
  for (const [index, leader] of leaders.entries()) {
    await drawNumberBadge(content, fonts, firstNumber + index, leader[2]);
  }
  content.writeText('Q\n');
  return entries.map(({ note }) => note);
}
