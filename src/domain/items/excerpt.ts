import * as z from 'zod/mini';
import { getLuma, parseColor } from '../drawing/color';
import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import {
  BAR_WIDTH_EM,
  CAPTION_SCALE,
  fitCaption,
  getCaptionRects,
  getContentRect,
} from './excerptLayout';
import { getRectCorners, type Point, type Rect } from '../geometry/geometry';
import { multiplyMatrices, transformPoint, type Matrix } from '../geometry/matrix';
import { colorSchema } from '../ink/inkSchemas';
import {
  entityIdSchema,
  indexSchema,
  itemSchema,
  type InferItem,
  type ItemDefinition,
} from './ItemDefinition';
import { orientedRectSchema, RECT_GEOMETRY } from './rectItem';
import { getEmToPageMatrix, getSizeEm, transformEmBox } from './textBox';

const sourceSchema = z.object({
  documentId: entityIdSchema,
  /** The ID of an `excerptAnchor`. */
  anchorId: z.string(),
  // The caption. `refreshSources` keeps it equal to the anchor's document and page.
  name: z.string(),
  pageIndex: indexSchema,
  /** The PDF's own label of the page, if it has one. */
  pageLabel: z.nullable(z.string()),
});

const schema = z.extend(itemSchema, {
  kind: z.literal('excerpt'),
  rect: orientedRectSchema,
  fontSizePt: z.number().check(z.positive()),
  color: colorSchema,
  /** With a `fileId`, this is the text within the picture, which is searched and not drawn. */
  text: z.string(),
  /** An upright picture of an area, and its width on the card. */
  fileId: z.optional(entityIdSchema),
  pictureWidthEm: z.optional(z.number().check(z.positive())),
  source: sourceSchema,
});

type Excerpt = InferItem<typeof schema>;
export type ExcerptSource = Excerpt['source'];

const LIGHT_CARD = { background: '#f1f6ef', accent: '#14523c' };
const DARK_CARD = { background: '#22322a', accent: '#8fd5b2' };
const MAX_DARK_TEXT_LUMA = 120 / 255;
const ARROW_WIDTH_EM = 0.09;
/** Exceeds the width of any caption, which `fitCaption` keeps on one line. */
const UNWRAPPED_WIDTH_EM = 1000;

function formatPageSuffix({ pageIndex, pageLabel }: ExcerptSource): string {
  return `, page ${pageLabel ?? pageIndex + 1}`;
}

/** Dark paper lightens the text's colour, and light text gets a dark card. */
function getCardColors(textColor: string): typeof LIGHT_CARD {
  return getLuma(parseColor(textColor)) > MAX_DARK_TEXT_LUMA ? DARK_CARD : LIGHT_CARD;
}

function listDrawCommands(item: Excerpt): DrawCommand[] {
  const { text, color, fileId, source } = item;
  const emToPage = getEmToPageMatrix(item);
  const size = getSizeEm(item);
  const content = getContentRect(size);
  const caption = getCaptionRects(size);
  const { background, accent } = getCardColors(color);
  const mapCorners = (rect: Rect): Point[] =>
    getRectCorners(rect).map((corner) => transformPoint(emToPage, corner));
  const createMatrix = ({ x, y }: Rect, scaleX: number, scaleY = scaleX): Matrix =>
    multiplyMatrices([scaleX, 0, 0, scaleY, x, y], emToPage);
  const createFill = (width: number, fillColor: string): DrawCommand => ({
    kind: 'path',
    polylines: [mapCorners({ x: 0, y: 0, width, height: size.height })],
    paint: createOpaquePaint(fillColor),
  });
  const [topLeft, topRight, bottomRight, bottomLeft] = mapCorners(caption.arrow);
  const pictureWidthEm = item.pictureWidthEm ?? content.width;
  return [
    createFill(size.width, background),
    createFill(BAR_WIDTH_EM, accent),
    {
      kind: 'path',
      polylines: [
        [topLeft, topRight, bottomRight],
        [bottomLeft, topRight],
      ],
      paint: createOpaquePaint(accent),
      lineWidthPt: ARROW_WIDTH_EM * item.fontSizePt,
    },
    fileId === undefined
      ? { kind: 'text', text, maxWidthEm: content.width, color, matrix: createMatrix(content, 1) }
      : { kind: 'image', fileId, matrix: createMatrix(content, pictureWidthEm, content.height) },
    {
      kind: 'text',
      text: fitCaption(size, source.name, formatPageSuffix(source)),
      maxWidthEm: UNWRAPPED_WIDTH_EM,
      color: accent,
      matrix: createMatrix(caption.text, CAPTION_SCALE),
    },
  ];
}

/** Text or a picture from a PDF, on a card that names its source. Ink lies on top of it. */
export const excerpt = {
  ...RECT_GEOMETRY,
  schema,
  manipulation: 'moveAndResize',
  applyMatrix: transformEmBox,
  getLayer: () => 'images',
  listDrawCommands,
  getCoverage: () => 'opaque',
  applyColor: (item, color) => ({ ...item, color }),
  getNote: ({ rect, text, source }) => ({
    type: 'excerpt',
    color: null,
    rects: [rect],
    quotedText: text,
    noteText: source.name + formatPageSuffix(source),
  }),
  getFileId: ({ fileId }) => fileId ?? null,
  mapReferences(item, { mapFileId, mapDocumentId }) {
    const fileId = item.fileId !== undefined && mapFileId ? mapFileId(item.fileId) : item.fileId;
    if (fileId === null) return null;
    const documentId = mapDocumentId?.(item.source.documentId) ?? item.source.documentId;
    return { ...item, ...(fileId && { fileId }), source: { ...item.source, documentId } };
  },
} satisfies ItemDefinition<Excerpt>;
