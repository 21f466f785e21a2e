import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { toSkiaMatrix } from '../../canvas/drawing/picture';
import { expandToPixelGrid } from '../../canvas/tiles/tileGrid';
import { decodeTile } from '../../canvas/tiles/tileServices';
import type { ExcerptPicture } from '../../documents/excerpts/captureExcerpt';
import { loadRedactedRects } from '../../documents/excerpts/readPassage';
import { inflateRect, scaleRect } from '../../domain/geometry/geometry';
import { invertMatrix } from '../../domain/geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../../domain/geometry/pageGeometry';
import { listCoveredSourceRects, mapRectToSource } from '../../domain/geometry/sourceMapping';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { AppServices } from '../../services/AppServices';
import { writeFile } from '../../storage/fileContent';

/** 288 dpi. */
const MAX_PIXELS_PER_POINT = 4;
const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 90;
/** Covers the pixels into which a marked glyph is smoothed. */
const REDACTION_MARGIN_PX = 2;

/** Stores an upright picture of the PDF within `area`, in which every redaction mark is black. */
export async function renderArea(
  services: AppServices,
  { editor: { model, viewport }, pdf }: ReaderContext,
  pageIndex: number,
  area: OrientedRect,
): Promise<ExcerptPicture> {
  const page = model.pages[pageIndex];
  const { rotation } = area;
  const sourceRect = mapRectToSource(page, area);
  const longerSidePt = Math.max(sourceRect.width, sourceRect.height);
  const pixelsPerPoint = Math.min(MAX_PIXELS_PER_POINT, MAX_SIDE_PX / longerSidePt);
  const pixelRect = expandToPixelGrid(scaleRect(sourceRect, pixelsPerPoint));
  const [tile, redactedRects] = await Promise.all([
    pdf.renderTile({ pageIndex, pixelsPerPoint, pixelRect }),
    loadRedactedRects(model, pageIndex),
  ]);

  const { width, height } = getContentSize({ ...pixelRect, rotation });
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia.Surface.Make failed for ${width} x ${height} px`);
  const canvas = surface.getCanvas();
  const tileImage = decodeTile(services, tile);
  const blackPaint = Skia.Paint();
  canvas.concat(toSkiaMatrix(invertMatrix(getContentToPageMatrix({ ...pixelRect, rotation }))));
  canvas.drawImage(tileImage, pixelRect.x, pixelRect.y);
  for (const rect of listCoveredSourceRects(viewport.getPageGeometry(pageIndex), redactedRects)) {
    const rectPx = scaleRect(rect, pixelsPerPoint);
    canvas.drawRect(inflateRect(rectPx, REDACTION_MARGIN_PX), blackPaint);
  }
  const image = surface.makeImageSnapshot();
  const isJpeg = tile.mimeType === 'image/jpeg';
  const bytes = image.encodeToBytes(isJpeg ? ImageFormat.JPEG : ImageFormat.PNG, JPEG_QUALITY);
  for (const resource of [image, blackPaint, tileImage, surface]) resource.dispose();

  const file = await services.storage.files.createTemporaryFile(isJpeg ? 'jpg' : 'png');
  await writeFile(services.fileSystem, file.path, async (writeChunk) => writeChunk(bytes));
  return {
    fileId: file.id,
    sizePt: { width: width / pixelsPerPoint, height: height / pixelsPerPoint },
  };
}
