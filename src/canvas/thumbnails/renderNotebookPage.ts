import { ImageFormat, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { InkPainter } from '../drawing/inkDrawing';
import { drawPaper } from '../drawing/paperDrawing';
import { toSkiaMatrix } from '../drawing/picture';
import { rasteriseImage } from '../tiles/rasteriser';
import type { Page } from '../../domain/entities';
import type { Matrix } from '../../domain/geometry/matrix';
import { getDisplayedSize, getPageToDisplayMatrix } from '../../domain/geometry/pageGeometry';
import type { PageItem } from '../../domain/items/pageItems';
import { throwIfAborted } from '../../domain/task';
import { getEmToPageMatrix, getLayoutRequest } from '../../domain/items/textBox';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { Storage } from '../../storage/api/Storage';
import { getUnitSquareToPageMatrix } from '../../domain/items/imageGeometry';
import { ImageRenderer } from '../drawing/ImageRenderer';
import type { ImageServices } from '../../features/images/importImage';
import { TextBoxRenderer } from '../drawing/TextBoxRenderer';
import type { Thumbnail } from './loadCachedThumbnail';

export const NOTEBOOK_THUMBNAIL_SIZE_PX = 400;
const JPEG_QUALITY = 85;

interface ThumbnailServices extends ImageServices {
  readonly storage: Pick<Storage, 'files' | 'items'>;
  readonly pdfEngine: Pick<PdfEngine, 'callService'>;
}

/** A page's images and text boxes. They load first, so that ink tiles never wait behind them. */
class ObjectPictures {
  private readonly entries: { kind: PageItem['kind']; matrix: Matrix; picture: SkPicture }[] = [];

  constructor(private readonly services: ThumbnailServices) {}

  async loadItem(item: PageItem, pixelsPerPoint: number): Promise<void> {
    const { kind } = item;
    if (kind === 'image') {
      const renderer = new ImageRenderer(this.services);
      const maxSidePx = Math.max(item.rect.width, item.rect.height) * pixelsPerPoint;
      const picture = await renderer.loadPicture(item.fileId, maxSidePx);
      renderer.releaseMemory();
      this.entries.push({ kind, picture, matrix: getUnitSquareToPageMatrix(item.rect) });
    } else if (kind === 'textBox') {
      const renderer = new TextBoxRenderer(this.services.pdfEngine);
      const picture = await renderer.loadPicture(getLayoutRequest(item), item.color);
      this.entries.push({ kind, picture, matrix: getEmToPageMatrix(item) });
    }
  }

  drawLayer(canvas: SkCanvas, kind: PageItem['kind']): void {
    for (const { matrix, picture } of this.entries.filter((entry) => entry.kind === kind)) {
      canvas.save();
      canvas.concat(toSkiaMatrix(matrix));
      canvas.drawPicture(picture);
      canvas.restore();
    }
  }

  dispose(): void {
    for (const { picture } of this.entries) picture.dispose();
  }
}

async function drawStrokes(
  canvas: SkCanvas,
  items: readonly PageItem[],
  signal: AbortSignal,
): Promise<void> {
  const painter = new InkPainter(canvas);
  await visitInTimeSlices(items, (item) => {
    throwIfAborted(signal);
    if (item.kind === 'stroke') painter.drawStroke(item);
  }).finally(() => painter.dispose());
}

export async function renderNotebookPage(
  services: ThumbnailServices,
  page: Page | null,
  signal: AbortSignal,
): Promise<Thumbnail | null> {
  if (!page?.geometry) return null;
  const { geometry, paperStyle } = page;
  const items = await services.storage.items.listPageItems(page.id);
  const { width, height } = getDisplayedSize(geometry);
  const scale = NOTEBOOK_THUMBNAIL_SIZE_PX / Math.max(width, height);
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const objects = new ObjectPictures(services);
  try {
    for (const item of items.filter(({ kind }) => kind !== 'stroke')) {
      throwIfAborted(signal);
      await objects.loadItem(item, scale);
    }
    const drawPage = async (canvas: SkCanvas): Promise<void> => {
      canvas.clear(Skia.Color('white'));
      canvas.scale(scale, scale);
      canvas.concat(toSkiaMatrix(getPageToDisplayMatrix(geometry)));
      drawPaper(canvas, geometry, paperStyle ?? 'blank');
      objects.drawLayer(canvas, 'image');
      await drawStrokes(canvas, items, signal);
      objects.drawLayer(canvas, 'textBox');
    };
    const image = await rasteriseImage(size, drawPage, { priority: 'thumbnail', signal });
    const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
    image.dispose();
    return { uri: `data:image/jpeg;base64,${base64}`, aspectRatio: width / height };
  } finally {
    objects.dispose();
  }
}
