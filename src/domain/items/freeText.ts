import * as z from 'zod/mini';
import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import { getPointBounds, getRectCorners } from '../geometry/geometry';
import { transformPoint, transformRect } from '../geometry/matrix';
import { colorSchema } from '../ink/inkSchemas';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import { getUnitSquareToPageMatrix } from './imageGeometry';
import type { InferItem } from './ItemDefinition';
import { getMatrixScale, verticesSchema } from './rectItem';
import { getSizeEm, LINE_HEIGHT_EM, PADDING_EM, resizeTextBox, textBox } from './textBox';

/** See `TextFrame`. */
const frameSchema = z.object({
  fontSizePt: z.number(),
  vertices: verticesSchema,
  calloutVertices: verticesSchema,
  lineWidthPt: z.number(),
  lineColor: colorSchema,
  fillColor: z.nullable(colorSchema),
});

const schema = z.extend(annotationSchema, { type: z.literal('freeText'), frame: frameSchema });

type FreeText = InferItem<typeof schema>;
type TextBox = InferItem<typeof textBox.schema>;

const NARROW_GLYPH_WIDTH_EM = 0.56;
const FIRST_WIDE_CODE_POINT = 0x2e80;

/** Layout is asynchronous, so a frame grows by this estimate. */
function estimateHeightEm(text: string, widthEm: number): number {
  const maxWidthEm = Math.max(1, widthEm - 2 * PADDING_EM);
  let lineCount = 0;
  for (const paragraph of text.split('\n')) {
    let lineWidthEm = 0;
    lineCount++;
    for (const word of paragraph.split(' ')) {
      const wordWidthEm = Array.from(word).reduce(
        (sum, character) =>
          sum + (character.charCodeAt(0) < FIRST_WIDE_CODE_POINT ? NARROW_GLYPH_WIDTH_EM : 1),
        0,
      );
      if (lineWidthEm > 0 && lineWidthEm + wordWidthEm > maxWidthEm) {
        lineCount++;
        lineWidthEm = 0;
      }
      lineCount += Math.floor(wordWidthEm / maxWidthEm);
      lineWidthEm += (wordWidthEm % maxWidthEm) + NARROW_GLYPH_WIDTH_EM / 2;
    }
  }
  return lineCount * LINE_HEIGHT_EM + 2 * PADDING_EM;
}

/** Returns the text as a box whose rectangle is the frame. */
export function getFramedBox({ rects: [rect], frame, noteText, ...item }: FreeText): TextBox {
  const { id, pageId, zIndex, createdAt, color } = item;
  const bounds = transformRect(getUnitSquareToPageMatrix(rect), getPointBounds(frame.vertices));
  const box: TextBox = {
    ...{ id, pageId, zIndex, createdAt, color },
    kind: 'textBox',
    rect: { ...rect, ...bounds },
    text: noteText ?? '',
    fontSizePt: frame.fontSizePt,
  };
  if (frame.lineWidthPt === 0 && frame.fillColor === null) return box;
  const { width, height } = getSizeEm(box);
  return resizeTextBox(box, { width, height: Math.max(height, estimateHeightEm(box.text, width)) });
}

function listFreeTextCommands(item: FreeText): DrawCommand[] {
  const { calloutVertices, lineWidthPt, lineColor, fillColor } = item.frame;
  const box = getFramedBox(item);
  const corners = getRectCorners(box.rect);
  const matrix = getUnitSquareToPageMatrix(item.rects[0]);
  const polylines = [
    lineWidthPt > 0 ? [...corners, corners[0]] : [],
    calloutVertices.map((vertex) => transformPoint(matrix, vertex)),
  ].filter((points) => points.length > 1);
  const commands: DrawCommand[] = [];
  if (fillColor)
    commands.push({ kind: 'path', polylines: [corners], paint: createOpaquePaint(fillColor) });
  if (polylines.length > 0) {
    const paint = createOpaquePaint(lineColor);
    commands.push({ kind: 'path', polylines, paint, lineWidthPt: lineWidthPt || 1 });
  }
  return [...commands, ...textBox.listDrawCommands(box)];
}

/** Text on the page that was typed in another app. `noteText` is what it shows. */
export const freeText = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Text',
  icon: 'text',
  palette: 'pen',
  defaultColor: '#000000',
  manipulation: 'moveAndResize',
  requiresNote: true,
  applyMatrix(item, matrix) {
    const { fontSizePt, lineWidthPt } = item.frame;
    const scale = getMatrixScale(matrix);
    return {
      ...ANNOTATION_DEFAULTS.applyMatrix(item, matrix),
      frame: { ...item.frame, fontSizePt: fontSizePt * scale, lineWidthPt: lineWidthPt * scale },
    };
  },
  applyColor(item, color) {
    const lineColor = item.frame.lineColor === item.color ? color : item.frame.lineColor;
    return { ...item, color, frame: { ...item.frame, lineColor } };
  },
  getLayer: () => 'text',
  listDrawCommands: listFreeTextCommands,
  getCoverage: ({ frame }) => (frame.fillColor ? 'opaque' : 'sparse'),
} as const satisfies AnnotationDefinition<FreeText>;
