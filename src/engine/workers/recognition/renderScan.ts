import { transformRect } from '../../../domain/geometry/matrix';
import { getFrameGeometry, type Rotation } from '../../../domain/geometry/pageGeometry';
import { getGlyphRect } from '../../../domain/text/textGeometry';
import { PdfError } from '../../rpc/types';
import type { LoadedPage } from '../reader/PageLoader';
import { readTextLayout } from '../reader/pageText';
import { eraseRect, WHITE, type GreyImage } from './greyImage';
import { removeShadows } from './removeShadows';

const PIXELS_PER_POINT = 250 / 72;
/** The page size of a photograph is unrelated to the size of its text. */
const MIN_LONG_SIDE_PX = 2000;
/** Bounds the time and the memory for a poster. */
const MAX_PIXEL_COUNT = 12_000_000;
const FPDF_BITMAP_GRAY = 1;

export interface Scan {
  /** The unrotated page. */
  readonly image: GreyImage;
  readonly pixelsPerPoint: number;
  /** The page's own rotation, at which its text is most likely to be upright. */
  readonly rotation: Rotation;
}

/** Renders the page without its annotations and its real text, which are searchable already. */
export function renderScan(page: LoadedPage): Scan {
  const { pdfium, handle } = page;
  const { api } = pdfium;
  const { widthPt, heightPt, rotation } = getFrameGeometry(page.getFrame());
  const pixelsPerPoint = Math.min(
    Math.max(PIXELS_PER_POINT, MIN_LONG_SIDE_PX / Math.max(widthPt, heightPt)),
    Math.sqrt(MAX_PIXEL_COUNT / (widthPt * heightPt)),
  );
  const [width, height] = [widthPt, heightPt].map((sidePt) => Math.ceil(sidePt * pixelsPerPoint));
  const pointer = pdfium.reservePixelBuffer(width * height);
  pdfium.viewBytes(pointer, width * height).fill(WHITE);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, pointer, width);
  if (bitmap === 0) {
    throw new PdfError('PAGE_FAILED', `FPDFBitmap_CreateEx failed for ${width} x ${height} px`);
  }
  api.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, ((360 - rotation) / 90) % 4, 0);
  api.FPDFBitmap_Destroy(bitmap);
  const image = { width, height, pixels: pdfium.viewBytes(pointer, width * height).slice() };
  removeShadows(image);

  const { layout } = readTextLayout(page);
  for (let offset = 0; offset < layout.text.length; offset++) {
    const rect = getGlyphRect(layout, offset);
    if (rect) eraseRect(image, transformRect([pixelsPerPoint, 0, 0, pixelsPerPoint, 0, 0], rect));
  }
  return { image, pixelsPerPoint, rotation };
}
