// Registers pdf.js's parser on the global scope, so that it runs in the current worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';
import { multiplyMatrices, type Matrix } from '../../../domain/geometry/matrix';
import { normaliseRotation, type Rotation } from '../../../domain/geometry/pageGeometry';
import type { ByteSource } from '../pdfium/ByteSource';

const DESCENT_EM = 0.2;

/** Text in one font on one line, or a separator. */
export interface TextRun {
  readonly text: string;
  /** Maps the unit square to the run's area in page points, with x along the reading direction. */
  readonly matrix: Matrix;
  readonly rotation: Rotation;
  readonly endsLine: boolean;
}

function convertItem(
  { str, dir, width, height, transform, hasEOL }: TextItem,
  userToPage: Matrix,
): TextRun {
  const [a, b, c, d, x, y] = transform as unknown as Matrix;
  const [scaleX, scaleY] = [Math.hypot(a, b), Math.hypot(c, d)];
  const textToUser: Matrix = [a / scaleX, b / scaleX, c / scaleY, d / scaleY, x, y];
  const areasByDirection: Record<string, Matrix> = {
    ltr: [width, 0, 0, height, 0, -DESCENT_EM * height],
    rtl: [-width, 0, 0, height, width, -DESCENT_EM * height],
    ttb: [0, -height, width, 0, -width / 2, 0],
  };
  return {
    text: str,
    matrix: [areasByDirection[dir], textToUser, userToPage].reduce(multiplyMatrices),
    rotation: normaliseRotation((Math.atan2(b, a) * 180) / Math.PI),
    endsLine: hasEOL,
  };
}

/** A pdf.js document that reads only the ranges of `source` that it needs. */
export class PdfjsFile {
  /** Bytes read for pages, after those that opening took. */
  readSizeBytes = 0;
  private isOpen = false;
  private readonly task: PDFDocumentLoadingTask;

  constructor(source: ByteSource, password: string | null) {
    const range = new PDFDataRangeTransport(source.sizeBytes, null);
    range.requestDataRange = (start, end) => {
      // pdf.js detaches the buffer, and listens for the reply only after this call returns.
      const bytes = new Uint8Array(source.readRange(start, end - start));
      queueMicrotask(() => range.onDataRange(start, bytes));
      if (this.isOpen) this.readSizeBytes += bytes.length;
    };
    this.task = getDocument({
      range,
      password: password ?? undefined,
      disableAutoFetch: true,
      disableStream: true,
      disableFontFace: true,
      isOffscreenCanvasSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    });
  }

  async readTextRuns(pageIndex: number): Promise<TextRun[]> {
    const document = await this.task.promise;
    this.isOpen = true;
    const page = await document.getPage(pageIndex + 1);
    const userToPage = page.getViewport({ scale: 1, rotation: 0 }).transform as unknown as Matrix;
    // `getTextContent` iterates over this stream, which WebKit does not support.
    const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
    const runs: TextRun[] = [];
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      for (const item of chunk.value.items)
        if ('str' in item) runs.push(convertItem(item, userToPage));
    }
    return runs;
  }

  close(): Promise<void> {
    return this.task.destroy();
  }
}
