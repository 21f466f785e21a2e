import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Rect } from '../../../domain/geometry/geometry';
import { getFrameGeometry } from '../../../domain/geometry/pageGeometry';
import type {
  CoverRequest,
  FilePage,
  HiddenText,
  HiddenWordRequest,
  PictureRedactionRequest,
  RasterMethods,
  RecompressionRequest,
} from '../../rpc/rasterMethods';
import type { FileCallbacks } from '../../rpc/writingMethods';
import { readAllBytes } from '../bytes/LazyBytes';
import { viewColors } from '../pdfium/Bitmap';
import { createMemorySource, toLazyBytes, type ByteSource } from '../pdfium/ByteSource';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { PageLoader, type LoadedPage } from '../reader/PageLoader';
import { encodePng } from '../rendering/encodePng';
import { renderThumbnail } from '../rendering/renderPage';
import { runWithCanvas, type CanvasContext, type CanvasRuntime } from './CanvasRuntime';
import { findHiddenText } from './findHiddenText';
import { findItemCovers } from './findItemCovers';
import { redactPicture } from './redactPicture';

const PNG_PIXELS_PER_POINT = 200 / 72;
/** A slide's size in points does not predict the screen that will show it. */
const MIN_PNG_SIDE_PX = 1920;
const MAX_PNG_SIDE_PX = 4096;
const OPAQUE_WHITE = -1;

/** Work on pixels that needs both PDFium and a canvas. */
export class RasterService implements RasterMethods {
  private environment: Promise<WorkerEnvironment> | undefined;

  constructor(
    private readonly createEnvironment: () => Promise<WorkerEnvironment>,
    private readonly canvas: CanvasRuntime,
  ) {}

  async warmUp(): Promise<void> {
    const sizePx = { width: 1, height: 1 };
    await runWithCanvas(this.canvas, sizePx, (context) => this.canvas.encodeJpeg(context, 1));
  }

  recompressImage(request: RecompressionRequest): Promise<Uint8Array | null> {
    const { format, sizePx, quality } = request;
    const bytes = fromBase64(request.base64);
    return runWithCanvas(this.canvas, sizePx, async (context) => {
      context.scale(sizePx.width, sizePx.height);
      const isDrawn = await (format === 'jpeg'
        ? this.canvas.drawJpeg(context, bytes, request.sourceSizePx)
        : this.drawImagePage(context, bytes));
      return isDrawn ? this.canvas.encodeJpeg(context, quality) : null;
    });
  }

  async renderPagePng(filePage: FilePage, callbacks: FileCallbacks): Promise<string> {
    const file = await this.openFile(filePage.source.path, callbacks);
    return this.runWithPage(file, filePage.source.password, filePage.pageIndex, async (page) => {
      const { widthPt, heightPt } = getFrameGeometry(page.getFrame());
      const sidePx = Math.max(widthPt, heightPt) * PNG_PIXELS_PER_POINT;
      const maxSidePx = Math.min(Math.max(sidePx, MIN_PNG_SIDE_PX), MAX_PNG_SIDE_PX);
      return toBase64(await encodePng(renderThumbnail(page, maxSidePx)));
    });
  }

  async redactPicture(
    { path, unitRects }: PictureRedactionRequest,
    callbacks: FileCallbacks,
  ): Promise<string> {
    return toBase64(
      await redactPicture(this.canvas, await this.readFile(path, callbacks), unitRects),
    );
  }

  findCovers(
    { items, imagePathsByFileId }: CoverRequest,
    callbacks: FileCallbacks,
  ): Promise<Rect[]> {
    return findItemCovers(items, this.canvas, (fileId) =>
      this.readFile(imagePathsByFileId[fileId], callbacks),
    );
  }

  findHiddenText(request: HiddenWordRequest, callbacks: FileCallbacks): Promise<HiddenText> {
    const { source, pageIndex, imagePathsByFileId } = request;
    return findHiddenText(request, {
      canvas: this.canvas,
      readImage: (fileId) => this.readFile(imagePathsByFileId[fileId], callbacks),
      visitPage: async (visitor) => {
        const file = await this.openFile(source.path, callbacks);
        return this.runWithPage(file, source.password, pageIndex, visitor);
      },
    });
  }

  /** Recompressing a JPEG needs no PDFium, which takes as long to start as one scanned page. */
  private loadEnvironment(): Promise<WorkerEnvironment> {
    return (this.environment ??= this.createEnvironment());
  }

  /** PDFium leaves the page white if it cannot decode the image. */
  private drawImagePage(context: CanvasContext, bytes: Uint8Array): Promise<boolean> {
    const { width, height } = context.canvas;
    return this.runWithPage(createMemorySource(bytes), null, 0, (page) => {
      const bitmap = renderThumbnail(page, Math.max(width, height));
      const image = context.createImageData(bitmap.width, bitmap.height);
      image.data.set(bitmap.pixels);
      context.putImageData(image, 0, 0);
      return viewColors(bitmap).some((color) => color !== OPAQUE_WHITE);
    });
  }

  private async readFile(path: string, callbacks: FileCallbacks): Promise<Uint8Array> {
    return readAllBytes(toLazyBytes(await this.openFile(path, callbacks)));
  }

  private async openFile(path: string, callbacks: FileCallbacks): Promise<ByteSource> {
    return (await this.loadEnvironment()).openSource(await callbacks.locateFile(path));
  }

  private async runWithPage<Result>(
    file: ByteSource,
    password: string | null,
    pageIndex: number,
    visitor: (page: LoadedPage) => Result | Promise<Result>,
  ): Promise<Result> {
    const loader = new PageLoader((await this.loadEnvironment()).pdfium, file, password);
    try {
      return await visitor(loader.getPage(pageIndex));
    } finally {
      loader.close();
    }
  }
}
