import type { PageGeometry } from '../../../../domain/geometry/pageGeometry';
import { ContentStream } from '../content/ContentStream';
import { formatTransform } from '../content/operators';
import type { CosDict } from '../objects/model';
import { drawTextLine } from '../text/drawTextLine';
import type { FontSet } from '../text/FontSet';
import { layoutText } from '../text/layoutText';
import { createPage } from '../drawing/createPage';
import { drawNumberBadge, type PageNote } from './noteNumbers';

export interface PrintedNote extends PageNote {
  readonly pageIndex: number;
}

const A4_GEOMETRY: PageGeometry = { widthPt: 595.28, heightPt: 841.89, rotation: 0 };
const LETTER_GEOMETRY: PageGeometry = { widthPt: 612, heightPt: 792, rotation: 0 };
const MARGIN_PT = 60;
const NOTE_GAP_PT = 12;

const HEADING_STYLE = { fontSizePt: 20, lineHeightPt: 36, indentPt: 0, color: '#14211a' };
const CAPTION_STYLE = { fontSizePt: 9, lineHeightPt: 14, indentPt: 28, color: '#4c5d53' };
const BODY_STYLE = { fontSizePt: 11, lineHeightPt: 17, indentPt: 28, color: '#000000' };

/** Flows paragraphs from top to bottom over as many pages as they need. */
class TextFlow {
  readonly pages: ContentStream[] = [];
  y = Infinity;

  constructor(
    private readonly geometry: PageGeometry,
    private readonly fonts: FontSet,
  ) {}

  /** Returns the last page, after starting a new one if less than `heightPt` remains. */
  reserveHeight(heightPt: number): ContentStream {
    if (this.y + heightPt > this.geometry.heightPt - MARGIN_PT) {
      const content = new ContentStream();
      content.writeText(formatTransform([1, 0, 0, -1, 0, this.geometry.heightPt]));
      this.pages.push(content);
      this.y = MARGIN_PT;
    }
    return this.pages[this.pages.length - 1];
  }

  async addText(text: string, style: typeof BODY_STYLE): Promise<void> {
    const { fontSizePt, lineHeightPt, indentPt, color } = style;
    const [left, right] = [MARGIN_PT + indentPt, this.geometry.widthPt - MARGIN_PT];
    const lines = await layoutText(text, this.fonts, { fontSizePt, maxWidthPt: right - left });
    for (const line of lines) {
      const content = this.reserveHeight(lineHeightPt);
      const x = line.isRightToLeft ? right - line.widthPt : left;
      drawTextLine(content, line, { x, y: this.y + fontSizePt }, color);
      this.y += lineHeightPt;
    }
  }
}

/** Lists `notes`, numbered from 1, on Letter pages after a Letter document and otherwise on A4. */
export async function createNotesAppendix(
  notes: readonly PrintedNote[],
  lastPage: PageGeometry,
  fonts: FontSet,
): Promise<CosDict[]> {
  const isLetter =
    Math.abs(Math.min(lastPage.widthPt, lastPage.heightPt) - LETTER_GEOMETRY.widthPt) < 5;
  const geometry = isLetter ? LETTER_GEOMETRY : A4_GEOMETRY;
  const flow = new TextFlow(geometry, fonts);
  await flow.addText('Notes', HEADING_STYLE);
  for (const [index, { pageIndex, caption, noteText }] of notes.entries()) {
    const content = flow.reserveHeight(2 * CAPTION_STYLE.lineHeightPt + BODY_STYLE.lineHeightPt);
    await drawNumberBadge(content, fonts, index + 1, { x: MARGIN_PT + 9, y: flow.y + 6 });
    await flow.addText(`Page ${pageIndex + 1}${caption && ` · ${caption}`}`, CAPTION_STYLE);
    await flow.addText(noteText, BODY_STYLE);
    flow.y += NOTE_GAP_PT;
  }
  return flow.pages.map((content) => createPage(geometry, content));
}
