/** The fallback for a page that cannot be redacted in place: an image, with invisible text. */
import { getRectUnion, inflateRect, type Rect } from '../../../domain/geometry/geometry';
import { invertMatrix, transformRect } from '../../../domain/geometry/matrix';
import {
  getFrameGeometry,
  getPageToUserMatrix,
  getUserToPageMatrix,
  type PdfPageFrame,
  type Rotation,
} from '../../../domain/geometry/pageGeometry';
import { measureCoverage } from '../../../domain/redaction/coverage';
import {
  ASCENT_RATIO,
  getLineMatrix,
  type RecognisedLine,
} from '../../../domain/text/recognisedText';
import type { ImageEncoder } from '../pdfium/Bitmap';
import type { LoadedPage } from '../reader/PageLoader';
import { ContentStream } from '../writer/content/ContentStream';
import { formatTransform } from '../writer/content/operators';
import { drawInvisibleText } from '../writer/text/drawInvisibleText';
import { getFallbackOrder, type FontSet } from '../writer/text/FontSet';
import { createColorImage } from './imageStreams';
import { readPageGlyphs, type PageGlyph } from './probes/readPageGlyphs';
import { renderSourcePage, WHITE, type PageRaster } from './renderPixels';

const IMAGE_SCALE = { pixelsPerPoint: 200 / 72, maxSidePx: 4000 };
/** Stricter than for visible text, since the substitute font places glyphs only approximately. */
const MAX_KEPT_COVERAGE = 0.25;

interface Word {
  readonly rotation: Rotation;
  /** Their boxes are in source points, turned so that the word is upright. */
  readonly glyphs: { text: string; box: Rect }[];
}

interface PageImage {
  readonly raster: PageRaster;
  readonly lines: readonly RecognisedLine[];
}

function getUprightLine(rotation: Rotation): RecognisedLine {
  return { text: '', x: 0, y: 0, angleDegrees: -rotation, heightPt: 1, wordEdgesPt: [] };
}

/** Each word is a line of its own, so that it has exactly its width. */
function convertWord({ rotation, glyphs }: Word): RecognisedLine {
  const { x, y, width, height } = getRectUnion(glyphs.map(({ box }) => box));
  const line = getUprightLine(rotation);
  const origin = transformRect(getLineMatrix(line), {
    x,
    y: y + ASCENT_RATIO * height,
    width: 0,
    height: 0,
  });
  // Readers expect right-to-left text in visual order.
  const text = glyphs
    .sort((first, second) => first.box.x - second.box.x)
    .map((glyph) => glyph.text)
    .join('');
  return { ...line, text, x: origin.x, y: origin.y, heightPt: height, wordEdgesPt: [0, width] };
}

function listKeptWords(page: LoadedPage, rects: readonly Rect[]): Word[] {
  const userToPage = getUserToPageMatrix(page.getFrame());
  const isKept = ({ isReplacement, box, outlineBox }: PageGlyph): boolean =>
    !isReplacement &&
    box.width * box.height > 0 &&
    [box, outlineBox].every(
      (rect) => measureCoverage(rects, transformRect(userToPage, rect)) <= MAX_KEPT_COVERAGE,
    );
  const words: Word[] = [];
  let word: Word | null = null;
  for (const glyph of readPageGlyphs(page)) {
    if (!isKept(glyph)) {
      word = null;
      continue;
    }
    const { text, rotation, followsSpace } = glyph;
    const pageToUpright = invertMatrix(getLineMatrix(getUprightLine(rotation)));
    const box = transformRect(pageToUpright, transformRect(userToPage, glyph.box));
    const previous = word?.glyphs.at(-1)?.box;
    const isAdjacent =
      previous &&
      Math.abs(previous.y - box.y) < box.height / 4 &&
      Math.abs(previous.x - box.x) < 1.5 * Math.max(previous.width, box.width);
    if (!word || followsSpace || !isAdjacent || word.rotation !== rotation)
      words.push((word = { rotation, glyphs: [] }));
    word.glyphs.push({ text, box });
  }
  return words;
}

/** Renders `page` with `rects`, in source points, white, and reads the words outside them. */
export function readPageImage(page: LoadedPage, rects: readonly Rect[]): PageImage {
  const raster = renderSourcePage(page, IMAGE_SCALE, 4);
  const pixelSidePt = getFrameGeometry(page.getFrame()).widthPt / raster.width;
  for (const rect of rects) {
    // An antialiased glyph reaches into the next pixel.
    const ranges = raster.listRowRanges(inflateRect(rect, pixelSidePt / 2));
    for (const [start, end] of ranges) raster.pixels.fill(WHITE, start, end);
  }
  return { raster, lines: listKeptWords(page, rects).map(convertWord) };
}

/** Returns operations in user space. */
export async function drawPageImage(
  { raster, lines }: PageImage,
  frame: PdfPageFrame,
  { fonts, encodeImage }: { fonts: FontSet; encodeImage: ImageEncoder },
): Promise<ContentStream> {
  const { widthPt, heightPt } = getFrameGeometry(frame);
  const content = new ContentStream();
  content.writeText(formatTransform(getPageToUserMatrix(frame)));
  content.writeText(`q ${formatTransform([widthPt, 0, 0, -heightPt, 0, heightPt])}`);
  content.writeXObject(await createColorImage(raster, encodeImage));
  content.writeText('Q\n');
  for (const line of lines)
    await drawInvisibleText(content, [line], fonts, getFallbackOrder(line.text));
  return content;
}
