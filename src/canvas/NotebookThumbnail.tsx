import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import type { Document, Page } from '../domain/entities';
import { getDisplayedSize, getPageToDisplayMatrix } from '../domain/pageGeometry';
import { throwIfAborted } from '../domain/task';
import { visitInTimeSlices } from '../domain/timeSlices';
import type { Storage } from '../storage/Storage';
import { InkPainter } from './drawing/inkDrawing';
import { drawPaper } from './drawing/paperDrawing';
import { toSkiaMatrix } from './drawing/picture';
import { rasteriseImage } from './tiles/rasteriser';

type ThumbnailStorage = Pick<Storage, 'items' | 'pages'>;

interface NotebookThumbnailProps {
  readonly storage: ThumbnailStorage;
  readonly document: Pick<Document, 'id' | 'modifiedAt'>;
  /** Defaults to the first page. */
  readonly page?: Page;
  readonly style?: ImageProps['style'];
  readonly resizeMode?: 'contain' | 'cover';
}

const MAX_SIDE_PX = 400;
const JPEG_QUALITY = 85;

const urisByKey = new LRUCache<string, string>({
  maxSize: 8_000_000,
  sizeCalculation: (uri) => uri.length,
});
// One page's items are in memory at a time.
const thumbnailQueue = new PQueue({ concurrency: 1 });

async function renderThumbnail(
  storage: ThumbnailStorage,
  page: Page | null,
  signal: AbortSignal,
): Promise<string | null> {
  throwIfAborted(signal);
  if (!page?.geometry) return null;
  const { geometry, paperStyle } = page;
  const strokes = (await storage.items.listPageItems(page.id)).filter(
    (item) => item.kind === 'stroke',
  );
  const { width, height } = getDisplayedSize(geometry);
  const scale = MAX_SIDE_PX / Math.max(width, height);
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const image = await rasteriseImage(size, 'thumbnail', async (canvas) => {
    canvas.clear(Skia.Color('white'));
    canvas.scale(scale, scale);
    canvas.concat(toSkiaMatrix(getPageToDisplayMatrix(geometry)));
    drawPaper(canvas, geometry, paperStyle ?? 'blank');
    const painter = new InkPainter(canvas);
    await visitInTimeSlices(strokes, (stroke) => {
      throwIfAborted(signal);
      painter.drawStroke(stroke);
    }).finally(() => painter.dispose());
    return true;
  });
  const uri =
    image && `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
  image?.dispose();
  return uri;
}

/** A notebook page as an image. The space stays empty until it is drawn, or if that fails. */
export function NotebookThumbnail({
  storage,
  document,
  page,
  style,
  resizeMode = 'contain',
}: NotebookThumbnailProps): ReactNode {
  const key = `${page?.id ?? document.id}:${document.modifiedAt}`;
  const [rendered, setRendered] = useState<{ key: string; uri: string | null } | null>(null);
  const uri = rendered?.key === key ? rendered.uri : urisByKey.get(key);
  useEffect(() => {
    if (uri !== undefined) return undefined;
    const controller = new AbortController();
    const renderPage = async (): Promise<string | null> =>
      renderThumbnail(
        storage,
        page ?? (await storage.pages.getFirstPage(document.id)),
        controller.signal,
      );
    void thumbnailQueue
      .add(renderPage)
      .catch(() => null)
      .then((newUri) => {
        if (newUri) urisByKey.set(key, newUri);
        if (!controller.signal.aborted) setRendered({ key, uri: newUri });
      });
    return () => controller.abort();
  }, [storage, document.id, page, key, uri]);
  return uri ? <Image source={{ uri }} resizeMode={resizeMode} aria-hidden style={style} /> : null;
}
