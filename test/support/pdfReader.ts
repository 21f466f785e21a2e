/** Reads written PDFs with pdf.js, which shares no code with the app's reader or writer. */
import { createRequire } from 'node:module';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Bitmap, RenderOptions } from './bitmap';

const PDFJS_DIRECTORY = path.dirname(
  createRequire(path.resolve('package.json')).resolve('pdfjs-dist/package.json'),
);

export interface ReadAnnotation {
  readonly subtype: string;
  /** `left, bottom, right, top` in user space. */
  readonly rect: number[];
  readonly color: string | null;
  readonly contents: string;
  readonly quadPoints: number[];
  readonly inkLists: number[][];
  readonly flags: number;
  readonly hasAppearance: boolean;
}

export interface ReadPage {
  /** As displayed: after CropBox, UserUnit and rotation. */
  readonly widthPt: number;
  readonly heightPt: number;
  readonly rotation: number;
  readonly text: string;
  readonly annotations: ReadAnnotation[];
}

/** Passes the open pdf.js document to `read`, and closes it afterwards. */
export async function runWithPdfJs<Result>(
  bytes: Uint8Array,
  read: (document: PDFDocumentProxy) => Promise<Result>,
  password?: string | null,
): Promise<Result> {
  const task = getDocument({
    // pdf.js detaches the buffer that it receives.
    data: new Uint8Array(bytes),
    password: password ?? undefined,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
  try {
    return await read(await task.promise);
  } finally {
    await task.destroy();
  }
}

export async function readAnnotations(page: PDFPageProxy): Promise<ReadAnnotation[]> {
  return (await page.getAnnotations()).map((annotation) => ({
    subtype: annotation.subtype,
    rect: annotation.rect,
    color: annotation.color ? `#${Buffer.from(annotation.color).toString('hex')}` : null,
    contents: annotation.contentsObj?.str ?? '',
    quadPoints: [...(annotation.quadPoints ?? [])],
    inkLists: (annotation.inkLists ?? []).map((list: Float32Array) => [...list]),
    flags: annotation.annotationFlags,
    hasAppearance: annotation.hasAppearance,
  }));
}

async function readPage(page: PDFPageProxy): Promise<ReadPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return {
    widthPt: width,
    heightPt: height,
    rotation: page.rotate,
    text: items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''),
    annotations: await readAnnotations(page),
  };
}

export function readPdfPages(bytes: Uint8Array, password?: string | null): Promise<ReadPage[]> {
  const readPages = (document: PDFDocumentProxy): Promise<ReadPage[]> =>
    Promise.all(
      Array.from({ length: document.numPages }, (_, index) =>
        document.getPage(index + 1).then(readPage),
      ),
    );
  return runWithPdfJs(bytes, readPages, password);
}

/** Renders a page as displayed, with its annotations. */
export function renderWithPdfJs(bytes: Uint8Array, options: RenderOptions = {}): Promise<Bitmap> {
  const { pageIndex = 0, pixelsPerPoint = 1, maxSidePx, password } = options;
  const renderPage = async (document: PDFDocumentProxy): Promise<Bitmap> => {
    const page = await document.getPage(pageIndex + 1);
    const size = page.getViewport({ scale: 1 });
    const scale = maxSidePx ? maxSidePx / Math.max(size.width, size.height) : pixelsPerPoint;
    const viewport = page.getViewport({ scale });
    const [width, height] = [viewport.width, viewport.height].map(Math.ceil);
    const canvas = createCanvas(width, height);
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    return { width, height, data: canvas.getContext('2d').getImageData(0, 0, width, height).data };
  };
  return runWithPdfJs(bytes, renderPage, password);
}
