import type { Rect } from '../../../domain/geometry/geometry';
import type { PdfPageFrame, Rotation } from '../../../domain/geometry/pageGeometry';
import type { PageRange } from '../../rpc/readMethods';
import { listPageIndexes } from '../listPageIndexes';
import type { PdfiumFile } from '../pdfium/PdfiumFile';

const MEDIA_BOX = 0;
const CROP_BOX = 1;
const MIN_BATCH_PAGE_COUNT = 8;
const PRELOAD_SLICE_MS = 15;

/** What PDFium substitutes for a missing or empty page box. */
export const DEFAULT_FRAME: PdfPageFrame = {
  cropBox: { left: 0, bottom: 0, right: 612, top: 792 },
  userUnit: 1,
  rotation: 0,
};

function readBox({ pdfium, handle }: PdfiumFile, pageIndex: number, boxType: number): Rect | null {
  if (!pdfium.api.EPDF_GetPageBoxByIndex(handle, pageIndex, boxType, pdfium.scratch)) return null;
  const box = pdfium.getScratchRect();
  return box.width > 0 && box.height > 0 ? box : null;
}

function readFrame(file: PdfiumFile, pageIndex: number): Omit<PdfPageFrame, 'userUnit'> | null {
  const mediaBox = readBox(file, pageIndex, MEDIA_BOX);
  if (!mediaBox) return null;
  const box = readBox(file, pageIndex, CROP_BOX) ?? mediaBox;
  const left = Math.max(box.x, mediaBox.x);
  const bottom = Math.max(box.y, mediaBox.y);
  const right = Math.min(box.x + box.width, mediaBox.x + mediaBox.width);
  const top = Math.min(box.y + box.height, mediaBox.y + mediaBox.height);
  return {
    cropBox: left < right && bottom < top ? { left, bottom, right, top } : DEFAULT_FRAME.cropBox,
    rotation: (file.pdfium.api.EPDF_GetPageRotationByIndex(file.handle, pageIndex) *
      90) as Rotation,
  };
}

/**
 * Returns UserUnit by object number for the page dictionaries loaded so far. PDFium ignores the
 * key and has no getter for it, but serialises dictionaries decompressed and decrypted.
 */
function readUserUnits(file: PdfiumFile): Map<number, number> {
  const decoder = new TextDecoder('latin1');
  let text = '';
  file.writeLoadedObjects((chunk) => (text += decoder.decode(chunk)));
  const userUnits = new Map<number, number>();
  for (const match of text.matchAll(/\/UserUnit (\d*\.?\d+)(?![\d. ])/g)) {
    const keywordOffset = text.lastIndexOf(' obj\r\n', match.index);
    const header = /(\d+) \d+$/.exec(text.slice(Math.max(keywordOffset - 20, 0), keywordOffset));
    if (header && Number(match[1]) > 0) userUnits.set(Number(header[1]), Number(match[1]));
  }
  return userUnits;
}

/** A batch may revisit all earlier pages; doubling keeps the total cost linear. */
function getNextBatch(readPageCount: number, pageIndex: number): PageRange {
  const endIndex = Math.max(pageIndex + MIN_BATCH_PAGE_COUNT, 2 * readPageCount);
  return { startIndex: readPageCount, count: endIndex - readPageCount };
}

/** Reads the page dictionaries on demand, without parsing any content. */
export class PageFrames {
  private readonly objectNumbers: number[] = [];
  private readonly frames: (PdfPageFrame | null)[] = [];

  constructor(private readonly getFile: () => PdfiumFile) {}

  /** Null when the page tree has no such page. */
  getFrame(pageIndex: number): PdfPageFrame | null {
    const { length } = this.frames;
    if (pageIndex >= length) this.readFrames(getNextBatch(length, pageIndex));
    return this.frames[pageIndex] ?? null;
  }

  /** 0 when the page is missing or is a direct object. */
  getObjectNumber(pageIndex: number): number {
    const { length } = this.objectNumbers;
    if (pageIndex >= length) this.readObjectNumbers(getNextBatch(length, pageIndex));
    return this.objectNumbers[pageIndex] ?? 0;
  }

  /** Reads ahead for one time slice. Returns true once all frames are known. */
  preloadFrames(): boolean {
    const { pageCount } = this.getFile();
    const deadlineMs = performance.now() + PRELOAD_SLICE_MS;
    while (this.objectNumbers.length < pageCount) {
      this.readObjectNumbers({ startIndex: this.objectNumbers.length, count: 1 });
      if (performance.now() > deadlineMs) return false;
    }
    this.getFrame(pageCount - 1);
    return true;
  }

  private readObjectNumbers(range: PageRange): void {
    const { pdfium, handle, pageCount } = this.getFile();
    for (const pageIndex of listPageIndexes(range, pageCount)) {
      this.objectNumbers.push(pdfium.api.EPDFDoc_GetPageObjectNumberByIndex(handle, pageIndex));
    }
  }

  private readFrames(range: PageRange): void {
    const file = this.getFile();
    const batch = listPageIndexes(range, file.pageCount).map((index) => readFrame(file, index));
    if (batch.length === 0) return;
    const userUnits = readUserUnits(file);
    for (const frame of batch) {
      const userUnit = userUnits.get(this.getObjectNumber(this.frames.length)) ?? 1;
      this.frames.push(frame && { ...frame, userUnit });
    }
  }
}
