import { InkRecogniser } from '../../documents/handwriting/InkRecogniser';
import { transformPoint, invertMatrix } from '../../domain/geometry/matrix';
import {
  containsPoint,
  getRectCenter,
  getRectUnion,
  inflateRect,
  type Rect,
} from '../../domain/geometry/geometry';
import {
  getContentSize,
  getUprightMatrix,
  type OrientedRect,
  type PageGeometry,
} from '../../domain/geometry/pageGeometry';
import {
  convertToPageRect,
  getLineText,
  type HandwrittenLine,
} from '../../domain/handwriting/handwrittenLine';
import { createId } from '../../domain/id';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import { getAudioLink } from '../../domain/items/audioLink';
import { isStroke } from '../../domain/items/itemOperations';
import type { PageItem, Stroke, TextBox } from '../../domain/items/pageItems';
import {
  createTextRect,
  fitTextBoxToPage,
  getLayoutRequest,
  resizeTextBox,
  setAutomaticWrapWidth,
  type TextBoxLayout,
  type TextBoxLayoutRequest,
} from '../../domain/items/textBox';
import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { PdfEngine } from '../../engine/PdfEngine';

/** Relative to the width of a handwritten letter. The text is then a little narrower than the ink. */
const FONT_SIZE_RATIO = 1.5;
const MIN_FONT_SIZE_PT = 6;

export interface Transcription {
  readonly text: string;
  /** The strokes that `text` transcribes. Underlines and drawings are not among them. */
  readonly strokes: readonly Stroke[];
  readonly lines: readonly HandwrittenLine[];
}

interface TranscriptionOptions extends TaskOptions {
  /** The page's indexed lines. A selected line that equals one is not recognised again. */
  readonly knownLines?: readonly HandwrittenLine[];
}

/** In writing order. */
export function listPenStrokes(items: readonly PageItem[]): Stroke[] {
  return items
    .filter(isStroke)
    .filter(({ tool }) => tool === 'pen')
    .sort((first, second) => first.zIndex - second.zIndex);
}

/** True for a comma or an apostrophe that segmentation left out, and that would remain after the conversion. */
function isMarkOfLine(bounds: Rect, lineRect: OrientedRect): boolean {
  const maxSizePt = getContentSize(lineRect).height / 2;
  return (
    Math.max(bounds.width, bounds.height) < maxSizePt &&
    containsPoint(inflateRect(lineRect, maxSizePt / 2), getRectCenter(bounds))
  );
}

/** Resolves to null if no line of `strokes` is legible. */
export async function transcribeStrokes(
  pdfEngine: Pick<PdfEngine, 'callService'>,
  strokes: readonly Stroke[],
  { rotation }: PageGeometry,
  { signal, onProgress, knownLines }: TranscriptionOptions = {},
): Promise<Transcription | null> {
  const allResults = await new InkRecogniser(pdfEngine).recogniseInk(
    { strokes: strokes.map(({ encodedPoints }) => encodedPoints), rotation },
    { waitUntilIdle: async () => throwIfAborted(signal), onProgress, knownLines },
  );
  throwIfAborted(signal);
  const results = allResults.filter(({ line }) => line.lattices.length > 0);
  if (results.length === 0) return null;
  const texts = results.map(({ inkLine, line }, index) => {
    const isRowStart = index === 0 || inkLine.rowIndex !== results[index - 1].inkLine.rowIndex;
    return (isRowStart ? '\n' : ' ') + getLineText(line);
  });
  const lines = results.map(({ line }) => line);
  const lineStrokes = results.flatMap(({ inkLine }) =>
    inkLine.strokeIndexes.map((index) => strokes[index]),
  );
  const lineRects = lines.map((line) =>
    convertToPageRect(
      line.words.map(({ rect }) => rect),
      line.rotation,
    ),
  );
  const marks = strokes.filter((stroke) =>
    lineRects.some((rect) => isMarkOfLine(getStrokeBounds(stroke), rect)),
  );
  return {
    text: texts.join('').trim(),
    strokes: [...new Set([...lineStrokes, ...marks])],
    lines,
  };
}

/** Returns a box with the position, size, colour and audio link of the handwriting. */
export async function createConvertedBox(
  { text, strokes, lines }: Transcription,
  pageGeometry: PageGeometry,
  zIndex: number,
  loadLayout: (request: TextBoxLayoutRequest) => Promise<TextBoxLayout>,
): Promise<TextBox> {
  const [{ rotation }] = lines;
  const geometry = { ...pageGeometry, rotation };
  const words = lines.filter((line) => line.rotation === rotation).flatMap((line) => line.words);
  const rects = words.map(({ rect }) => rect);
  const letterWidthPt =
    rects.reduce((sum, { width }) => sum + width, 0) /
    words.map((word) => word.text).join('').length;
  const fontSizePt = Math.max(MIN_FONT_SIZE_PT, Math.round(FONT_SIZE_RATIO * letterWidthPt));
  const uprightStart = { x: getRectUnion(rects).x, y: rects[0].y + rects[0].height / 2 };
  const start = transformPoint(invertMatrix(getUprightMatrix(rotation)), uprightStart);
  const [{ pageId, color }] = strokes;
  const link = strokes.map(getAudioLink).find(Boolean);
  const requestedBox: TextBox = {
    kind: 'textBox',
    id: createId(),
    pageId,
    zIndex,
    createdAt: Date.now(),
    rect: createTextRect(geometry, start, fontSizePt),
    text,
    fontSizePt,
    color,
    ...(link && { audioClipId: link.clipId, audioOffsetMs: link.offsetMs }),
  };
  const box = await fitTextBoxToPage(
    setAutomaticWrapWidth(requestedBox, geometry),
    geometry,
    loadLayout,
  );
  return resizeTextBox(box, (await loadLayout(getLayoutRequest(box))).sizeEm);
}
